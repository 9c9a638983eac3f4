import { z } from 'zod';
import { endpoint } from '../common/endpoint';
import { languageSchema, pageOf, pageQuery, text } from '../common/fields';

export const HELP_QUESTION_LENGTH = 1000;
export const HELP_QUESTIONS_A_DAY = 30;

const helpMessageSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  lang: languageSchema,
  /** The article that an answer came from. Null on a question, and when there was no good answer. */
  article: z.string().nullable(),
  createdAt: z.string(),
});
export type HelpMessage = z.infer<typeof helpMessageSchema>;

export const askHelp = endpoint({
  method: 'POST',
  path: '/help',
  access: 'member',
  summary: `Ask the help assistant. After ${HELP_QUESTIONS_A_DAY} questions in the business's day: 429`,
  creates: true,
  body: z.object({ text: text(1, HELP_QUESTION_LENGTH), lang: languageSchema }),
  reply: helpMessageSchema,
});

export const listHelpMessages = endpoint({
  method: 'GET',
  path: '/help',
  access: 'member',
  summary: "The member's own questions and their answers, newest first",
  query: pageQuery,
  reply: pageOf(helpMessageSchema),
});
