import { type Business, isoInstant } from '@receptionist/contract';
import type { BusinessRow } from './database/tables';

/** The reply's schema drops the columns that are not part of a Business. */
export function toBusiness(row: BusinessRow): Business {
  return { ...row, createdAt: isoInstant(row.createdAt) };
}
