import type { TicketEvent } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Bubble, Text } from '../UI';

export function TimelineEntry({ event }: { event: TicketEvent }) {
  const { t } = useTranslation();
  const when = useFormat().dayAndTime(event.createdAt);
  if (event.newStatus) {
    return (
      <Text variant="caption" color="secondary" centered>
        {t('tickets.statusChanged', { status: t(`tickets.statuses.${event.newStatus}`) })} · {when}
      </Text>
    );
  }
  const name = event.authorName ?? t('tickets.support');
  const author = event.kind === 'created' ? t('tickets.createdBy', { name }) : name;
  return (
    <Bubble
      side={event.authorType === 'member' ? 'right' : 'left'}
      text={event.body ?? ''}
      caption={`${author} · ${when}`}
    />
  );
}
