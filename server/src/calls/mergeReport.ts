import { randomUUID } from 'node:crypto';
import { billedMinutes, type CheckedReport, type Outcome } from '@receptionist/contract';
import type { BusinessRow } from '../platform/database/tables';
import type { CallRow } from '../platform/database/tables/calls';
import { isWithheldName, readLineNumber } from './callerNumber';

export type ListedCall = CallRow & {
  startedAt: number;
  durationSec: number;
  outcome: Outcome;
};

export function isListed(call: CallRow): call is ListedCall {
  return call.listed;
}

/** A call of which nothing but its name is known. */
export function blankCall(externalId: string): CallRow {
  return {
    id: randomUUID(),
    externalId,
    listed: false,
    startedAt: null,
    durationSec: null,
    billedMinutes: 0,
    notBilledMinutes: 0,
    invoicedMinutes: 0,
    outcome: null,
    reportedOutcome: null,
    transferredTo: null,
    erased: false,
    ...NO_CALLER,
  };
}

/** Every column that says something of the caller. */
export const NO_CALLER = {
  callerE164: null,
  callerName: null,
  callbackE164: null,
  summary: null,
  message: null,
  messageId: null,
  recordingKey: null,
  recordingDigest: null,
};

function mergeCaller(
  call: CallRow,
  report: CheckedReport,
  region: string | null,
): Partial<CallRow> {
  const { caller, callerName, callbackNumber } = report;
  return {
    callerE164: caller ? readLineNumber(caller, region) : call.callerE164,
    callerName: callerName && !isWithheldName(callerName) ? callerName : call.callerName,
    callbackE164: (callbackNumber && readLineNumber(callbackNumber, region)) ?? call.callbackE164,
    summary: report.summary ?? call.summary,
    message: report.message ?? call.message,
  };
}

function impliedOutcome({ message, durationSec }: CallRow): Outcome {
  if (message) return 'message';
  return durationSec === 0 ? 'missed' : 'answered';
}

/** The call after a report: a new value replaces the old, and a missing one erases nothing. */
export function mergeReport(
  call: CallRow,
  report: CheckedReport,
  { region }: Pick<BusinessRow, 'region'>,
): CallRow {
  const { transferredTo } = report;
  const merged: CallRow = {
    ...call,
    ...(!call.erased && mergeCaller(call, report, region)),
    startedAt: report.startedAt ?? call.startedAt,
    durationSec:
      report.durationSec === undefined ? call.durationSec : Math.ceil(report.durationSec),
    reportedOutcome: report.outcome ?? call.reportedOutcome,
    transferredTo: transferredTo
      ? (readLineNumber(transferredTo, region) ?? transferredTo)
      : call.transferredTo,
  };
  if (merged.startedAt === null || merged.durationSec === null) return merged;
  return {
    ...merged,
    listed: true,
    billedMinutes: billedMinutes(merged.durationSec),
    outcome: merged.reportedOutcome ?? impliedOutcome(merged),
    messageId: merged.messageId ?? (merged.message ? randomUUID() : null),
  };
}
