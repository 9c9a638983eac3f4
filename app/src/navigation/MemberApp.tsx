import { NavigationContainer } from '@react-navigation/native';
import { navigationTheme } from './appearance';
import { MemberStack } from './MemberStack';
import { linking } from './routes';

const DASHBOARD = { routes: [{ name: 'Tabs' }] };

/** `followsLaunchLink` is false once someone has signed out: their link is not for the next member. */
export function MemberApp({ followsLaunchLink }: { followsLaunchLink: boolean }) {
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      initialState={followsLaunchLink ? undefined : DASHBOARD}
    >
      <MemberStack />
    </NavigationContainer>
  );
}
