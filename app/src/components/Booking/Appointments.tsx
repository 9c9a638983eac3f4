import { useNavigation } from '@react-navigation/native';
import { type Booking, listBookings } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '../../hooks/useApiQuery';
import { useFormat } from '../../hooks/useFormat';
import { Button, Card, Column, NoDataYet, Row, Section, Text, Tile } from '../UI';

interface CardProps {
  booking: Booking;
  title: string;
  onPress?(): void;
}

function AppointmentCard({ booking: { start, end, note }, title, onPress }: CardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={onPress}>
      <Row>
        <Tile icon="calendar-outline" tone="green" />
        <Column gap="none" grow>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="detail">{format.dayHeading(format.dateOf(start))}</Text>
          <Text variant="detail">
            {t('booking.when', { start: format.time(start), end: format.time(end) })}
          </Text>
          {note ? (
            <Text variant="detail" color="secondary">
              {note}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}

/** What was booked in one call. */
export function CallAppointments({ callId }: { callId: string }) {
  const { t } = useTranslation();
  const { items = [] } = useApiPages(listBookings, { query: { callId } });
  return items.map((booking) => (
    <AppointmentCard key={booking.id} booking={booking} title={t('booking.appointment')} />
  ));
}

export function UpcomingAppointments() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { query, items, loadMore } = useApiPages(listBookings);
  const openerOf = ({ callId }: Booking) =>
    callId ? () => navigation.navigate('CallDetail', { id: callId }) : undefined;
  return (
    <Section title={t('booking.upcoming')}>
      {!items && <NoDataYet query={query} shape={[76]} />}
      {items?.length === 0 && <Text color="secondary">{t('booking.noneUpcoming')}</Text>}
      {items?.map((booking) => (
        <AppointmentCard
          key={booking.id}
          booking={booking}
          title={format.caller(booking)}
          onPress={openerOf(booking)}
        />
      ))}
      {query.hasNextPage && (
        <Button compact kind="outlined" label={t('common.showMore')} onPress={loadMore} />
      )}
    </Section>
  );
}
