import type { PushPayload } from '@receptionist/contract';
import { i18n } from '../../locales';
import { showToast } from '../toast';
import { createLocalPushService, type NotificationText, type PushPermission } from './PushService';

export const pushService = createLocalPushService();

export async function readPermission(): Promise<PushPermission> {
  return 'inApp';
}

export async function showNotification(
  { title }: NotificationText,
  payload: PushPayload,
): Promise<void> {
  showToast(title, {
    label: i18n.t('notifications.open'),
    onPress: () => pushService.fire('open', payload),
  });
}
