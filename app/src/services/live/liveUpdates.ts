import { notificationTargetSchema } from '@receptionist/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { pushService, showNotification } from '../push/device';
import { refreshAfter } from '../queryClient';
import { openEventStream } from './eventStream';
import { createRefresher, refreshWhere } from './refresher';

/** Keeps the screens current and shows notifications, while the app is in front and online. */
export function startLiveUpdates(businessId: string): () => void {
  const refresh = createRefresher(businessId);
  let close: (() => void) | undefined;

  const open = () =>
    openEventStream({
      onOpen: () => void refreshWhere(({ meta }) => meta?.staleOn !== undefined),
      onRefused: () => void refreshAfter('team'),
      onEvent(event) {
        refresh(event);
        const target = notificationTargetSchema.safeParse(event).data;
        if (!target || !event.notification) return;
        const { id, ...text } = event.notification;
        void showNotification(text, { ...target, notificationId: id });
      },
    });

  function follow(): void {
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      close ??= open();
    } else {
      close?.();
      close = undefined;
    }
  }

  const stops = [
    focusManager.subscribe(follow),
    onlineManager.subscribe(follow),
    pushService.onReceive(refresh),
  ];
  follow();
  return () => [...stops, close].forEach((stop) => stop?.());
}
