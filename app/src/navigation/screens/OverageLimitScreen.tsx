import { StackPage } from '../../components/UI';

export function OverageLimitScreen() {
  return <StackPage title="UNBUILT" />;
}
