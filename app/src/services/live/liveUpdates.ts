import { notificationTargetSchema } from '@receptionist/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { pushService, showNotification } from '../push/device';
import { refreshAfter } from '../queryClient';
import { openEventStream } from './eventStream';
import { createRefresher, refreshWhere } from './refresher';

/** Keeps the screens current and shows notifications, while the app is in front and online. */
export function startLiveUpdates(businessId: string): () => void {
  const refresh = createRefresher(businessId);
  const streamed = new Set<string | undefined>();
  let close: (() => void) | undefined;

  const open = () =>
    openEventStream({
      onOpen: () => void refreshWhere(({ meta }) => meta?.staleOn !== undefined),
      onRefused: () => void refreshAfter('team'),
      onEvent(event) {
        // The change that a notification tells of has an event of its own.
        if (!event.notification) return refresh(event);
        const target = notificationTargetSchema.safeParse(event).data;
        if (!target) return;
        const { id, ...text } = event.notification;
        streamed.add(id);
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
    pushService.onReceive((push) => streamed.has(push.notificationId) || refresh(push)),
  ];
  follow();
  return () => [...stops, close].forEach((stop) => stop?.());
}
