import {
  type BillingDetails,
  type BillingState,
  includedMinutes,
  localDate,
  renew,
  type Terms,
  trialEndAfter,
} from '@receptionist/contract';
import type { PeriodRow } from '../platform/database/tables/billing';
import type { Job } from '../platform/jobs';
import { findScope, type Reader, type Scope, type Writer } from '../platform/scope';
import { percentReached } from '../usage/alerts';
import { createPeriod, recount, updatePeriod } from '../usage/periods';
import { catalogueOf } from './catalogue';
import { issueInvoice } from './issueInvoice';

/** A business's subscription and its open period, as stored. */
export interface Account {
  terms: Terms;
  details: BillingDetails;
  firstTimeZone: string;
  wentLive: boolean;
  period: PeriodRow;
}

export function stateOf({ terms, period }: Account): BillingState {
  return { ...terms, period };
}

async function loadAccount({ db }: Reader): Promise<Account> {
  const { terms, details, firstTimeZone, wentLive, ...period } = await db
    .selectFrom('subscriptions')
    .innerJoin('usagePeriods', 'usagePeriods.id', 'subscriptions.periodId')
    .select(['terms', 'details', 'firstTimeZone', 'wentLive'])
    .selectAll('usagePeriods')
    .executeTakeFirstOrThrow();
  return { terms, details, firstTimeZone, wentLive, period };
}

/** Closes a period on time even if nobody is looking. Finding it closed already is fine. */
export const renewalJob: Job = {
  kind: 'renewal',
  async run(platform, { businessId }) {
    const scope = businessId && (await findScope(platform, businessId));
    if (scope) await openAccount(scope);
  },
};

export function scheduleRenewal(writer: Writer, { id, endsAt }: PeriodRow): Promise<void> {
  return writer.enqueue(renewalJob, {}, { runAt: endsAt, id: `renewal-${id}-${endsAt}` });
}

export function announceBilling(writer: Writer): void {
  writer.publish({ type: 'billing', id: writer.business.id });
}

/** Stores the state's terms, as those of the account's period. */
export async function saveTerms(
  writer: Writer,
  account: Account,
  { period: _period, ...terms }: BillingState,
): Promise<Account> {
  const { period } = account;
  await writer.db
    .updateTable('subscriptions')
    .set({ periodId: period.id, terms: JSON.stringify(terms) })
    .execute();
  const included = includedMinutes(terms);
  if (included !== period.includedMinutes) {
    // A larger allowance has its own 75% and 100%.
    const alertedPercent = Math.min(
      period.alertedPercent,
      percentReached(period.usedMinutes, included),
    );
    await updatePeriod(writer, period, { includedMinutes: included, alertedPercent });
  }
  announceBilling(writer);
  return { ...account, terms };
}

/** Stores the state's period, with any calls that were reported ahead of it. */
export async function beginPeriod(
  writer: Writer,
  state: BillingState,
  chargesFrom: number | null,
): Promise<PeriodRow> {
  const period = await createPeriod(writer, state.period, {
    includedMinutes: includedMinutes(state),
    chargesFrom,
  });
  await recount(writer, period);
  await scheduleRenewal(writer, period);
  return period;
}

/** Fixes the trial's end, once, so that a later change of zone does not move it. */
async function noteGoingLive(writer: Writer, account: Account): Promise<Account> {
  const { firstLiveAt, timeZone } = writer.business;
  if (account.wentLive || firstLiveAt === null) return account;
  await writer.db.updateTable('subscriptions').set({ wentLive: true }).execute();
  // A call dated after that moment was free when it was reported, and no longer is.
  await recount(writer, account.period);
  const state = stateOf(account);
  const trialEndsOn = state.trial ? trialEndAfter(state, localDate(firstLiveAt, timeZone)) : null;
  return saveTerms(writer, { ...account, wentLive: true }, { ...state, trialEndsOn });
}

async function catchUp(writer: Writer): Promise<Account> {
  let account = await noteGoingLive(writer, await loadAccount(writer));
  const moment = { timeZone: writer.business.timeZone, catalogue: catalogueOf(writer.services) };
  while (account.period.endsAt <= Date.now()) {
    await issueInvoice(writer, stateOf(account), account.period.id, account.details);
    const next = renew(stateOf(account), moment);
    const period = await beginPeriod(writer, next, next.canceledOn ? null : next.period.startsAt);
    account = await saveTerms(writer, { ...account, period }, next);
  }
  return account;
}

/** The account in the period that holds the present. A read takes the lock only if there is catching up to do. */
export async function openAccount(scope: Scope | Writer): Promise<Account> {
  if (!('write' in scope)) return catchUp(scope);
  const account = await loadAccount(scope);
  const knowsOfGoLive = account.wentLive || scope.business.firstLiveAt === null;
  return knowsOfGoLive && account.period.endsAt > Date.now() ? account : scope.write(catchUp);
}
