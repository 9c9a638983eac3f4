import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Column, StackPage } from '../UI';

interface Props {
  title: string;
  /** In the middle of a tall screen, for a page with no header. */
  centered?: boolean;
}

export function EntryPage({ title, centered, children }: PropsWithChildren<Props>) {
  return (
    <StackPage title={title}>
      <Column gap="lg" style={[styles.content, centered && styles.centered]}>
        {children}
      </Column>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.sm, paddingTop: space.sm },
  centered: { justifyContent: 'center' },
});
