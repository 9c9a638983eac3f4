import { StackPage } from '../../components/UI';

export function SignUpScreen() {
  return <StackPage title="UNBUILT" />;
}
