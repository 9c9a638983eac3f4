import { type BillingDetails, inTimeZone, localDate, startBilling } from '@receptionist/contract';
import type { Writer } from '../platform/scope';
import { recount, updatePeriod } from '../usage/periods';
import {
  announceBilling,
  beginPeriod,
  openAccount,
  saveTerms,
  scheduleRenewal,
  stateOf,
} from './account';
import { catalogueOf } from './catalogue';
import { issueInvoice } from './issueInvoice';

const NO_DETAILS: BillingDetails = { name: '', address: '', taxNumber: '' };

/** Opens the trial and the first period, on the day the business was created. */
export async function startSubscription(writer: Writer): Promise<void> {
  const { createdAt: now, timeZone } = writer.business;
  const state = startBilling({ now, timeZone, catalogue: catalogueOf(writer.services) });
  const { period, ...terms } = state;
  const { id: periodId } = await beginPeriod(writer, state, period.startsAt);
  await writer.db
    .insertInto('subscriptions')
    .values({
      periodId,
      terms: JSON.stringify(terms),
      details: JSON.stringify(NO_DETAILS),
      firstTimeZone: timeZone,
    })
    .execute();
}

/** Fixes the trial's end in the transaction that saves `firstLiveAt`, sparing the next read the lock. */
export async function startTrialCountdown(writer: Writer): Promise<void> {
  await openAccount(writer);
}

/** Moves the open period's end and regroups the ledger's days. Call it after saving a new time zone. */
export async function followTimeZone(writer: Writer): Promise<void> {
  const account = await openAccount(writer);
  const { endsAt } = inTimeZone(stateOf(account), writer.business.timeZone).period;
  await updatePeriod(writer, account.period, { endsAt });
  await scheduleRenewal(writer, account.period);
  const periods = await writer.db.selectFrom('usagePeriods').selectAll().execute();
  for (const period of periods) await recount(writer, period);
  announceBilling(writer);
}

/**
 * Invoices the open period for a business that is being deleted. Call it while its admin is still a member.
 * Only the `invoices` table need then be kept: each invoice holds its own billing details.
 */
export async function issueFinalInvoice(writer: Writer): Promise<void> {
  const account = await openAccount(writer);
  const state = stateOf(account);
  await issueInvoice(writer, state, account.period.id, account.details);
  const canceledOn = localDate(Date.now(), writer.business.timeZone);
  await saveTerms(writer, account, { ...state, canceledOn, cancelsAtRenewal: false });
}
