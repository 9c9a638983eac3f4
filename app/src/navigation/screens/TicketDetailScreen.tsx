import { StackPage } from '../../components/UI';

export function TicketDetailScreen() {
  return <StackPage title="UNBUILT" />;
}
