import { TabPage } from '../../components/UI';

export function DashboardScreen() {
  return <TabPage title="UNBUILT" />;
}
