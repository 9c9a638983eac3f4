import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { i18n } from '../../locales';
import { EmptyState } from './EmptyState';

/** Keeps a fault in one screen from taking the app down. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    const retry = {
      label: i18n.t('common.retry'),
      onPress: () => this.setState({ hasFailed: false }),
    };
    return (
      <View style={styles.page}>
        <EmptyState
          icon="warning-outline"
          title={i18n.t('common.crashTitle')}
          text={i18n.t('common.crashText')}
          action={retry}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
