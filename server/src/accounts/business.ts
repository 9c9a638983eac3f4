import { randomUUID } from 'node:crypto';
import {
  type Business,
  type createBusiness,
  type ParsedInputOf,
  problem,
  regionOfNumber,
} from '@receptionist/contract';
import { startSubscription } from '../billing/lifecycle';
import type { Db } from '../platform/database/engine';
import type { BusinessRow } from '../platform/database/tables';
import { conflict } from '../platform/errors';
import { writeBusiness } from '../platform/scope';
import type { Platform } from '../platform/services';
import { toBusiness } from '../platform/toBusiness';

type Details = ParsedInputOf<typeof createBusiness>['body'];

export async function onboard(
  platform: Platform,
  id: string,
  userId: string,
  details: Details,
): Promise<Business> {
  const createdAt = Date.now();
  const region = details.region ?? regionOfNumber(details.mobileE164);
  const insert = (db: Db): Promise<BusinessRow> =>
    db
      .insertInto('businesses')
      .values({ ...details, id, region, status: 'draft', createdAt })
      // A repeat that races the first request waits here, then finds its row.
      .onConflict((clash) => clash.column('id').doUpdateSet({ id }))
      .returningAll()
      .executeTakeFirstOrThrow();

  return writeBusiness(platform, insert, async (writer) => {
    const isRepeat = await writer.db.selectFrom('members').select('id').executeTakeFirst();
    if (isRepeat) return toBusiness(writer.business);
    const joined = await writer.db
      .insertInto('members')
      .values({ id: randomUUID(), userId, role: 'admin', createdAt })
      .onConflict((clash) => clash.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!joined) throw conflict(problem('already_member', 'You already belong to a business.'));
    await startSubscription(writer);
    return toBusiness(writer.business);
  });
}
