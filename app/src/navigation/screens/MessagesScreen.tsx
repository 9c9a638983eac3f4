import { TabPage } from '../../components/UI';

export function MessagesScreen() {
  return <TabPage title="UNBUILT" />;
}
