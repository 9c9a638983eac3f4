import { type Expression, sql } from 'kysely';
import { asJson, type CallIndex, writeQuery } from './types';

const OPTIMIZE = `insert into callWords (callWords) values ('optimize')`;

const SCHEMA = [
  // FTS5 knows a row only by an integer, and can test one row only by gathering every match.
  `create table callWordKeys (
    key integer primary key,
    callId text not null unique references calls (id) on delete cascade,
    terms text not null)`,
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

function anyOf(tests: Expression<unknown>[]) {
  return sql`(${sql.join(tests, sql` or `)})`;
}

function allOf(tests: Expression<unknown>[]) {
  return sql`(${sql.join(tests, sql` and `)})`;
}

export const fts5Index: CallIndex = {
  async create(db) {
    for (const statement of SCHEMA) await sql.raw(statement).execute(db);
  },
  async put(db, calls) {
    const ids = sql`select value from json_each(${JSON.stringify(calls.map(({ callId }) => callId))})`;
    await sql`delete from callWordKeys where callId in (${ids})`.execute(db);
    await sql`insert into callWordKeys (callId, terms)
      select key, ' ' || value from json_each(${asJson(calls)})`.execute(db);
    await sql`insert into callWords (rowid, terms)
      select key, terms from callWordKeys where callId in (${ids}) order by key`.execute(db);
  },
  async find(db, query, limit) {
    const match = writeQuery(query, { prefix: (term) => `"${term}"*`, and: ' AND ', or: ' OR ' });
    const { rows } = await sql<{ callId: string }>`select callId from callWordKeys
      where key in (select rowid from callWords where callWords match ${match} limit ${limit})`.execute(
      db,
    );
    return rows.map(({ callId }) => callId);
  },
  matches(query) {
    const hasAll = (terms: string[]) =>
      allOf(terms.map((term) => sql`instr(terms, ${` ${term}`})`));
    const test = allOf(query.map((choices) => anyOf(choices.map(hasAll))));
    return sql`(select ${test} from callWordKeys where callId = calls.id)`;
  },
  isAmong: (ids) => sql`calls.id in (select value from json_each(${JSON.stringify(ids)}))`,
  async purge(db) {
    await sql.raw(OPTIMIZE).execute(db);
  },
};
