import { StackPage } from '../../components/UI';

export function TransferRuleScreen() {
  return <StackPage title="UNBUILT" />;
}
