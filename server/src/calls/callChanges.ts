import type { ImportedReport, ReportedTurn } from '@receptionist/contract';
import type { CallRow } from '../platform/database/tables/calls';
import type { Reader } from '../platform/scope';
import { blankCall, mergeReport } from './mergeReport';

/** One call as it is stored, and as it will be. A call that is new starts out blank. */
export interface CallChange {
  before: CallRow;
  after: CallRow;
  turnsBefore: ReportedTurn[];
  turns: ReportedTurn[];
  isNew: boolean;
}

export const CALL_COLUMNS = Object.keys(blankCall('')) as (keyof CallRow)[];

export function hasNewTurns({ turnsBefore, turns }: CallChange): boolean {
  return turns !== turnsBefore && JSON.stringify(turns) !== JSON.stringify(turnsBefore);
}

export function changesAnything(change: CallChange): boolean {
  const { before, after, isNew } = change;
  return isNew || CALL_COLUMNS.some((name) => before[name] !== after[name]) || hasNewTurns(change);
}

function unchanged(call: CallRow, turns: ReportedTurn[], isNew: boolean): CallChange {
  return { before: call, after: call, turnsBefore: turns, turns, isNew };
}

/** Merges reports, in order, into the stored calls. Gives one change a call and writes nothing. */
export async function planChanges(
  { db, business }: Reader,
  reports: ImportedReport[],
): Promise<CallChange[]> {
  const stored = await db
    .selectFrom('calls')
    .leftJoin('transcripts', 'transcripts.callId', 'calls.id')
    .select([...CALL_COLUMNS, 'turns'])
    .where(
      'externalId',
      'in',
      reports.map(({ externalId }) => externalId),
    )
    .execute();
  const changes = new Map(
    stored.map(({ turns, ...call }) => [call.externalId, unchanged(call, turns ?? [], false)]),
  );
  for (const report of reports) {
    const { externalId, transcript } = report;
    const change = changes.get(externalId) ?? unchanged(blankCall(externalId), [], true);
    change.after = mergeReport(change.after, report, business);
    if (transcript && !change.after.erased) change.turns = transcript;
    changes.set(externalId, change);
  }
  return [...changes.values()];
}
