import type { LedgerDay } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Card, Column, Icon, Row, Tag, Text, Touchable } from '../UI';
import { LedgerCalls } from './LedgerCalls';

interface Props {
  periodId: string;
  days: LedgerDay[];
}

/** A period's days, each of which unfolds into its calls, and their sum. */
export function LedgerDays({ periodId, days }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [unfolded, setUnfolded] = useState(days.slice(0, 1).map(({ date }) => date));
  const toggle = (date: string) =>
    setUnfolded(unfolded.includes(date) ? unfolded.filter((d) => d !== date) : [...unfolded, date]);
  return (
    <Card style={styles.card}>
      {days.map(({ date, calls, minutes, notBilledMinutes }) => {
        const isUnfolded = unfolded.includes(date);
        return (
          <View key={date} style={styles.day}>
            <Touchable aria-expanded={isUnfolded} onPress={() => toggle(date)} style={styles.row}>
              <Column gap="none" grow>
                <Text variant="cardTitle">{format.dayHeading(date)}</Text>
                <Row gap="sm" wrap>
                  <Text variant="detail" color="secondary">
                    {t('ledger.calls', { count: calls })}
                  </Text>
                  {notBilledMinutes > 0 && (
                    <Tag tone="green" label={t('ledger.notBilled', { count: notBilledMinutes })} />
                  )}
                </Row>
              </Column>
              <Text variant="cardTitle">{t('common.minutes', { count: minutes })}</Text>
              <Icon
                name={isUnfolded ? 'chevron-up' : 'chevron-down'}
                size={CHEVRON}
                color={colors.secondary}
              />
            </Touchable>
            {isUnfolded && <LedgerCalls periodId={periodId} date={date} />}
          </View>
        );
      })}
      <View accessible style={[styles.row, styles.total]}>
        <Text strong>{t('ledger.total')}</Text>
        <Text strong>
          {t('common.minutes', { count: days.reduce((sum, day) => sum + day.minutes, 0) })}
        </Text>
      </View>
    </Card>
  );
}

const CHEVRON = 16;

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  day: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  total: { justifyContent: 'space-between', paddingRight: space.lg + space.sm + CHEVRON },
});
