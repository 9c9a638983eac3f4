import { StackPage } from '../../components/UI';

export function MessageDetailScreen() {
  return <StackPage title="UNBUILT" />;
}
