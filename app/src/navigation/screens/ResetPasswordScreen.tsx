import { StackPage } from '../../components/UI';

export function ResetPasswordScreen() {
  return <StackPage title="UNBUILT" />;
}
