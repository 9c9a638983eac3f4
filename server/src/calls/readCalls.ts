import {
  type Call,
  type CallFilters,
  instantAt,
  isoInstant,
  type Outcome,
  type Page,
  type PageQuery,
  startOfDay,
  type TranscriptTurn,
} from '@receptionist/contract';
import type { Expression, SqlBool } from 'kysely';
import { pageByKey, readCursor } from '../platform/database/paging';
import type { Reader } from '../platform/scope';
import { searchCondition } from './search';

export const LISTED_COLUMNS = [
  'id',
  'businessId',
  'startedAt',
  'durationSec',
  'billedMinutes',
  'outcome',
  'callerE164',
  'callerName',
  'callbackE164',
  'summary',
  'recordingKey',
  'transferredTo',
  'messageId',
] as const;

function listedCalls({ db }: Reader) {
  return db
    .selectFrom('calls')
    .select(LISTED_COLUMNS)
    .where('listed', '=', true)
    .$narrowType<{ startedAt: number; durationSec: number; outcome: Outcome }>();
}

function toCall(row: Omit<Call, 'startedAt'> & { startedAt: number }): Call {
  return { ...row, startedAt: isoInstant(row.startedAt) };
}

export function filteredCalls(
  reader: Reader,
  filters: CallFilters & PageQuery,
  search?: Expression<SqlBool>,
) {
  const { outcome, caller, from, to, cursor } = filters;
  const { timeZone } = reader.business;
  let query = listedCalls(reader);
  if (outcome) query = query.where('outcome', '=', outcome);
  if (caller) query = query.where('callerE164', '=', caller);
  if (from) query = query.where('startedAt', '>=', startOfDay(from, timeZone));
  if (to) {
    const end = instantAt(to, 24 * 60, timeZone);
    // Given two upper bounds, SQLite may start from the looser one.
    const isCursorTighter = cursor && readCursor(cursor).position < end;
    if (!isCursorTighter) query = query.where('startedAt', '<', end);
  }
  return search ? query.where(search) : query;
}

export const CALL_ORDER = { table: 'calls', column: 'startedAt' } as const;

export async function pageOfCalls(
  reader: Reader,
  filters: CallFilters & PageQuery,
): Promise<Page<Call>> {
  const query = filteredCalls(reader, filters, await searchCondition(reader, filters.q));
  return pageByKey(query, CALL_ORDER, filters, toCall);
}

export async function readCall(reader: Reader, id: string): Promise<Call> {
  return toCall(await listedCalls(reader).where('id', '=', id).executeTakeFirstOrThrow());
}

export async function readTranscript({ db }: Reader, callId: string): Promise<TranscriptTurn[]> {
  const { turns } = await db
    .selectFrom('calls')
    .leftJoin('transcripts', 'transcripts.callId', 'calls.id')
    .select('turns')
    .where('id', '=', callId)
    .where('listed', '=', true)
    .executeTakeFirstOrThrow();
  return (turns ?? []).map((turn, seq) => ({ callId, seq, ...turn }));
}
