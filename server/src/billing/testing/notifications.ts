import type { BusinessEvent } from '@receptionist/contract';
import type { TestServer } from '../../testing/testServer';

/** The notifications of one type that the business's members get from now on. */
export function watchNotifications(
  server: TestServer,
  businessId: string,
  type: BusinessEvent['type'],
) {
  const seen: { memberId?: string; title: string; body: string }[] = [];
  server.platform.services.events.subscribe(businessId, {
    receive({ memberId, event }) {
      if (event.type === type && event.notification) seen.push({ memberId, ...event.notification });
    },
    interrupted() {},
  });
  return seen;
}
