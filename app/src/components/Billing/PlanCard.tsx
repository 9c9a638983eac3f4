import type { Plan, Subscription } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useCatalogueName } from '../../hooks/useCatalogueName';
import { useFormat } from '../../hooks/useFormat';
import { Card, Column, Tag, Text } from '../UI';
import { MinutesMeter } from '../Usage/MinutesMeter';
import { CardHeading } from './CardHeading';
import { Line } from './Line';

const STATUS_TONES: Record<Subscription['status'], Tone> = {
  trial: 'accent',
  active: 'green',
  past_due: 'red',
  canceled: 'neutral',
};

interface Props {
  subscription: Subscription;
  plans: Plan[];
}

export function PlanCard({ subscription, plans }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useCatalogueName();
  const { status, trialEndsOn, members, memberLimit } = subscription;
  const plan = plans.find(({ id }) => id === subscription.plan);
  const nextPlan = plans.find(({ id }) => id === subscription.nextPlan);
  const name = nameOf({ id: subscription.plan, name: subscription.planName });
  const renewal = format.date(subscription.periodEnd);
  const isCanceled = status === 'canceled';
  return (
    <Card>
      <Column gap="xs">
        <CardHeading title={t('billing.planName', { name })}>
          <Tag label={t(`billing.status.${status}`)} tone={STATUS_TONES[status]} />
        </CardHeading>
        {plan && (
          <Text variant="detail" color="secondary">
            {isCanceled
              ? t('billing.nothingBilled')
              : t('billing.planPrice', { cents: plan.monthlyCents, extra: plan.extraMinuteCents })}
          </Text>
        )}
      </Column>
      {!isCanceled && (
        <>
          <MinutesMeter period={subscription} />
          <Line
            label={t(subscription.cancelsAtRenewal ? 'billing.ends' : 'billing.renews')}
            value={renewal}
          />
          {nextPlan && (
            <Line label={t('billing.planFrom', { date: renewal })} value={nameOf(nextPlan)} />
          )}
          {status === 'trial' && (
            <Line
              label={t('billing.trialEnds')}
              value={trialEndsOn ? format.date(trialEndsOn) : t('billing.afterGoingLive')}
            />
          )}
          <Line
            label={t('billing.members')}
            value={t('billing.seatsTaken', { members, limit: memberLimit })}
          />
        </>
      )}
    </Card>
  );
}
