import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Tables } from '../platform/database/tables';
import type { Job } from '../platform/jobs';
import type { Platform } from '../platform/services';

const KEPT_UNTIL_THE_END: readonly string[] = ['invoices', 'jobs'] satisfies (keyof Tables)[];
const ROWS_AT_ONCE = 100;
const PAUSE_MS = 20;

/** Asks the database, so that a table added later is covered. */
async function tablesOfBusinesses({ db }: Platform): Promise<string[]> {
  const tables = await db.introspection.getTables();
  return tables
    .filter(({ isView, columns }) => !isView && columns.some(({ name }) => name === 'businessId'))
    .map(({ name }) => name);
}

/** In small steps, so that other businesses' requests are served in between. */
async function emptyTable(
  { db, services }: Platform,
  name: string,
  businessId: string,
): Promise<void> {
  const table = sql.table(name);
  const rowId = sql.raw(services.engine.name === 'sqlite' ? 'rowid' : 'ctid');
  const step = sql`delete from ${table} where ${rowId} in
    (select ${rowId} from ${table} where "businessId" = ${businessId} limit ${ROWS_AT_ONCE})`;
  while ((await step.execute(db)).numAffectedRows) await pause(PAUSE_MS);
}

/** Removes a deleted business's files and every row but its invoices. */
export const eraseRecords: Job = {
  kind: 'eraseRecords',
  async run(platform, { businessId }) {
    if (!businessId) return;
    const { db, services } = platform;
    await services.media.remove(businessId);
    for (const table of await tablesOfBusinesses(platform)) {
      if (!KEPT_UNTIL_THE_END.includes(table)) await emptyTable(platform, table, businessId);
    }
    await services.engine.callIndex.purge(db);
  },
};

/** Removes the business's own row, which takes its invoices along, and any upload that ended late. */
export const eraseBusiness: Job = {
  kind: 'eraseBusiness',
  async run({ db, services }, { businessId }) {
    if (!businessId) return;
    await services.media.remove(businessId);
    await db.deleteFrom('businesses').where('id', '=', businessId).execute();
  },
};
