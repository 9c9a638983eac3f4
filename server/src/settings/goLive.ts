import { type Business, problem } from '@receptionist/contract';
import { conflict } from '../platform/errors';
import type { Writer } from '../platform/scope';
import { changeBusiness } from './changeBusiness';

export async function startAnswering(writer: Writer): Promise<Business> {
  const { mobileVerified, hoursSavedAt, firstLiveAt } = writer.business;
  if (!mobileVerified) throw conflict(problem('mobile_unverified', 'Verify your mobile number.'));
  if (hoursSavedAt === null) throw conflict(problem('hours_missing', 'Set your business hours.'));
  return changeBusiness(writer, { status: 'live', firstLiveAt: firstLiveAt ?? Date.now() });
}

export async function stopAnswering(writer: Writer): Promise<Business> {
  if (writer.business.status === 'draft') {
    throw conflict(problem('not_live', 'This business has not gone live yet.'));
  }
  return changeBusiness(writer, { status: 'paused' });
}
