import { gatewayDelivery, postToGateway, type Push } from '../platform/gateway';
import type { Job } from '../platform/jobs';
import { memberSignIns } from './signIns';

/** A push can wait a long time for the gateway, so each attempt checks who holds the phone now. */
export const pushDelivery: Job<{ memberId: string; push: Push }> = {
  kind: 'push',
  maxAttempts: gatewayDelivery.maxAttempts,
  async run({ db, services }, { id, payload: { memberId, push } }) {
    const stillSignedIn = await memberSignIns(db)
      .select('sessions.id')
      .where('members.id', '=', memberId)
      .where('sessions.pushToken', '=', push.token)
      .executeTakeFirst();
    if (stillSignedIn) await postToGateway(services, id, { type: 'push', data: push });
  },
};
