import { StackPage } from '../../components/UI';

export function NewTicketScreen() {
  return <StackPage title="UNBUILT" />;
}
