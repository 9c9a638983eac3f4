import { sql } from 'kysely';
import { asJson, type CallIndex, type TermQuery, writeQuery } from './types';

const RECENT_KEYS = 5000;
const OPTIMIZE = `insert into callWords (callWords) values ('optimize')`;

const SCHEMA = [
  // FTS5 knows a row only by an integer.
  `create table callWordKeys (
    key integer primary key,
    callId text not null unique references calls (id) on delete cascade)`,
  `create virtual table callWords using fts5 (
    terms, content = '', contentless_delete = 1, detail = none, tokenize = ascii)`,
  `create trigger callWordKeys_deleted after delete on callWordKeys
    begin delete from callWords where rowid = old.key; end`,
  // A deleted row's terms are only hidden until the index is rewritten.
  `create trigger businesses_deleted after delete on businesses begin ${OPTIMIZE}; end`,
  // With no statistics SQLite takes a business to have ten rows, and would walk all of its calls
  // rather than look up the few that a search found. See sqlite.org/lang_analyze.html.
  `analyze sqlite_schema`,
  `insert into sqlite_stat1
    select tbl_name, name, '1000000 100000' || case
      when name like '%_startedAt_id' and name not like '%Id_startedAt_id' then ' 20000 1 1'
      when name like 'messages_businessId_is%' then ' 20000 1 1'
      else ' 1 1' end
    from sqlite_schema
    where type = 'index' and tbl_name in ('calls', 'messages')
      and (select name from pragma_index_info(sqlite_schema.name) where seqno = 0) = 'businessId'`,
  `analyze sqlite_schema`,
];

function keysMatching(query: TermQuery) {
  const match = writeQuery(query, { prefix: (term) => `"${term}"*`, and: ' AND ', or: ' OR ' });
  return sql`select rowid from callWords where callWords match ${match}`;
}

export const fts5Index: CallIndex = {
  async create(db) {
    for (const statement of SCHEMA) await sql.raw(statement).execute(db);
  },
  async put(db, calls) {
    const ids = sql`select value from json_each(${JSON.stringify(calls.map(({ callId }) => callId))})`;
    await sql`delete from callWordKeys where callId in (${ids})`.execute(db);
    await sql`insert into callWordKeys (callId) ${ids}`.execute(db);
    await sql`insert into callWords (rowid, terms)
      select callWordKeys.key, given.value
      from json_each(${asJson(calls)}) as given cross join callWordKeys on callId = given.key`.execute(
      db,
    );
  },
  async find(db, query, limit) {
    const { rows } = await sql<{ callId: string }>`select callId from callWordKeys
      where key in (${keysMatching(query)} limit ${limit})`.execute(db);
    return rows.map(({ callId }) => callId);
  },
  // SQLite gathers each list of keys only when it first needs it, and a first page seldom needs
  // the long one.
  matches(query) {
    const key = sql`(select key from callWordKeys where callId = calls.id)`;
    const recent = sql`(select max(key) - ${RECENT_KEYS} from callWordKeys)`;
    return sql`case when ${key} > ${recent}
      then ${key} in (${keysMatching(query)} and rowid > cast(${recent} as integer))
      else ${key} in (${keysMatching(query)}) end`;
  },
  async purge(db) {
    await sql.raw(OPTIMIZE).execute(db);
  },
};
