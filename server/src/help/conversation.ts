import { randomUUID } from 'node:crypto';
import {
  HELP_QUESTIONS_A_DAY,
  type HelpMessage,
  isoInstant,
  type Language,
  localDate,
  type Page,
  type PageQuery,
  problem,
  startOfDay,
} from '@receptionist/contract';
import type { Selectable } from 'kysely';
import { pageByKey } from '../platform/database/paging';
import type { Tables } from '../platform/database/tables';
import { ApiError } from '../platform/errors';
import type { Reader, Scope } from '../platform/scope';
import { readUsage } from '../usage/ledger';
import { answerText } from './answers';
import { findArticle } from './findArticle';

interface Question {
  memberId: string;
  text: string;
  lang: Language;
}

function toHelpMessage(row: Omit<Selectable<Tables['helpMessages']>, 'businessId'>): HelpMessage {
  return { ...row, createdAt: isoInstant(row.createdAt) };
}

function messagesOf({ db }: Reader, memberId: string) {
  return db.selectFrom('helpMessages').selectAll().where('memberId', '=', memberId);
}

export function helpHistory(
  reader: Reader,
  memberId: string,
  page: PageQuery,
): Promise<Page<HelpMessage>> {
  return pageByKey(
    messagesOf(reader, memberId),
    { table: 'helpMessages', column: 'createdAt' },
    page,
    toHelpMessage,
  );
}

export async function answerQuestion(
  scope: Scope,
  answerId: string,
  question: Question,
): Promise<HelpMessage> {
  const article = findArticle(question.lang, question.text);
  const text = answerText(question.lang, article, await readUsage(scope));
  return scope.write(async (writer) => {
    const { timeZone } = writer.business;
    const now = Date.now();
    const earlier = messagesOf(writer, question.memberId);
    const repeated = await earlier.where('id', '=', answerId).executeTakeFirst();
    if (repeated) return toHelpMessage(repeated);

    const today = await earlier
      .where('createdAt', '>=', startOfDay(localDate(now, timeZone), timeZone))
      .execute();
    if (today.filter(({ role }) => role === 'user').length >= HELP_QUESTIONS_A_DAY) {
      const most = HELP_QUESTIONS_A_DAY;
      throw new ApiError(
        429,
        problem(
          'help_limit',
          `You have asked today's ${most} questions. Ask again tomorrow, or open a ticket.`,
          { most },
        ),
      );
    }

    // Each message is later than the one before, so that the history reads in order.
    const askedAt = Math.max(now, ...today.map(({ createdAt }) => createdAt + 1));
    const answer = {
      ...question,
      id: answerId,
      role: 'assistant' as const,
      text,
      article: article ?? null,
      createdAt: askedAt + 1,
    };
    await writer.db
      .insertInto('helpMessages')
      .values([
        { ...question, id: randomUUID(), role: 'user', article: null, createdAt: askedAt },
        answer,
      ])
      .execute();
    return toHelpMessage(answer);
  });
}
