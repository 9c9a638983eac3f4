import { StackPage } from '../../components/UI';

export function TransferRulesScreen() {
  return <StackPage title="UNBUILT" />;
}
