import { StackPage } from '../../components/UI';

export function TeamScreen() {
  return <StackPage title="UNBUILT" />;
}
