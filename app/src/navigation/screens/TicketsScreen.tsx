import { TabPage } from '../../components/UI';

export function TicketsScreen() {
  return <TabPage title="UNBUILT" />;
}
