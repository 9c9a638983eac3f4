import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { PermissionInvite } from '../components/Notifications/PermissionInvite';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { pushService } from '../services/push/device';
import { navigationTheme } from './appearance';
import { MemberStack } from './MemberStack';
import { openNotification } from './openNotification';
import { linking, type MemberRoutes } from './routes';

const DASHBOARD = { routes: [{ name: 'Tabs' }] };

/** `followsLaunchLink` is false once someone has signed out: their link is not for the next member. */
export function MemberApp({ followsLaunchLink }: { followsLaunchLink: boolean }) {
  const navigation = useNavigationContainerRef<MemberRoutes>();
  const [isReady, setReady] = useState(false);
  useLiveUpdates();
  useEffect(
    () =>
      isReady ? pushService.onOpen((target) => openNotification(navigation, target)) : undefined,
    [isReady, navigation],
  );
  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      linking={linking}
      initialState={followsLaunchLink ? undefined : DASHBOARD}
      onReady={() => setReady(true)}
    >
      <MemberStack />
      {isReady && <PermissionInvite />}
    </NavigationContainer>
  );
}
