import type { CallFilters } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, TOUCH_TARGET } from '../../constants/theme';
import { useCallExport } from '../../hooks/useCallExport';
import { useOnline } from '../../hooks/useOnline';
import { showProblem } from '../../services/toast';
import { IconButton } from '../UI';

interface Props {
  filters: CallFilters;
  disabled: boolean;
}

export function ExportButton({ filters, disabled }: Props) {
  const { t } = useTranslation();
  const { mutate, isPending } = useCallExport();
  const isOnline = useOnline();
  return isPending ? (
    <ActivityIndicator aria-label={t('calls.exporting')} color={colors.ink} style={styles.busy} />
  ) : (
    <IconButton
      icon="share-outline"
      label={t('calls.export')}
      disabled={disabled}
      onPress={() => (isOnline ? mutate(filters) : showProblem(t('common.needsConnection')))}
    />
  );
}

const styles = StyleSheet.create({ busy: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
