import { StackPage } from '../../components/UI';

export function InvoicesScreen() {
  return <StackPage title="UNBUILT" />;
}
