import type { GoLiveTerms } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useMoney } from '../../hooks/useMoney';
import { Card, Text } from '../UI';

export function Terms({ terms: { trialEndsOn, plan, monthlyCents } }: { terms: GoLiveTerms }) {
  const { t } = useTranslation();
  const format = useFormat();
  const money = useMoney();
  const price = money(monthlyCents);
  return (
    <Card>
      <Text variant="section">{t('goLive.termsTitle')}</Text>
      <Text>
        {trialEndsOn
          ? t('goLive.afterTrial', { date: format.fullDate(trialEndsOn), price })
          : t('goLive.monthly', { price })}
      </Text>
      <Text variant="detail" color="secondary">
        {t('goLive.minutes', {
          minutes: format.number(plan.minutes),
          price: money(plan.extraMinuteCents),
        })}
      </Text>
    </Card>
  );
}
