import { type CallTotals, type Outcome, outcomes } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, outcomeTones, radius, space, tones } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { shareOf } from '../../utils/share';
import { Card, Icon, Row, Text, Touchable } from '../UI';
import { Bar } from '../Usage/Bar';

interface Props {
  totals: CallTotals;
  onOpen(outcome: Outcome): void;
}

export function OutcomeRows({ totals, onOpen }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card style={styles.card}>
      {outcomes.map((outcome) => {
        const label = t(`outcomes.${outcome}`);
        const count = totals.outcomes[outcome];
        const color = tones[outcomeTones[outcome]].fill;
        const percent = t('dashboard.percent', {
          percent: Math.round(100 * shareOf(count, totals.totalCalls)),
        });
        return (
          <Touchable
            key={outcome}
            aria-label={t('dashboard.outcomeRow', { label, count, percent })}
            onPress={() => onOpen(outcome)}
            style={styles.row}
          >
            <Row gap="sm">
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Text variant="cardTitle" style={styles.label}>
                {label}
              </Text>
              <Text variant="cardTitle">{format.number(count)}</Text>
              <Text variant="caption" color="secondary" style={styles.percent}>
                {percent}
              </Text>
              <Icon name="chevron-forward" size={16} color={colors.secondary} />
            </Row>
            <Bar part={count} whole={totals.totalCalls} color={color} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
  row: { gap: space.sm, paddingVertical: space.md },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  label: { flex: 1 },
  percent: { minWidth: 32, textAlign: 'right' },
});
