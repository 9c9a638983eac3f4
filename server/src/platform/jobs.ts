import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@receptionist/contract';
import type { Db } from './database/engine';
import type { Platform } from './services';

export interface JobRun<Payload> {
  /** The same on every attempt. */
  id: string;
  businessId: string | null;
  payload: Payload;
}

/** Work that outlives a request. It is retried when it throws or its server dies, so it must be safe to repeat. */
export interface Job<Payload extends object = object> {
  kind: string;
  /** Unset: retried until it succeeds. */
  maxAttempts?: number;
  run(platform: Platform, run: JobRun<Payload>): Promise<void>;
}

export interface Schedule {
  runAt?: number;
  /** A job whose id is already waiting is not added again. */
  id?: string;
}

export async function enqueue<Payload extends object>(
  db: Db,
  job: Job<Payload>,
  payload: Payload,
  { runAt = Date.now(), id = randomUUID() }: Schedule = {},
): Promise<void> {
  await db
    .insertInto('jobs')
    .values({ id, kind: job.kind, payload: JSON.stringify(payload), runAt, attempts: 0 })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

const POLL_MS = 1000;
const LEASE_MS = 5 * MINUTE_MS;
const MOST_AT_ONCE = 8;

function retryDelay(attempts: number): number {
  return Math.min(1000 * 4 ** (attempts - 1), 6 * HOUR_MS);
}

export class JobRunner {
  private readonly workers = new Set<Promise<void>>();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly platform: Platform,
    private readonly jobs: readonly Job[],
  ) {}

  start(): void {
    this.timer = setInterval(() => this.wake(), POLL_MS);
    this.wake();
  }

  wake(): void {
    if (!this.timer || this.workers.size >= MOST_AT_ONCE) return;
    const worker: Promise<void> = this.work()
      .catch((err: unknown) => this.platform.services.log.warn({ err }, 'jobs could not be read'))
      .finally(() => this.workers.delete(worker));
    this.workers.add(worker);
  }

  /** Resolves once nothing is running or due. */
  async drain(): Promise<void> {
    await this.idle();
    this.wake();
    await this.idle();
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    await this.idle();
  }

  private async idle(): Promise<void> {
    while (this.workers.size > 0) await Promise.all(this.workers);
  }

  /** Moving `runAt` past the lease claims a job: of two servers, only one finds it still due. */
  private claim() {
    const { db, services } = this.platform;
    const now = Date.now();
    const due = db
      .selectFrom('jobs')
      .select('id')
      .where('runAt', '<=', now)
      .orderBy('runAt')
      .limit(1);
    return db
      .updateTable('jobs')
      .set((row) => ({ runAt: now + LEASE_MS, attempts: row('attempts', '+', 1) }))
      .where('id', '=', services.engine.locksRows ? due.forUpdate().skipLocked() : due)
      .returningAll()
      .executeTakeFirst();
  }

  private async work(): Promise<void> {
    const { db, services } = this.platform;
    while (this.timer) {
      const claimed = await this.claim();
      if (!claimed) return;
      // A slow job must not hold up the ones behind it.
      this.wake();
      const { id, kind, attempts } = claimed;
      const job = this.jobs.find((known) => known.kind === kind);
      try {
        if (!job) throw new Error(`No job is named ${kind}.`);
        await job.run(this.platform, claimed);
      } catch (err) {
        services.log.warn({ err, kind, attempts }, 'job failed');
        if (attempts < (job?.maxAttempts ?? Infinity)) {
          const runAt = Date.now() + retryDelay(attempts);
          await db.updateTable('jobs').set({ runAt }).where('id', '=', id).execute();
          continue;
        }
      }
      await db.deleteFrom('jobs').where('id', '=', id).execute();
    }
  }
}
