import type { ColumnType } from 'kysely';

/** A row of one business. A scoped insert fills in the id. */
export interface Owned {
  businessId: ColumnType<string, string | undefined, never>;
}

/** Written with `JSON.stringify`, read back parsed. */
export type Json<Value> = ColumnType<Value, string, string>;
