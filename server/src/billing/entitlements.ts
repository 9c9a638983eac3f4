import { problem, seatsOf } from '@receptionist/contract';
import { conflict } from '../platform/errors';
import type { Reader, Scope, Writer } from '../platform/scope';
import { openAccount, stateOf } from './account';
import { catalogueOf } from './catalogue';

/** True from the moment it is switched on until the renewal after it is switched off. */
export async function hasAddOn(
  scope: Scope | Writer,
  addOn: 'text_alerts' | 'priority_support',
): Promise<boolean> {
  const { terms } = await openAccount(scope);
  return terms.addOns.some(({ id }) => id === addOn);
}

export async function countMembers({ db }: Reader): Promise<number> {
  const { members } = await db
    .selectFrom('members')
    .select(({ fn }) => fn.countAll<number>().as('members'))
    .executeTakeFirstOrThrow();
  return members;
}

/** Refuses, with 409 `no_seat`, one more member than fits now and after renewal. Call it before adding one. */
export async function assertSeatAvailable(writer: Writer): Promise<void> {
  const limit = seatsOf(stateOf(await openAccount(writer)), {
    catalogue: catalogueOf(writer.services),
  });
  if ((await countMembers(writer)) < limit) return;
  throw conflict(
    problem('no_seat', `The plan allows ${limit} members. An admin can add seats.`, { limit }),
  );
}
