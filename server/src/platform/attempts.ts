import { MINUTE_MS, problem } from '@receptionist/contract';
import type { Db } from './database/engine';
import { ApiError } from './errors';
import type { Services } from './services';

export interface AttemptLimit {
  name: string;
  most: number;
  windowMs: number;
}

interface Store {
  db: Db;
  services: Services;
}

// Subjects are email and network addresses, so only their digest is stored.
function keyOf({ services }: Store, limit: AttemptLimit, subject: string): string {
  return services.secrets.sign('attempt', `${limit.name}:${subject}`);
}

/**
 * Counts an attempt before it is judged, so that simultaneous guesses cannot outrun the limit, and
 * refuses one past it. The count is in the database, so it holds across servers.
 */
export async function countAttempt(
  store: Store,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  const now = Date.now();
  await store.db.deleteFrom('attempts').where('resetsAt', '<=', now).execute();
  const { count, resetsAt } = await store.db
    .insertInto('attempts')
    .values({ key: keyOf(store, limit, subject), count: 1, resetsAt: now + limit.windowMs })
    .onConflict((clash) =>
      clash.column('key').doUpdateSet((row) => ({ count: row('attempts.count', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (count <= limit.most) return;
  const minutes = Math.ceil((resetsAt - now) / MINUTE_MS);
  throw new ApiError(
    429,
    problem('too_many_attempts', `Too many attempts. Try again in ${minutes} min.`, { minutes }),
  );
}

/** Takes back an attempt that turned out to be right. */
export async function forgiveAttempt(
  store: Store,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  await store.db
    .updateTable('attempts')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where('key', '=', keyOf(store, limit, subject))
    .execute();
}
