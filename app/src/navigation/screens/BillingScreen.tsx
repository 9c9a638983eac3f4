import { StackPage } from '../../components/UI';

export function BillingScreen() {
  return <StackPage title="UNBUILT" />;
}
