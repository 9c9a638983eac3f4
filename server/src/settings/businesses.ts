import {
  type Business,
  type Page,
  type PageQuery,
  problem,
  readTypedNumber,
} from '@receptionist/contract';
import { pageByKey } from '../platform/database/paging';
import { ApiError, conflict, invalidFields } from '../platform/errors';
import type { Scope } from '../platform/scope';
import type { Platform } from '../platform/services';
import { toBusiness } from '../platform/toBusiness';
import { changeBusiness } from './changeBusiness';

const UNIQUE_VIOLATIONS = ['SQLITE_CONSTRAINT_UNIQUE', '23505'];

export function pageOfBusinesses({ db }: Platform, page: PageQuery): Promise<Page<Business>> {
  const businesses = db.selectFrom('businesses').selectAll().where('deletedAt', 'is', null);
  return pageByKey(businesses, { table: 'businesses', column: 'createdAt' }, page, toBusiness);
}

export async function assignNumber(
  { db }: Platform,
  scope: Scope,
  typed: string | null,
): Promise<Business> {
  const number = typed === null ? undefined : readTypedNumber(typed, scope.business.region);
  if (number?.problem) throw invalidFields({ receptionistE164: number.problem });
  const receptionistE164 = number?.e164 ?? null;
  // A deleted business's row stays for some weeks, but its number is free at once.
  await db
    .updateTable('businesses')
    .set({ receptionistE164: null })
    .where('receptionistE164', '=', receptionistE164)
    .where('deletedAt', 'is not', null)
    .execute();
  return scope
    .write((writer) => changeBusiness(writer, { receptionistE164 }))
    .catch((error: { code: string }) => {
      if (!UNIQUE_VIOLATIONS.includes(error.code)) throw error;
      throw conflict(problem('number_taken', 'Another business has this number.'));
    });
}

export async function businessIdOfNumber({ db }: Platform, dialled: string): Promise<string> {
  // Phone systems often leave out the plus sign.
  const e164 = `+${dialled.replace(/\D/g, '')}`;
  const business = await db
    .selectFrom('businesses')
    .select('id')
    .where('receptionistE164', '=', e164)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!business) throw new ApiError(404, problem('no_such_number', 'No business has this number.'));
  return business.id;
}
