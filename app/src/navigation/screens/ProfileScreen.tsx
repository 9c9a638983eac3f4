import { StackPage } from '../../components/UI';

export function ProfileScreen() {
  return <StackPage title="UNBUILT" />;
}
