import type { Expression, QueryExecutorProvider, SqlBool } from 'kysely';

/** A call's terms hold only letters and digits, so nothing in them is syntax to either engine. */
export interface IndexedCall {
  callId: string;
  terms: string[];
}

/**
 * Every part must match. A part matches when one of its choices does, and a choice when each of
 * its terms begins a term of the call.
 */
export type TermQuery = string[][][];

/** The engine's full-text index of calls. Deleting a call, or its business, takes it out. */
export interface CallIndex {
  create(db: QueryExecutorProvider): Promise<void>;
  /** Replaces the terms of these calls. */
  put(db: QueryExecutorProvider, calls: IndexedCall[]): Promise<void>;
  /** The ids of any `limit` calls that match. */
  find(db: QueryExecutorProvider, query: TermQuery, limit: number): Promise<string[]>;
  /** A test of each row of `calls`, which leaves the rows to be read in the order of a page. */
  matches(query: TermQuery): Expression<SqlBool>;
  /** A test of `calls` for what `find` gave, with one parameter however many ids there are. */
  isAmong(ids: string[]): Expression<SqlBool>;
  /** Rewrites the index without the terms that have been replaced. Slow; for erasure. */
  purge(db: QueryExecutorProvider): Promise<void>;
}

interface Syntax {
  prefix(term: string): string;
  and: string;
  or: string;
}

export function writeQuery(query: TermQuery, { prefix, and, or }: Syntax): string {
  const choice = (terms: string[]) => `(${terms.map(prefix).join(and)})`;
  return query.map((choices) => `(${choices.map(choice).join(or)})`).join(and);
}

/** One parameter for any number of calls: an object of space-separated terms, by call id. */
export function asJson(calls: IndexedCall[]): string {
  return JSON.stringify(
    Object.fromEntries(calls.map(({ callId, terms }) => [callId, terms.join(' ')])),
  );
}
