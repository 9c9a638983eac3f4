// The phone's notification centre. `phone` lets a test play the system, the gateway and the user.
const tapListeners = new Set<(response: object) => void>();
const receiveListeners = new Set<(notification: object) => void>();
let handler: { handleNotification(notification: object): Promise<{ shouldShowList: boolean }> };
let lastResponse: object | null = null;

export const phone = {
  permission: 'granted' as 'granted' | 'undetermined' | 'denied',
  /** Null is a build without push credentials. */
  token: null as string | null,
  tray: [] as object[],
  async deliver(request: { identifier: string; content: object }) {
    const { shouldShowList } = await handler.handleNotification({ request });
    if (shouldShowList) phone.tray.push(request);
    receiveListeners.forEach((listener) => listener({ request }));
  },
  tap(request: object) {
    const response = (lastResponse = { notification: { request } });
    tapListeners.forEach((listener) => listener(response));
  },
};

const subscribeTo = (listeners: Set<unknown>) => (listener: unknown) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = (given: typeof handler) => (handler = given);
export const setNotificationChannelAsync = async () => null;
export const addNotificationReceivedListener = subscribeTo(receiveListeners);
export const addNotificationResponseReceivedListener = subscribeTo(tapListeners);
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => (lastResponse = null);
export const scheduleNotificationAsync = phone.deliver;
export const dismissAllNotificationsAsync = async () => (phone.tray = []);
export const unregisterForNotificationsAsync = async () => (phone.token = null);

export const getPermissionsAsync = async () => ({
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'denied',
});

export const requestPermissionsAsync = jest.fn(async () => {
  if (phone.permission === 'undetermined') phone.permission = 'granted';
  return getPermissionsAsync();
});

export async function getDevicePushTokenAsync() {
  if (!phone.token) throw new Error('No push credentials.');
  return { data: phone.token };
}
