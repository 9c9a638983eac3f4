import { StackPage } from '../../components/UI';

export function BillingLogScreen() {
  return <StackPage title="UNBUILT" />;
}
