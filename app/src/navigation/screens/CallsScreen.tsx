import { TabPage } from '../../components/UI';

export function CallsScreen() {
  return <TabPage title="UNBUILT" />;
}
