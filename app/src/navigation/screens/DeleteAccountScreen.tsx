import { StackPage } from '../../components/UI';

export function DeleteAccountScreen() {
  return <StackPage title="UNBUILT" />;
}
