import { StackPage } from '../../components/UI';

export function HelpScreen() {
  return <StackPage title="UNBUILT" />;
}
