import type { Reader, Writer } from '../platform/scope';

export interface MessageCounts {
  unread: number;
  todo: number;
  /** Zero before the first message. */
  lastReceivedAt: number;
}

export async function readCounts({ db }: Reader): Promise<MessageCounts> {
  const counts = await db
    .selectFrom('messageCounts')
    .select(['unread', 'todo', 'lastReceivedAt'])
    .executeTakeFirst();
  return counts ?? { unread: 0, todo: 0, lastReceivedAt: 0 };
}

/** Adds to the counts, and moves `lastReceivedAt` if one is given. */
export async function addToCounts(
  { db }: Writer,
  { unread = 0, todo = 0, lastReceivedAt }: Partial<MessageCounts>,
): Promise<void> {
  if (unread === 0 && todo === 0) return;
  await db
    .insertInto('messageCounts')
    .values({ unread, todo, lastReceivedAt: lastReceivedAt ?? 0 })
    .onConflict((clash) =>
      clash.column('businessId').doUpdateSet((row) => ({
        unread: row('messageCounts.unread', '+', unread),
        todo: row('messageCounts.todo', '+', todo),
        lastReceivedAt,
      })),
    )
    .execute();
}
