import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { enqueue } from '../services/messages/queue';
import { showToast } from '../services/toast';
import { useMessageCounts } from './useMessages';

/** Undefined when nothing is unread. A message that this device has not heard of stays unread. */
export function useMarkAllRead(): (() => void) | undefined {
  const { t } = useTranslation();
  const { unreadCount, lastReceivedAt } = useMessageCounts();
  if (unreadCount === 0 || lastReceivedAt === null) return undefined;
  return () => {
    enqueue({ kind: 'readAll', key: randomUUID(), receivedThrough: lastReceivedAt });
    showToast(t('messages.allMarkedRead'));
  };
}
