import type { listSupportQueue, Page, ParsedInputOf, QueuedTicket } from '@receptionist/contract';
import { sql } from 'kysely';
import { hasAddOn } from '../billing/entitlements';
import { pageByKey } from '../platform/database/paging';
import { findScope } from '../platform/scope';
import type { Platform } from '../platform/services';
import { toTicket } from './timeline';

/** Later than any instant, so that priority outranks any wait. */
const PRIORITY_RANK = 10 ** 14;

export async function pageOfQueue(
  platform: Platform,
  { status, ...page }: ParsedInputOf<typeof listSupportQueue>['query'],
): Promise<Page<QueuedTicket>> {
  const { db } = platform;
  const matching = db
    .selectFrom('tickets')
    .innerJoin('businesses', 'businesses.id', 'tickets.businessId')
    .where('businesses.deletedAt', 'is', null)
    .where('tickets.status', 'in', status ? [status] : ['open', 'awaiting_customer']);

  // Billing is asked, not its table: an add-on may have ended since the account was last opened.
  const favoured: string[] = [];
  for (const { businessId } of await matching.select('businessId').distinct().execute()) {
    const scope = await findScope(platform, businessId);
    if (scope && (await hasAddOn(scope, 'priority_support'))) favoured.push(businessId);
  }

  const ranked = matching
    .selectAll('tickets')
    .select('businesses.name as businessName')
    .select(({ eb, ref }) => {
      const isFavoured = favoured.length > 0 ? eb('businessId', 'in', favoured) : sql.lit(false);
      const head = sql`case when ${isFavoured} then ${sql.lit(PRIORITY_RANK)} else 0 end`;
      return sql<number>`${head} - ${ref('updatedAt')}`.as('rank');
    });
  const queue = db.selectFrom(ranked.as('queue')).selectAll();
  return pageByKey(queue, { table: 'queue', column: 'rank' }, page, (row) => ({
    ...toTicket(row),
    businessName: row.businessName,
    priority: favoured.includes(row.businessId),
  }));
}
