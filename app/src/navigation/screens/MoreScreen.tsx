import { TabPage } from '../../components/UI';

export function MoreScreen() {
  return <TabPage title="UNBUILT" />;
}
