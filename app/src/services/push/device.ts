import AsyncStorage from '@react-native-async-storage/async-storage';
import { type PushPayload, pushPayloadSchema } from '@receptionist/contract';
import * as Notifications from 'expo-notifications';
import { i18n } from '../../locales';
import { onSignOut, session } from '../session';
import type { NotificationText, PushPermission, PushService } from './PushService';

const CHANNEL = 'default';
const ASKED_KEY = 'push.asked';
const OPENED_KEY = 'push.opened';
const OPENED_KEPT = 50;

const shown = new Set<string>();
const opened = new Set<string>();

function payloadOf({ request }: Notifications.Notification): PushPayload | undefined {
  return pushPayloadSchema.safeParse(request.content.data).data;
}

// In front, the stream's copy and the gateway's both come through here.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const id = payloadOf(notification)?.notificationId ?? notification.request.identifier;
    const show = session.get() !== null && !shown.has(id);
    shown.add(id);
    return {
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    };
  },
});

/** Kept on the device, since Android can hand an old tap to the app again when it is restarted. */
async function isFirstTap(id: string): Promise<boolean> {
  if (opened.has(id)) return false;
  opened.add(id);
  const earlier = JSON.parse((await AsyncStorage.getItem(OPENED_KEY)) ?? '[]') as string[];
  if (earlier.includes(id)) return false;
  await AsyncStorage.setItem(OPENED_KEY, JSON.stringify([...earlier, id].slice(-OPENED_KEPT)));
  return true;
}

export async function readPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android reports "denied" before it has ever asked.
  return canAskAgain && !(await AsyncStorage.getItem(ASKED_KEY)) ? 'unasked' : 'denied';
}

/** Shows the system's prompt if need be, and says whether notifications are allowed. */
export async function askPermission(): Promise<boolean> {
  // Android prompts only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('notifications.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  // Even a needless request pauses an Android app, whose return would then make the next.
  if ((await readPermission()) === 'granted') return true;
  const { granted } = await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(ASKED_KEY, 'yes');
  return granted;
}

export const pushService: PushService = {
  async register() {
    if (!(await askPermission())) return null;
    // It throws without push credentials; local notifications work all the same.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return (token?.data as string | undefined) ?? null;
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const payload = payloadOf(notification);
      if (payload) listener(payload);
    });
    return () => subscription.remove();
  },

  onOpen(listener) {
    async function report({ notification }: Notifications.NotificationResponse): Promise<void> {
      Notifications.clearLastNotificationResponse();
      const payload = payloadOf(notification);
      if (payload && (await isFirstTap(notification.request.identifier))) listener(payload);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    const launch = Notifications.getLastNotificationResponse();
    if (launch) void report(launch);
    return () => subscription.remove();
  },
};

export async function showNotification(
  text: NotificationText,
  payload: PushPayload,
): Promise<void> {
  const identifier = payload.notificationId;
  if ((await readPermission()) !== 'granted' || (identifier && shown.has(identifier))) return;
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { ...text, data: payload, sound: true },
    trigger: { channelId: CHANNEL },
  });
}

onSignOut(() => {
  shown.clear();
  Notifications.clearLastNotificationResponse();
  // Giving up the token also helps when the server could not be told of the sign-out.
  void Notifications.unregisterForNotificationsAsync().catch(() => undefined);
  return Notifications.dismissAllNotificationsAsync();
});
