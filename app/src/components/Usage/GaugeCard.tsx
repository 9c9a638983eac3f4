import { useNavigation } from '@react-navigation/native';
import type { Usage } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { colors, space, TOUCH_TARGET } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Card, Column, Icon, Text, Touchable } from '../UI';
import { ForecastLine } from './ForecastLine';
import { Gauge } from './Gauge';

interface Props {
  usage: Usage;
  /** False when the subscription is cancelled, or will be at renewal. */
  renews: boolean;
}

export function GaugeCard({ usage, renews }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const openLedger = () => navigation.navigate('Ledger');
  const ending = usage.periodEnd > format.today() ? 'usage.periodEnds' : 'usage.periodEnded';
  return (
    <Card style={styles.card}>
      {/* A button would hide the meter from screen readers, which have the row below instead. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={openLedger}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Column gap="lg">
          <Gauge {...usage} forecastMinutes={usage.forecast?.minutes} />
          <ForecastLine forecast={usage.forecast} centered />
        </Column>
      </Pressable>
      <Touchable onPress={openLedger} style={styles.footer}>
        <Text variant="detail" color="secondary" style={styles.date}>
          {t(renews ? 'usage.renews' : ending, { date: format.shortDate(usage.periodEnd) })}
        </Text>
        <Text variant="label">{t('usage.details')}</Text>
        <Icon name="chevron-forward" size={16} color={colors.secondary} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xl, paddingBottom: 0, gap: space.lg },
  pressed: { opacity: 0.6 },
  footer: {
    minHeight: TOUCH_TARGET + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  date: { flex: 1 },
});
