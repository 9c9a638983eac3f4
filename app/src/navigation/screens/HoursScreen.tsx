import { StackPage } from '../../components/UI';

export function HoursScreen() {
  return <StackPage title="UNBUILT" />;
}
