import { foldedWords, type ReportedTurn } from '@receptionist/contract';
import type { Expression, SqlBool } from 'kysely';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { TermQuery } from '../platform/database/callIndex/types';
import type { CallRow } from '../platform/database/tables/calls';
import type { Reader, Writer } from '../platform/scope';
import { type CallChange, hasNewTurns } from './callChanges';

const LONGEST_WORD = 40;
// PostgreSQL holds a megabyte of terms for one row, which is far more than a day of speech has.
const MOST_TERM_BYTES = 900_000;
const BYTES_BESIDE_A_TERM = 12;
const FEW_MATCHES = 3000;
const SAMPLED_CALLS = 60;
const COMMON_IN_SAMPLE = 20;

const SEARCHED_TEXT = ['callerName', 'summary', 'message'] as const;
const SEARCHED_NUMBERS = ['callerE164', 'callbackE164'] as const;

/** Terms start with part of the business's id, so that a search reads only its share of the index. */
function termsOf({ business }: Reader) {
  const share = business.id.slice(0, 5);
  return {
    word: (word: string) => `${share}w${word.slice(0, LONGEST_WORD)}`,
    digits: (digits: string) => `${share}n${digits}`,
  };
}

/** A search finds beginnings, so every ending of a number is indexed, and its national form too. */
function digitEndings(e164: string): string[] {
  const endings = Array.from({ length: e164.length - 1 }, (_, index) => e164.slice(index + 1));
  const national = parsePhoneNumberFromString(e164)?.formatNational().replace(/\D/g, '');
  return national ? [...endings, national, `00${endings[0]}`] : endings;
}

function indexTerms(reader: Reader, call: CallRow, turns: ReportedTurn[]): string[] {
  const { word, digits } = termsOf(reader);
  const endings = SEARCHED_NUMBERS.flatMap((name) => (call[name] ? digitEndings(call[name]) : []));
  const text = [...SEARCHED_TEXT.map((name) => call[name]), ...turns.map((turn) => turn.text)];
  let bytes = 0;
  const words = [...new Set(foldedWords(text.join(' ')))].filter(
    (each) => (bytes += Buffer.byteLength(each) + BYTES_BESIDE_A_TERM) < MOST_TERM_BYTES,
  );
  return [...endings.map(digits), ...words.map(word)];
}

export async function indexCalls(writer: Writer, changes: CallChange[]): Promise<void> {
  const calls = changes
    .filter(
      (change) =>
        hasNewTurns(change) ||
        [...SEARCHED_TEXT, ...SEARCHED_NUMBERS].some(
          (name) => change.before[name] !== change.after[name],
        ),
    )
    .map(({ after, turns }) => ({ callId: after.id, terms: indexTerms(writer, after, turns) }));
  if (calls.length > 0) await writer.services.engine.callIndex.put(writer.db, calls);
}

/** A run of digits, such as `(415) 555`, is either one piece of a number or words of the call. */
function termQuery(reader: Reader, typed: string): TermQuery {
  const { word, digits } = termsOf(reader);
  const words = foldedWords(typed.replace(/(\+\d{1,3}) ?\(0\)/, '$1 '));
  const runs = words.join(' ').match(/\d+(?: \d+)*(?!\S)|\S+/g) ?? [];
  return [...new Set(runs)].map((run) => {
    const groups = run.split(' ');
    const asWords = groups.map(word);
    if (!/^[\d ]+$/.test(run)) return [asWords];
    // In "flat 12 555 0132" the number starts only at the second group.
    const numberFrom = (start: number) => [
      ...asWords.slice(0, start),
      digits(groups.slice(start).join('')),
    ];
    return groups.length > 1 ? [asWords, numberFrom(0), numberFrom(1)] : [asWords, numberFrom(0)];
  });
}

/** The index is slowest for a word that most calls have, and the newest calls show that at once. */
async function isCommon({ db }: Reader, matches: Expression<SqlBool>): Promise<boolean> {
  const newest = db
    .selectFrom('calls')
    .select('id')
    .where('startedAt', '>=', 0)
    .orderBy('startedAt', 'desc')
    .limit(SAMPLED_CALLS);
  const { count } = await db
    .selectFrom(newest.as('calls'))
    .select(({ fn }) => fn.countAll<number>().filterWhere(matches).as('count'))
    .executeTakeFirstOrThrow();
  return count >= COMMON_IN_SAMPLE;
}

/**
 * A condition on `calls` for what a member typed; undefined when that has no words. A few matches
 * are fetched by id. With many, it is quicker to walk the newest calls until a page is full.
 */
export async function searchCondition(
  reader: Reader,
  typed?: string,
): Promise<Expression<SqlBool> | undefined> {
  const query = typed ? termQuery(reader, typed) : [];
  if (query.length === 0) return undefined;
  const { callIndex } = reader.services.engine;
  const matches = callIndex.matches(query);
  if (await isCommon(reader, matches)) return matches;
  const ids = await callIndex.find(reader.db, query, FEW_MATCHES + 1);
  return ids.length > FEW_MATCHES ? matches : callIndex.isAmong(ids);
}
