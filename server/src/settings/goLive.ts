import { type Business, problem } from '@receptionist/contract';
import { startTrialCountdown } from '../billing/lifecycle';
import { conflict } from '../platform/errors';
import type { Writer } from '../platform/scope';
import { changeBusiness } from './changeBusiness';

export async function startAnswering(writer: Writer): Promise<Business> {
  const { mobileVerified, hoursSavedAt, firstLiveAt } = writer.business;
  if (!mobileVerified) throw conflict(problem('mobile_unverified', 'Verify your mobile number.'));
  if (hoursSavedAt === null) throw conflict(problem('hours_missing', 'Set your business hours.'));
  const live = await changeBusiness(writer, {
    status: 'live',
    firstLiveAt: firstLiveAt ?? Date.now(),
  });
  if (firstLiveAt === null) await startTrialCountdown(writer);
  return live;
}

export async function stopAnswering(writer: Writer): Promise<Business> {
  if (writer.business.status === 'draft') {
    throw conflict(problem('not_live', 'This business has not gone live yet.'));
  }
  return changeBusiness(writer, { status: 'paused' });
}
