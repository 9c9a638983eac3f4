import type { Business } from '@receptionist/contract';
import type { Writer } from '../platform/scope';
import { toBusiness } from '../platform/toBusiness';

/** Saves the changes and tells the team's open apps. */
export async function changeBusiness(
  writer: Writer,
  changes: Parameters<Writer['updateBusiness']>[0],
): Promise<Business> {
  await writer.updateBusiness(changes);
  writer.publish({ type: 'business', id: writer.business.id });
  return toBusiness(writer.business);
}
