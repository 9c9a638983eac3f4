import { useNavigation } from '@react-navigation/native';
import { getInvoice, type Invoice, listInvoices } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InvoiceStatus } from '../../components/Billing/InvoiceStatus';
import { Card, Column, EmptyState, PagedList, Row, StackPage, Text } from '../../components/UI';
import { useApiPages } from '../../hooks/useApiQuery';
import { useMoney } from '../../hooks/useMoney';
import { usePeriodName } from '../../hooks/usePeriodName';
import { apiQuery } from '../../services/queries';
import { queryClient } from '../../services/queryClient';

export function InvoicesScreen() {
  const { t } = useTranslation();
  return (
    <StackPage grey title={t('invoices.title')} scrolls={false}>
      <PagedList
        pages={useApiPages(listInvoices)}
        header={<></>}
        renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('invoices.emptyTitle')}
            text={t('invoices.emptyText')}
          />
        }
      />
    </StackPage>
  );
}

function InvoiceCard({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const money = useMoney();
  const periodName = usePeriodName();
  const navigation = useNavigation();

  function open(): void {
    const params = { id: invoice.id };
    // The row holds the whole invoice, so it opens at once, offline too, and refreshes behind.
    queryClient.setQueryData(apiQuery(getInvoice, { params }).queryKey, invoice, { updatedAt: 1 });
    navigation.navigate('Invoice', params);
  }

  return (
    <Card onPress={open}>
      <Row>
        <Column gap="xs" grow>
          <Text variant="cardTitle">{t('invoices.number', { number: invoice.number })}</Text>
          <Text variant="detail" color="secondary">
            {periodName(invoice)}
          </Text>
        </Column>
        <Column gap="xs" style={styles.amount}>
          <Text variant="cardTitle">{money(invoice.totalCents)}</Text>
          <InvoiceStatus invoice={invoice} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'flex-end' },
});
