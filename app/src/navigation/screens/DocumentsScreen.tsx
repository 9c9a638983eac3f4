import { StackPage } from '../../components/UI';

export function DocumentsScreen() {
  return <StackPage title="UNBUILT" />;
}
