import { StackPage } from '../../components/UI';

export function GoLiveScreen() {
  return <StackPage title="UNBUILT" />;
}
