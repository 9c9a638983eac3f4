import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  /** `cards` has a light title over spaced cards; `rows` a bold one over settings rows. */
  holds?: 'cards' | 'rows';
  action?: ReactNode;
}

export function Section({ title, holds = 'cards', action, children }: PropsWithChildren<Props>) {
  return (
    <Column gap={holds === 'cards' ? 'md' : 'none'} style={styles.section}>
      <Row wrap style={styles.heading}>
        <Text variant={holds === 'cards' ? 'section' : 'heading'}>{title}</Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.md },
  heading: { justifyContent: 'space-between', rowGap: 0 },
});
