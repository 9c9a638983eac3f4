import {
  fieldProblemsOf,
  type findTransfer,
  isOpenAt,
  matchingRule,
  MOST_TRANSFER_RULES,
  type ParsedInputOf,
  problem,
  type TransferRule,
  transferRuleInput,
  type TypedTransferRule,
} from '@receptionist/contract';
import { conflict, invalidFields } from '../platform/errors';
import type { Reader, Writer } from '../platform/scope';
import { readIntervals } from './hours';

export function readRules({ db }: Reader): Promise<TransferRule[]> {
  return db.selectFrom('transferRules').selectAll().orderBy('priority').execute();
}

function columnsOf({ business }: Reader, typed: TypedTransferRule) {
  const { data: rule, error } = transferRuleInput(business).safeParse(typed);
  if (error) throw invalidFields(fieldProblemsOf(error));
  return { ...rule, keywords: JSON.stringify(rule.keywords) };
}

export async function addRule(
  writer: Writer,
  id: string,
  typed: TypedTransferRule,
): Promise<TransferRule> {
  const rules = await readRules(writer);
  const repeated = rules.find((rule) => rule.id === id);
  if (repeated) return repeated;
  const max = MOST_TRANSFER_RULES;
  if (rules.length >= max) {
    throw invalidFields({
      body: problem('too_many_rules', `A business can have at most ${max} rules.`, { max }),
    });
  }
  writer.publish({ type: 'settings', id });
  return writer.db
    .insertInto('transferRules')
    .values({ ...columnsOf(writer, typed), id, priority: (rules.at(-1)?.priority ?? 0) + 1 })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function changeRule(
  writer: Writer,
  id: string,
  changes: Partial<TypedTransferRule>,
): Promise<TransferRule> {
  const rule = await writer.db
    .selectFrom('transferRules')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  writer.publish({ type: 'settings', id });
  return writer.db
    .updateTable('transferRules')
    .set(columnsOf(writer, { ...rule, ...changes }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteRule(writer: Writer, id: string): Promise<void> {
  await writer.db
    .deleteFrom('transferRules')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
  writer.publish({ type: 'settings', id });
}

export async function reorderRules(writer: Writer, ids: string[]): Promise<TransferRule[]> {
  const rules = await readRules(writer);
  if (rules.length !== ids.length || rules.some(({ id }) => !ids.includes(id))) {
    throw conflict(problem('rules_changed', 'The rules have changed. Name each one once.'));
  }
  for (const rule of rules) {
    const priority = ids.indexOf(rule.id) + 1;
    if (priority === rule.priority) continue;
    await writer.db
      .updateTable('transferRules')
      .set({ priority })
      .where('id', '=', rule.id)
      .execute();
  }
  writer.publish({ type: 'settings', id: writer.business.id });
  return readRules(writer);
}

export async function transferDestination(
  reader: Reader,
  { text, urgent, at }: ParsedInputOf<typeof findTransfer>['body'],
): Promise<string | null> {
  const [rules, intervals] = await Promise.all([readRules(reader), readIntervals(reader)]);
  const isOpen = isOpenAt(intervals, at ?? Date.now(), reader.business.timeZone);
  return matchingRule(rules, { text, isUrgent: urgent ?? false, isOpen })?.destinationE164 ?? null;
}
