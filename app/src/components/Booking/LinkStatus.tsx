import type { CalendarLink } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { SettingsRow, Tag } from '../UI';

const TONES = { connected: 'green', disconnected: 'neutral', error: 'red' } as const;

export function LinkStatus({ link: { provider, status, lastSyncAt } }: { link: CalendarLink }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SettingsRow
      label={t(provider ? `booking.providers.${provider}` : 'booking.status')}
      detail={
        lastSyncAt ? t('booking.lastSync', { when: format.dayAndTime(lastSyncAt) }) : undefined
      }
    >
      <Tag tone={TONES[status]} label={t(`booking.statuses.${status}`)} />
    </SettingsRow>
  );
}
