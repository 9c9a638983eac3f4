import type { CallRow } from '../platform/database/tables/calls';
import type { Writer } from '../platform/scope';
import { addToCounts, readCounts } from './counts';

interface Arrival {
  id: string;
  callId: string;
  createdAt: number;
}

async function addMessages(writer: Writer, arrivals: Arrival[]): Promise<void> {
  // Always later than the last, so "mark all read" never takes in one that the member has not seen.
  const receivedAt = Math.max(Date.now(), (await readCounts(writer)).lastReceivedAt + 1);
  await writer.db
    .insertInto('messages')
    .values(arrivals.map((arrival) => ({ ...arrival, receivedAt })))
    .execute();
  const { length } = arrivals;
  await addToCounts(writer, { unread: length, todo: length, lastReceivedAt: receivedAt });
}

async function removeMessages(writer: Writer, ids: string[]): Promise<void> {
  const removed = await writer.db
    .deleteFrom('messages')
    .where('id', 'in', ids)
    .returning(['isRead', 'isDone'])
    .execute();
  await addToCounts(writer, {
    unread: -removed.filter(({ isRead }) => !isRead).length,
    todo: -removed.filter(({ isDone }) => !isDone).length,
  });
}

/** Makes the messages follow their calls. What the team has done with one is left as it is. */
export async function syncMessages(
  writer: Writer,
  changes: { before: CallRow; after: CallRow }[],
): Promise<void> {
  const arrivals: Arrival[] = [];
  const erased: string[] = [];
  for (const { before, after } of changes) {
    const { messageId: id, startedAt: createdAt } = after;
    if (id === null || createdAt === null) {
      if (before.messageId) erased.push(before.messageId);
    } else if (before.messageId === null) {
      arrivals.push({ id, callId: after.id, createdAt });
    } else if (before.startedAt !== createdAt) {
      await writer.db.updateTable('messages').set({ createdAt }).where('id', '=', id).execute();
    }
  }
  if (arrivals.length > 0) await addMessages(writer, arrivals);
  if (erased.length > 0) await removeMessages(writer, erased);
}
