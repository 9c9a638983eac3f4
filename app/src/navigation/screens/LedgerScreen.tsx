import { StackPage } from '../../components/UI';

export function LedgerScreen() {
  return <StackPage title="UNBUILT" />;
}
