import { BILLING_KEPT_DAYS, DAY_MS, isSameName, problem } from '@receptionist/contract';
import { issueFinalInvoice } from '../billing/lifecycle';
import { giveUpGoogleAccess, googleRevocation } from '../booking/revocation';
import type { Db } from '../platform/database/engine';
import { invalidFields } from '../platform/errors';
import type { Identity } from '../platform/http/identity';
import { scopeOf, type Writer } from '../platform/scope';
import type { Platform } from '../platform/services';
import { eraseBusiness, eraseRecords } from './erasure';
import { dropIdentities } from './social/revocation';
import { removeStaff } from './team';

/** Their sessions and memberships go with them, and their email addresses are free again. */
async function deleteUsers(db: Db, userIds: string[]): Promise<void> {
  await dropIdentities(db, (identity) => identity('userId', 'in', userIds));
  await db.deleteFrom('users').where('id', 'in', userIds).execute();
}

/** Ends all access at once. The records follow in a job, and the invoices on their own day. */
export async function closeBusiness(writer: Writer, typedName: string): Promise<void> {
  const { db, business } = writer;
  if (!isSameName(typedName, business.name)) {
    throw invalidFields({ name: problem('wrong_name', "This is not the business's name.") });
  }
  await issueFinalInvoice(writer);
  // No waiting text, push or renewal is wanted any more.
  await db.deleteFrom('jobs').where('kind', '!=', googleRevocation.kind).execute();
  await giveUpGoogleAccess(writer);
  const members = await db.selectFrom('members').select('userId').execute();
  await deleteUsers(
    db,
    members.map(({ userId }) => userId),
  );
  const deletedAt = Date.now();
  await writer.updateBusiness({
    deletedAt,
    status: 'paused',
    mobileE164: '',
    lastVerifiedE164: null,
    fallbackE164: null,
    receptionistE164: null,
  });
  await writer.enqueue(eraseRecords, {});
  await writer.enqueue(eraseBusiness, {}, { runAt: deletedAt + BILLING_KEPT_DAYS * DAY_MS });
  // Each open stream checks its member's access on this event.
  writer.publish({ type: 'team', id: business.id });
}

export function deleteSignIn(platform: Platform, { user, membership }: Identity): Promise<void> {
  if (!membership) return platform.db.transaction().execute((db) => deleteUsers(db, [user.id]));
  return scopeOf(platform, membership.business).write(async (writer) => {
    await removeStaff(writer, membership.member.id);
    await deleteUsers(writer.db, [user.id]);
  });
}
