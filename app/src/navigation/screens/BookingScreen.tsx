import { getCalendar } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { UpcomingAppointments } from '../../components/Booking/Appointments';
import { BookingSettings } from '../../components/Booking/BookingSettings';
import { Loaded, StackPage } from '../../components/UI';
import { useApiQuery } from '../../hooks/useApiQuery';

export function BookingScreen() {
  const { t } = useTranslation();
  const calendar = useApiQuery(getCalendar);
  return (
    <StackPage title={t('booking.title')}>
      <Loaded query={calendar}>
        {(link) => (
          <>
            <BookingSettings link={link} />
            <UpcomingAppointments />
          </>
        )}
      </Loaded>
    </StackPage>
  );
}
