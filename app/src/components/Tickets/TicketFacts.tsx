import type { Ticket, TicketStatus } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Row, Tag, Text } from '../UI';

const TONES: Record<TicketStatus, Tone> = {
  open: 'accent',
  awaiting_customer: 'amber',
  resolved: 'green',
};

export function TicketFacts({ ticket: { status, category, updatedAt } }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row wrap gap="sm">
      <Tag label={t(`tickets.statuses.${status}`)} tone={TONES[status]} />
      <Text variant="caption" color="secondary">
        {t(`tickets.categories.${category}`)} · {format.dayAndTime(updatedAt)}
      </Text>
    </Row>
  );
}
