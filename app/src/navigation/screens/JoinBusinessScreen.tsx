import { StackPage } from '../../components/UI';

export function JoinBusinessScreen() {
  return <StackPage title="UNBUILT" />;
}
