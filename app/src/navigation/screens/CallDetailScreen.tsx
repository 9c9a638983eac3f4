import { StackPage } from '../../components/UI';

export function CallDetailScreen() {
  return <StackPage title="UNBUILT" />;
}
