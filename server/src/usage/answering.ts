import { type Answering, isAtOverageLimit, type NotAnsweringReason } from '@receptionist/contract';
import { openAccount, stateOf } from '../billing/account';
import type { Scope, Writer } from '../platform/scope';

async function reasonNotAnswering(scope: Scope | Writer): Promise<NotAnsweringReason | null> {
  const state = stateOf(await openAccount(scope));
  if (state.canceledOn) return 'canceled';
  if (scope.business.status !== 'live') return scope.business.status;
  return isAtOverageLimit(state) ? 'overage_limit' : null;
}

export async function answeringState(scope: Scope | Writer): Promise<Answering> {
  const reason = await reasonNotAnswering(scope);
  const { fallbackE164, lastVerifiedE164 } = scope.business;
  return { answering: reason === null, reason, forwardTo: fallbackE164 ?? lastVerifiedE164 };
}
