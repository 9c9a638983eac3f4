import type { PushPayload } from '@receptionist/contract';
import { i18n } from '../../locales';
import { showNotice } from '../toast';
import { createLocalPushService, type NotificationText, type PushPermission } from './PushService';

export const pushService = createLocalPushService();

export async function readPermission(): Promise<PushPermission> {
  return 'inApp';
}

export async function askPermission(): Promise<boolean> {
  return true;
}

export async function showNotification(
  { title }: NotificationText,
  payload: PushPayload,
): Promise<void> {
  showNotice(title, {
    label: i18n.t('notifications.open'),
    onPress: () => pushService.fire('open', payload),
  });
}
