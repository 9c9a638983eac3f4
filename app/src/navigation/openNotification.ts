import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import type { NotificationTarget } from '@receptionist/contract';
import type { MemberRoutes } from './routes';

const SCREENS = {
  call: 'CallDetail',
  message: 'MessageDetail',
  ticket: 'TicketDetail',
  billing: 'Invoice',
} as const;

export function openNotification(
  navigation: NavigationContainerRef<MemberRoutes>,
  { type, id }: NotificationTarget,
): void {
  if (type === 'usage') return navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
  const shown = navigation.getCurrentRoute();
  if (shown?.name === SCREENS[type] && (shown.params as { id: string }).id === id) return;
  // Pushed, so that a reply being typed on the screen below is kept.
  navigation.dispatch(StackActions.push(SCREENS[type], { id }));
}
