import { getMe, updateMe } from '@receptionist/contract';
import { Platform } from 'react-native';
import { createStore } from '../../utils/store';
import { callApi } from '../api';
import { apiQuery } from '../queries';
import { queryClient, refreshAfter } from '../queryClient';
import { askPermission, pushService, readPermission } from './device';
import type { PushPermission } from './PushService';

/** Undefined until the system has been asked what it is. */
export const pushPermission = createStore<PushPermission | undefined>(undefined);

/** Tells the server this device's token, if it has changed. It never prompts. */
export async function syncPushToken(): Promise<void> {
  const permission = await readPermission();
  pushPermission.set(permission);
  if (permission === 'inApp') return;
  const pushToken = permission === 'granted' ? await pushService.register() : null;
  const member = queryClient.getQueryData(apiQuery(getMe).queryKey)?.member;
  // A token that could not be fetched just now is not a token withdrawn.
  if (!member || member.pushToken === pushToken || (permission === 'granted' && !pushToken)) return;
  const pushPlatform = Platform.OS === 'ios' ? 'ios' : 'android';
  // After a failure the tokens still differ, so the next sync tries again.
  await callApi(updateMe, { body: { pushToken, pushPlatform } }).then(
    () => refreshAfter('team'),
    () => undefined,
  );
}

/** The answer shows before the token is fetched, which an iPhone with no signal waits for. */
export async function allowNotifications(): Promise<void> {
  await askPermission();
  await syncPushToken();
}
