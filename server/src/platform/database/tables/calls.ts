import type { Outcome } from '@receptionist/contract';
import type { Generated } from 'kysely';
import type { Owned } from './columns';

export interface CallTables {
  calls: Owned & {
    id: string;
    externalId: string;
    /** True once `startedAt` and `durationSec` are both known. Only then is a call shown and counted. */
    listed: Generated<boolean>;
    startedAt: number | null;
    localDate: string | null;
    durationSec: number | null;
    billedMinutes: Generated<number>;
    /** The part of `billedMinutes` that is free because it was reported late or is too old. */
    notBilledMinutes: Generated<number>;
    outcome: Outcome | null;
    callerE164: string | null;
    callerName: string | null;
    callbackE164: string | null;
    summary: string | null;
    recordingKey: string | null;
    transferredTo: string | null;
  };
}
