import { listBillingLog } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { LogEntry } from '../../components/Billing/LogEntry';
import { EmptyState, PagedList, StackPage } from '../../components/UI';
import { useApiPages } from '../../hooks/useApiQuery';

export function BillingLogScreen() {
  const { t } = useTranslation();
  return (
    <StackPage grey title={t('billingLog.title')} scrolls={false}>
      <PagedList
        pages={useApiPages(listBillingLog)}
        instantOf={({ createdAt }) => createdAt}
        renderItem={(entry) => <LogEntry entry={entry} />}
        empty={
          <EmptyState
            icon="list-outline"
            title={t('billingLog.emptyTitle')}
            text={t('billingLog.emptyText')}
          />
        }
      />
    </StackPage>
  );
}
