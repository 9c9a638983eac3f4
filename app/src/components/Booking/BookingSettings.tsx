import { type CalendarLink, slotLengths, updateBusiness } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/Account';
import { useApiAction } from '../../hooks/useApiAction';
import { useOnline } from '../../hooks/useOnline';
import { StaffNote } from '../Agent/StaffNote';
import { Banner, OfflineNote, SelectField, SettingsRow, SwitchRow } from '../UI';
import { LinkStatus } from './LinkStatus';
import { NoHoursWarning } from './NoHoursWarning';
import { ProviderControls } from './ProviderControls';

export function BookingSettings({ link }: { link: CalendarLink }) {
  const { t } = useTranslation();
  const { business, isAdmin } = useAccount();
  const isOnline = useOnline();
  const change = useApiAction(updateBusiness, { refreshes: ['business'] });
  const { bookingEnabled, slotMinutes } = {
    ...business,
    ...(change.isPending && change.variables.body),
  };
  const lengthOf = (count: number) => t('common.minutes', { count });
  return (
    <>
      {isAdmin ? <OfflineNote /> : <StaffNote />}
      <SwitchRow
        label={t('booking.allow')}
        detail={t('booking.allowDetail')}
        on={bookingEnabled}
        disabled={!isAdmin || !isOnline}
        onChange={(on) => change.mutate({ body: { bookingEnabled: on } })}
      />
      {bookingEnabled && link.status === 'disconnected' && (
        <Banner
          tone="amber"
          icon="calendar-outline"
          title={t('booking.connectFirst')}
          text={t('booking.connectFirstText')}
        />
      )}
      {bookingEnabled && isAdmin && (
        <>
          {link.status === 'connected' && <NoHoursWarning />}
          <ProviderControls link={link} />
          <SelectField
            label={t('booking.slotLength')}
            value={slotMinutes as (typeof slotLengths)[number]}
            options={slotLengths.map((value) => ({ value, label: lengthOf(value) }))}
            disabled={!isOnline}
            onChange={(minutes) => change.mutate({ body: { slotMinutes: minutes } })}
          />
        </>
      )}
      {bookingEnabled && !isAdmin && (
        <>
          <LinkStatus link={link} />
          <SettingsRow label={t('booking.slotLength')} detail={lengthOf(slotMinutes)} />
        </>
      )}
    </>
  );
}
