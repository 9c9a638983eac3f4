import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { ApiFailure, describeFailure } from '../../services/failure';
import { EmptyState } from './EmptyState';

interface QueryState {
  error: Error | null;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch(): unknown;
}

interface PlaceholderProps {
  /** The heights of the grey blocks that stand in while loading. */
  shape?: readonly number[];
}

const THREE_CARDS = [84, 84, 84];

/** What shows while a query has no data: loading, offline, or failed with a way to retry. */
export function NoDataYet({
  query,
  shape = THREE_CARDS,
}: PlaceholderProps & { query: QueryState }) {
  const { t } = useTranslation();
  const { error, fetchStatus } = query;
  if (fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.notCachedTitle')}
        text={t('common.notCachedText')}
      />
    );
  }
  if (error && fetchStatus === 'idle') {
    const isFinal = error instanceof ApiFailure && !error.isPassing;
    const retry = { label: t('common.retry'), onPress: () => void query.refetch() };
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        text={describeFailure(error)}
        action={isFinal ? undefined : retry}
      />
    );
  }
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.blocks}>
      {shape.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

interface Props<Data> extends PlaceholderProps {
  query: QueryState & { data: Data | undefined };
  children(data: Data): ReactNode;
}

/** Shows a query's data whenever there is any, however old, unless the server says that it is gone. */
export function Loaded<Data>({ query, shape, children }: Props<Data>) {
  const isGone = query.error instanceof ApiFailure && query.error.status === 404;
  return query.data === undefined || isGone ? (
    <NoDataYet query={query} shape={shape} />
  ) : (
    children(query.data)
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.md },
  block: { borderRadius: radius.card, backgroundColor: colors.divider },
});
