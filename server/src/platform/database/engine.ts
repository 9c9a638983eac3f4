import type { ColumnDataType, Expression, Kysely } from 'kysely';
import type { CallIndex } from './callIndex/types';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** What differs between SQLite and PostgreSQL. Queries and migrations are otherwise written once. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  /** The column type for an object or array: written with `JSON.stringify`, read back parsed. */
  jsonType: ColumnDataType | Expression<unknown>;
  /** Whether a transaction must lock the rows it will change. SQLite has one writer at a time. */
  locksRows: boolean;
  callIndex: CallIndex;
  /** Sends a short text to every server on this database, this one included. */
  broadcast(text: string): Promise<void>;
}

export interface Database {
  db: Db;
  engine: Engine;
  close(): Promise<void>;
}

export interface BroadcastListener {
  receive(text: string): void;
  /** Broadcasts may have been missed, such as while the database was restarting. */
  interrupted(): void;
}
