import type { CallTotals, Dashboard, Outcome } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Card, Column, Icon, type IconName, Row, Text } from '../UI';

interface Figure {
  name: 'calls' | 'minutes' | 'messages' | 'booked';
  icon: IconName;
  outcome?: Outcome;
}

const ROWS: Figure[][] = [
  [
    { name: 'calls', icon: 'call-outline' },
    { name: 'minutes', icon: 'time-outline' },
  ],
  [
    { name: 'messages', icon: 'mail-outline', outcome: 'message' },
    { name: 'booked', icon: 'calendar-outline', outcome: 'booked' },
  ],
];

function valueOf({ name, outcome }: Figure, totals: CallTotals): number {
  if (outcome) return totals.outcomes[outcome];
  return name === 'minutes' ? totals.minutes : totals.totalCalls;
}

interface Props {
  dashboard: Dashboard;
  onOpen(outcome?: Outcome): void;
}

export function FigureCards({ dashboard, onOpen }: Props) {
  const { t } = useTranslation();
  return (
    <Column>
      {ROWS.map((figures, index) => (
        <Row key={index} style={styles.row}>
          {figures.map((figure) => (
            <FigureCard key={figure.name} figure={figure} dashboard={dashboard} onOpen={onOpen} />
          ))}
        </Row>
      ))}
      <Text variant="caption" color="secondary">
        {t('dashboard.comparedWith', { days: dashboard.days.length })}
      </Text>
    </Column>
  );
}

function FigureCard({ figure, dashboard, onOpen }: Props & { figure: Figure }) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t(`dashboard.figures.${figure.name}`);
  const value = valueOf(figure, dashboard);
  const difference = value - valueOf(figure, dashboard.previous);
  const change =
    difference === 0
      ? t('dashboard.same')
      : t(difference > 0 ? 'dashboard.more' : 'dashboard.fewer', { by: Math.abs(difference) });
  return (
    <Card
      aria-label={t('dashboard.figure', { label, value, change })}
      onPress={() => onOpen(figure.outcome)}
      style={styles.card}
    >
      <Row gap="xs">
        <Text variant="detail" color="secondary" style={styles.fill}>
          {label}
        </Text>
        <Icon name={figure.icon} size={18} color={colors.accent} />
      </Row>
      <Text variant="figure">{format.number(value)}</Text>
      <Row gap="xs">
        {difference !== 0 && (
          <Icon
            name={difference > 0 ? 'trending-up' : 'trending-down'}
            size={14}
            color={colors.secondary}
          />
        )}
        <Text variant="caption" color="secondary" style={styles.fill}>
          {change}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  card: { flex: 1, gap: space.xs },
  fill: { flex: 1 },
});
