import type { Invoice } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { Tag } from '../UI';

const TONES = { paid: 'green', open: 'amber', overdue: 'red' } as const;

export function InvoiceStatus({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const status = invoice.overdue ? 'overdue' : invoice.status;
  return <Tag tone={TONES[status]} label={t(`invoices.status.${status}`)} />;
}
