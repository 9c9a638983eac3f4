import { StackPage } from '../../components/UI';

export function NotificationsScreen() {
  return <StackPage title="UNBUILT" />;
}
