import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../UI';

/** A card's title. Children go at the right, or below when there is no room. */
export function CardHeading({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Row wrap gap="xs" style={styles.heading}>
      <Text variant="section">{title}</Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
