import { useNavigation } from '@react-navigation/native';
import type { Subscription } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/Account';
import { useFormat } from '../../hooks/useFormat';
import { useMoney } from '../../hooks/useMoney';
import { useOverageLimitForm } from '../../hooks/useOverageLimitForm';
import { showToast } from '../../services/toast';
import { Banner, Card, Column, DiscardGuard, FormField, SaveButton, SwitchRow, Text } from '../UI';
import { Line } from './Line';

const EXAMPLE_CENTS = 2000;

export function OverageLimitForm({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation();
  const format = useFormat();
  const money = useMoney();
  const navigation = useNavigation();
  const mobile = format.phone(useAccount().business.mobileE164);
  const form = useOverageLimitForm(subscription, () => {
    showToast(t('common.saved'));
    navigation.goBack();
  });
  const { includedMinutes, extraMinuteCents, overageCents } = subscription;

  function whatItBuys(cents?: number): string {
    if (cents === 0) return t('overage.stopsAtAllowance');
    if (!cents || extraMinuteCents === 0) return t('overage.amountHint');
    return t('overage.buys', { count: Math.ceil(cents / extraMinuteCents) });
  }

  return (
    <Column gap="lg">
      <Card>
        <Line
          label={t('billing.price.allowance')}
          value={t('common.minutes', { count: includedMinutes })}
        />
        <Line label={t('overage.eachMinute')} value={money(extraMinuteCents)} />
        <Line label={t('overage.soFar')} value={money(overageCents)} />
      </Card>
      <SwitchRow
        label={t('overage.switch')}
        detail={t(form.isOn ? 'overage.whenOn' : 'overage.whenOff')}
        on={form.isOn}
        onChange={form.setOn}
      />
      {form.isOn && (
        <>
          <FormField
            control={form.control}
            name="cents"
            label={t('overage.amount')}
            hint={whatItBuys(form.cents)}
            placeholder={t('overage.example', { cents: EXAMPLE_CENTS })}
            inputMode="decimal"
            maxLength={24}
          />
          <Column gap="xs">
            <Text variant="cardTitle" role="heading">
              {t('overage.callersTitle')}
            </Text>
            <Text variant="detail" color="secondary">
              {t('overage.callersText', { date: format.date(subscription.periodEnd) })}
            </Text>
          </Column>
          <FormField
            control={form.control}
            name="forwardTo"
            kind="phone"
            label={t('overage.forwardTo')}
            hint={t('overage.forwardHint')}
            maxLength={64}
          />
          {form.forwardsToMobile && (
            <Banner tone="amber" icon="repeat-outline" text={t('overage.loop', { mobile })} />
          )}
        </>
      )}
      {form.addedCents > 0 && (
        <Banner tone="amber" text={t('overage.adds', { cents: form.addedCents })} />
      )}
      <SaveButton form={form} />
      <DiscardGuard when={form.hasUnsavedChanges} />
    </Column>
  );
}
