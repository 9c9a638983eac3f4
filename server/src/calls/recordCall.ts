import {
  type CallReport,
  fieldProblemsOf,
  type ImportedReport,
  importedReportSchema,
} from '@receptionist/contract';
import { syncMessages } from '../messages/syncMessages';
import { announceCall } from '../notifications/announceCall';
import { invalidFields } from '../platform/errors';
import type { Scope, Writer } from '../platform/scope';
import { recordUsage } from '../usage/recordUsage';
import {
  CALL_COLUMNS,
  type CallChange,
  changesAnything,
  hasNewTurns,
  planChanges,
} from './callChanges';
import { addToDays, dayDifferences } from './dayTotals';
import { isListed } from './mergeReport';
import { indexCalls } from './search';

export interface RecordOptions {
  /** Notifies no one. */
  quiet?: boolean;
}

async function saveCalls({ db }: Writer, changes: CallChange[]): Promise<void> {
  const created = changes.filter(({ isNew }) => isNew).map(({ after }) => after);
  if (created.length > 0) await db.insertInto('calls').values(created).execute();
  for (const { before, after } of changes.filter(({ isNew }) => !isNew)) {
    const changed = CALL_COLUMNS.filter((name) => before[name] !== after[name]);
    if (changed.length === 0) continue;
    const values = Object.fromEntries(changed.map((name) => [name, after[name]]));
    await db.updateTable('calls').set(values).where('id', '=', after.id).execute();
  }

  const transcripts = changes
    .filter(hasNewTurns)
    .map(({ after, turns }) => ({ callId: after.id, turns: JSON.stringify(turns) }));
  if (transcripts.length === 0) return;
  await db
    .insertInto('transcripts')
    .values(transcripts)
    .onConflict((clash) =>
      clash.column('callId').doUpdateSet((row) => ({ turns: row.ref('excluded.turns') })),
    )
    .execute();
}

/** Counts the minutes that are new or have moved, and notes on each call how many of them are free. */
async function countMinutes(
  writer: Writer,
  changes: CallChange[],
  options: RecordOptions,
): Promise<void> {
  const moved = changes.flatMap(({ before, after }) =>
    isListed(after) &&
    (!before.listed ||
      before.startedAt !== after.startedAt ||
      before.billedMinutes !== after.billedMinutes)
      ? [{ before: isListed(before) ? before : null, after }]
      : [],
  );
  const settlements = await recordUsage(writer, moved, options);
  moved.forEach(({ after }, index) => Object.assign(after, settlements[index]));
}

/** Writes the calls and all that is derived from them. Gives the changes that were not repeats. */
export async function applyChanges(
  writer: Writer,
  planned: CallChange[],
  options: RecordOptions = {},
): Promise<CallChange[]> {
  const changes = planned.filter(changesAnything);
  await countMinutes(writer, changes, options);
  await saveCalls(writer, changes);
  await addToDays(writer, dayDifferences(changes, writer.business.timeZone));
  await syncMessages(writer, changes);
  await indexCalls(writer, changes);
  return changes;
}

async function announce(
  writer: Writer,
  { before, after }: CallChange,
  quiet = false,
): Promise<void> {
  if (!isListed(after)) return;
  const message = after.messageId ? { id: after.messageId, body: after.message ?? '' } : undefined;
  writer.publish({ type: 'call', id: after.id });
  if (message) writer.publish({ type: 'message', id: message.id });
  await announceCall(writer, {
    call: after,
    isNewCall: !before.listed,
    newMessage: before.messageId ? undefined : message,
    imported: quiet,
  });
}

export function recordCheckedCall(
  scope: Scope,
  report: ImportedReport,
  { quiet }: RecordOptions = {},
): Promise<{ id: string }> {
  return scope.write(async (writer) => {
    const planned = await planChanges(writer, [report]);
    for (const change of await applyChanges(writer, planned, { quiet }))
      await announce(writer, change, quiet);
    return { id: planned[0]!.after.id };
  });
}

/** What the agent's route does, for a caller in this process. */
export async function recordCall(
  scope: Scope,
  externalId: string,
  report: CallReport,
  options?: RecordOptions,
): Promise<{ id: string }> {
  const checked = importedReportSchema.safeParse({ ...report, externalId });
  if (!checked.success) throw invalidFields(fieldProblemsOf(checked.error));
  return recordCheckedCall(scope, checked.data, options);
}
