import { StackPage } from '../../components/UI';

export function InvoiceScreen() {
  return <StackPage title="UNBUILT" />;
}
