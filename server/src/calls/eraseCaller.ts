import { type eraseCaller, readTypedNumber, type ReplyOf } from '@receptionist/contract';
import { eraseCallerFromBookings } from '../booking/bookings';
import { invalidFields } from '../platform/errors';
import type { Scope, Writer } from '../platform/scope';
import { planChanges } from './callChanges';
import { readLineNumber } from './callerNumber';
import { NO_CALLER } from './mergeReport';
import { applyChanges } from './recordCall';
import { recordingRemoval } from './recordings/saveRecording';

type Erased = ReplyOf<typeof eraseCaller>;

const CALLS_PER_STEP = 200;

function numberToErase(typed: string, region: string | null): string {
  const { e164, problem } = readTypedNumber(typed, region);
  if (!problem) return e164;
  // A line may have given a number that would be refused if it were typed in the app.
  const fromLine = readLineNumber(typed, region);
  if (!fromLine) throw invalidFields({ number: problem });
  return fromLine;
}

async function eraseCalls(
  writer: Writer,
  named: { externalId: string }[],
  e164: string,
  erased: Erased,
): Promise<void> {
  const changes = await planChanges(writer, named);
  const keys: string[] = [];
  for (const change of changes) {
    const { callerE164, messageId, outcome, recordingKey, reportedOutcome } = change.before;
    if (callerE164 !== null && callerE164 !== e164) {
      // Someone else's call, who only asked to be rung on this number.
      change.after = { ...change.before, callbackE164: null };
      continue;
    }
    change.after = {
      ...change.before,
      ...NO_CALLER,
      erased: true,
      reportedOutcome: outcome ?? reportedOutcome,
    };
    change.turns = [];
    erased.calls += 1;
    if (messageId) erased.messages += 1;
    if (recordingKey) keys.push(recordingKey);
  }
  await applyChanges(writer, changes);
  erased.recordings += keys.length;
  if (keys.length > 0) await writer.enqueue(recordingRemoval, { keys });
}

/** Leaves each of the caller's calls with only its time, length and outcome, so no total changes. */
export function eraseCallerData(scope: Scope, typed: string): Promise<Erased> {
  const e164 = numberToErase(typed, scope.business.region);
  return scope.write(async (writer) => {
    await eraseCallerFromBookings(writer, e164);
    const erased = { calls: 0, messages: 0, recordings: 0 };
    const calls = await writer.db
      .selectFrom('calls')
      .select('externalId')
      .where((call) => call('callerE164', '=', e164).or('callbackE164', '=', e164))
      .execute();
    if (calls.length === 0) return erased;
    for (let start = 0; start < calls.length; start += CALLS_PER_STEP) {
      await eraseCalls(writer, calls.slice(start, start + CALLS_PER_STEP), e164, erased);
    }
    await writer.services.engine.callIndex.purge(writer.db);
    writer.publish({ type: 'call', id: writer.business.id });
    writer.publish({ type: 'message', id: writer.business.id });
    return erased;
  });
}
