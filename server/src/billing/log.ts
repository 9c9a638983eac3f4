import { randomUUID } from 'node:crypto';
import {
  type BillingLogEntry,
  isoInstant,
  type LoggedChange,
  type Page,
  type PageQuery,
} from '@receptionist/contract';
import { pageByKey } from '../platform/database/paging';
import type { Reader, Writer } from '../platform/scope';

/** `byName` is null for the back office. The name is kept, since the member may leave. */
export async function logChange(
  { db }: Writer,
  byName: string | null,
  change: LoggedChange,
  id: string = randomUUID(),
): Promise<void> {
  const { last } = await db
    .selectFrom('billingLog')
    .select(({ fn }) => fn.max<number | null>('position').as('last'))
    .executeTakeFirstOrThrow();
  await db
    .insertInto('billingLog')
    .values({
      id,
      position: (last ?? 0) + 1,
      createdAt: Date.now(),
      byName,
      change: JSON.stringify(change),
    })
    .execute();
}

export function readLog({ db }: Reader, page: PageQuery): Promise<Page<BillingLogEntry>> {
  return pageByKey(
    db.selectFrom('billingLog').selectAll(),
    { table: 'billingLog', column: 'position' },
    page,
    ({ id, createdAt, byName, change }) => ({
      ...change,
      id,
      byName,
      createdAt: isoInstant(createdAt),
    }),
  );
}
