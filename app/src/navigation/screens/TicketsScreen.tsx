import { useNavigation } from '@react-navigation/native';
import { listTickets } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { TicketFacts } from '../../components/Tickets/TicketFacts';
import {
  ADD_BUTTON_CLEARANCE,
  AddButton,
  Card,
  EmptyState,
  PagedList,
  TabPage,
  Text,
} from '../../components/UI';
import { useApiPages } from '../../hooks/useApiQuery';

export function TicketsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tickets = useApiPages(listTickets);
  return (
    <TabPage title={t('tabs.Tickets')} scrolls={false}>
      <PagedList
        pages={tickets}
        clearance={ADD_BUTTON_CLEARANCE}
        empty={
          <EmptyState
            icon="help-buoy-outline"
            title={t('tickets.emptyTitle')}
            text={t('tickets.emptyText')}
          />
        }
        renderItem={(ticket) => (
          <Card onPress={() => navigation.navigate('TicketDetail', { id: ticket.id })}>
            <Text variant="cardTitle" numberOfLines={2}>
              {ticket.subject}
            </Text>
            <TicketFacts ticket={ticket} />
          </Card>
        )}
      />
      <AddButton label={t('tickets.new')} onPress={() => navigation.navigate('NewTicket')} />
    </TabPage>
  );
}
