import { StackPage } from '../../components/UI';

export function BookingScreen() {
  return <StackPage title="UNBUILT" />;
}
