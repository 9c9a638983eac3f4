import { StackPage } from '../../components/UI';

export function BusinessDetailsScreen() {
  return <StackPage title="UNBUILT" />;
}
