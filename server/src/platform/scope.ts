import type { BusinessEvent } from '@receptionist/contract';
import { businessFilter } from './database/businessFilter';
import type { Db } from './database/engine';
import type { BusinessRow } from './database/tables';
import { notFound } from './errors';
import type { AddressedEvent } from './events';
import { enqueue, type Job, type Schedule } from './jobs';
import type { Platform, Services } from './services';

/** One business's view of the database. Functions that only read take this. */
export interface Reader {
  business: BusinessRow;
  /** Sees and writes only this business's rows. */
  db: Db;
  services: Services;
}

/** A transaction that holds the business's lock. Do network and file work outside it. */
export interface Writer extends Reader {
  updateBusiness(changes: Partial<Omit<BusinessRow, 'id'>>): Promise<void>;
  /** Goes to the business's open streams after the commit, or to one member's. */
  publish(event: BusinessEvent, memberId?: string): void;
  enqueue<Payload extends object>(
    job: Job<Payload>,
    payload: Payload,
    schedule?: Schedule,
  ): Promise<void>;
}

export interface Scope extends Reader {
  /** Inside `work`, use only the writer's `db`: the outer one would wait for ever on SQLite. */
  write<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result>;
}

/** Runs `work` in a transaction, on the business row that `lock` locks or creates. */
export async function writeBusiness<Result>(
  { db, services }: Platform,
  lock: (transaction: Db) => Promise<BusinessRow>,
  work: (writer: Writer) => Promise<Result>,
): Promise<Result> {
  const broadcasts = new Set<string>();
  let hasJobs = false;
  const result = await db.transaction().execute(async (transaction) => {
    const business = await lock(transaction);
    const scoped = transaction.withPlugin(businessFilter(business.id));
    return work({
      business,
      db: scoped,
      services,
      async updateBusiness(changes) {
        // An update needs a column. Were it the id, SQLite would visit every row that refers to it.
        const update = scoped
          .updateTable('businesses')
          .set({ ...changes, name: changes.name ?? business.name });
        Object.assign(business, await update.returningAll().executeTakeFirstOrThrow());
      },
      publish(event, memberId) {
        const addressed: AddressedEvent = { businessId: business.id, memberId, event };
        broadcasts.add(JSON.stringify(addressed));
      },
      enqueue(job, payload, schedule) {
        hasJobs = true;
        return enqueue(scoped, job, payload, schedule);
      },
    });
  });
  if (hasJobs) services.wakeJobs();
  for (const text of broadcasts) {
    // Events are hints, so losing one must not fail a write that has committed.
    await services.engine
      .broadcast(text)
      .catch((err: unknown) => services.log.warn({ err }, 'event lost'));
  }
  return result;
}

export function scopeOf(platform: Platform, business: BusinessRow): Scope {
  const { db, services } = platform;
  async function lock(transaction: Db): Promise<BusinessRow> {
    const row = transaction.selectFrom('businesses').selectAll().where('id', '=', business.id);
    const locked = await (
      services.engine.locksRows ? row.forNoKeyUpdate() : row
    ).executeTakeFirst();
    // A request that began before the deletion must not write after it.
    if (!locked || locked.deletedAt !== business.deletedAt) throw notFound();
    return locked;
  }
  return {
    business,
    db: db.withPlugin(businessFilter(business.id)),
    services,
    write: (work) => writeBusiness(platform, lock, work),
  };
}

export async function findScope(
  platform: Platform,
  businessId: string,
  { evenIfDeleted = false } = {},
): Promise<Scope | undefined> {
  const business = await platform.db
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', businessId)
    .executeTakeFirst();
  return business && (evenIfDeleted || business.deletedAt === null)
    ? scopeOf(platform, business)
    : undefined;
}
