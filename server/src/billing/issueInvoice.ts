import { randomUUID } from 'node:crypto';
import {
  addDays,
  type BillingDetails,
  type BillingState,
  DAY_MS,
  DAYS_TO_PAY,
  estimateOf,
  formatMoney,
  localDate,
} from '@receptionist/contract';
import { notifyMembers } from '../notifications/notify';
import type { Job } from '../platform/jobs';
import { findScope, type Writer } from '../platform/scope';
import { catalogueOf } from './catalogue';
import { formatDate } from './format';
import { noticeText } from './noticeTexts';

/** Past due is worked out on every read. This only makes open apps look again when it may begin. */
export const dueDateJob: Job = {
  kind: 'invoiceDue',
  async run(platform, { businessId }) {
    const scope = businessId && (await findScope(platform, businessId));
    if (!scope) return;
    await scope.write(async (writer) => writer.publish({ type: 'billing', id: businessId }));
  },
};

/** A sequence would leave a gap at every rollback. Here the loser of a race waits, then takes the next. */
async function takeNumber({ db }: Writer, issuedOn: string, totalCents: number): Promise<number> {
  for (;;) {
    const { last } = await db
      .selectFrom('invoiceNumbers')
      .select(({ fn }) => fn.max<number | null>('number').as('last'))
      .executeTakeFirstOrThrow();
    const taken = await db
      .insertInto('invoiceNumbers')
      .values({ number: (last ?? 0) + 1, issuedOn, totalCents })
      .onConflict((clash) => clash.doNothing())
      .returning('number')
      .executeTakeFirst();
    if (taken) return taken.number;
  }
}

async function adminEmail({ db }: Writer): Promise<string | null> {
  const admin = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('email')
    .where('role', '=', 'admin')
    .orderBy('members.createdAt')
    .executeTakeFirst();
  return admin?.email ?? null;
}

/** Turns the period's estimate into its invoice, unless that comes to zero. */
export async function issueInvoice(
  writer: Writer,
  state: BillingState,
  periodId: string,
  details: BillingDetails,
): Promise<void> {
  const { lines, totalCents } = estimateOf(state);
  if (totalCents === 0) return;
  const { business, services } = writer;
  const id = randomUUID();
  const issuedAt = Date.now();
  const dueAt = issuedAt + DAYS_TO_PAY * DAY_MS;
  const issuedOn = localDate(issuedAt, business.timeZone);
  const dueOn = addDays(issuedOn, DAYS_TO_PAY);
  const number = await takeNumber(writer, issuedOn, totalCents);
  await writer.db
    .insertInto('invoices')
    .values({
      id,
      number,
      periodId,
      periodStart: state.period.periodStart,
      periodEnd: state.period.periodEnd,
      lines: JSON.stringify(lines),
      totalCents,
      issuedOn,
      dueOn,
      dueAt,
      billedTo: JSON.stringify({ ...details, name: details.name || business.name }),
      email: await adminEmail(writer),
      operator: JSON.stringify(catalogueOf(services).operator),
    })
    .execute();
  await writer.enqueue(dueDateJob, {}, { runAt: dueAt });
  await notifyMembers(writer, {
    type: 'billing',
    id,
    audience: 'admins',
    text: (language) => ({
      title: noticeText(language, 'invoiceIssued', { number }),
      body: noticeText(language, 'invoiceDue', {
        total: formatMoney(totalCents, language),
        date: formatDate(language, dueOn),
      }),
    }),
  });
}
