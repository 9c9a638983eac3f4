import { StyleSheet } from 'react-native';
import { Column, type InkColor, Row, Text } from '../UI';

interface Props {
  label: string;
  detail?: string;
  value: string;
  color?: InkColor;
  strong?: boolean;
}

/** A label and its figure, read out as one. */
export function Line({ label, detail, value, color, strong }: Props) {
  return (
    <Row accessible style={styles.line}>
      <Column gap="none" grow>
        <Text variant="detail" strong={strong}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Text variant="label" color={color} strong={strong} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  value: { maxWidth: '55%', textAlign: 'right' },
});
