import { StackPage } from '../../components/UI';

export function OnboardingScreen() {
  return <StackPage title="UNBUILT" />;
}
