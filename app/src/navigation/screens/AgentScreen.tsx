import { StackPage } from '../../components/UI';

export function AgentScreen() {
  return <StackPage title="UNBUILT" />;
}
