import type { Db } from '../platform/database/engine';

/** The sign-ins that still have access: not signed out, still a member, the business not deleted. */
export function memberSignIns(db: Db) {
  return db
    .selectFrom('members')
    .innerJoin('businesses', 'businesses.id', 'members.businessId')
    .innerJoin('sessions', 'sessions.userId', 'members.userId')
    .where('businesses.deletedAt', 'is', null);
}
