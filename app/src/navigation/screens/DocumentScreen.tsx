import { StackPage } from '../../components/UI';

export function DocumentScreen() {
  return <StackPage title="UNBUILT" />;
}
