import { useTranslation } from 'react-i18next';
import { OverageLimitForm } from '../../components/Billing/OverageLimitForm';
import { Loaded, StackPage } from '../../components/UI';
import { useSubscription } from '../../hooks/useBilling';

export function OverageLimitScreen() {
  const { t } = useTranslation();
  return (
    <StackPage title={t('overage.title')}>
      <Loaded query={useSubscription()} shape={[120, 72]}>
        {(subscription) => <OverageLimitForm subscription={subscription} />}
      </Loaded>
    </StackPage>
  );
}
