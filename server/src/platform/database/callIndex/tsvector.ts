import { sql } from 'kysely';
import { asJson, type CallIndex, type TermQuery, writeQuery } from './types';

const SCHEMA = [
  `create table "callWords" (
    "callId" text primary key references calls (id) on delete cascade,
    terms tsvector not null)`,
  // Every search reads the whole list of pending entries, so it is kept short (in kB).
  `create index "callWords_terms" on "callWords" using gin (terms) with (gin_pending_list_limit = 512)`,
];

function termsMatch(query: TermQuery) {
  const match = writeQuery(query, { prefix: (term) => `'${term}':*`, and: ' & ', or: ' | ' });
  return sql`terms @@ ${match}::tsquery`;
}

export const tsvectorIndex: CallIndex = {
  async create(db) {
    for (const statement of SCHEMA) await sql.raw(statement).execute(db);
  },
  async put(db, calls) {
    await sql`insert into "callWords"
      select key, array_to_tsvector(string_to_array(value, ' ')) from json_each_text(${asJson(calls)})
      on conflict ("callId") do update set terms = excluded.terms`.execute(db);
  },
  async find(db, query, limit) {
    // Planned together with the limit, a rare word would be looked for by reading every row.
    const { rows } = await sql<{ callId: string }>`
      with found as materialized (select "callId" from "callWords" where ${termsMatch(query)})
      select "callId" from found limit ${limit}`.execute(db);
    return rows.map(({ callId }) => callId);
  },
  matches: (query) => sql`(select ${termsMatch(query)} from "callWords" where "callId" = calls.id)`,
  isAmong: (ids) => sql`calls.id = any(${ids})`,
  // Autovacuum clears replaced entries.
  purge: async () => undefined,
};
