import {
  addDays,
  forecastOf,
  type getLedger,
  isoInstant,
  type LedgerCall,
  type listLedgerCalls,
  type listUsagePeriods,
  type Page,
  type PageQuery,
  type ParsedInputOf,
  type ReplyOf,
  startOfDay,
  sumOf,
  type Usage,
  type UsagePeriod,
} from '@receptionist/contract';
import { openAccount, stateOf } from '../billing/account';
import { pageByKey } from '../platform/database/paging';
import type { PeriodRow } from '../platform/database/tables/billing';
import type { Scope } from '../platform/scope';
import { callsBetween, freeMinutes } from './periods';

function toUsagePeriod({
  id,
  usedMinutes,
  includedMinutes,
  periodStart,
  periodEnd,
}: PeriodRow): UsagePeriod {
  return { periodId: id, usedMinutes, includedMinutes, periodStart, periodEnd };
}

async function findPeriod(scope: Scope, id: string): Promise<PeriodRow> {
  const { period } = await openAccount(scope);
  if (period.id === id) return period;
  return scope.db
    .selectFrom('usagePeriods')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function readUsage(scope: Scope): Promise<Usage> {
  const account = await openAccount(scope);
  const moment = { now: Date.now(), timeZone: scope.business.timeZone };
  return { ...toUsagePeriod(account.period), forecast: forecastOf(stateOf(account), moment) };
}

export async function readPeriods(
  scope: Scope,
  page: PageQuery,
): Promise<ReplyOf<typeof listUsagePeriods>> {
  await openAccount(scope);
  const periods = scope.db.selectFrom('usagePeriods').selectAll();
  return pageByKey(periods, { table: 'usagePeriods', column: 'startsAt' }, page, (period) => ({
    id: period.id,
    ...toUsagePeriod(period),
  }));
}

export async function readLedger(scope: Scope, id: string): Promise<ReplyOf<typeof getLedger>> {
  const period = await findPeriod(scope, id);
  const days = await scope.db
    .selectFrom('usageDays')
    .select(['date', 'calls', 'minutes', 'notBilledMinutes'])
    .where('periodId', '=', id)
    .where('calls', '>', 0)
    .orderBy('date', 'desc')
    .execute();
  // Taken from the days, so that they add up even if a call came in between the two queries.
  return {
    ...toUsagePeriod(period),
    usedMinutes: sumOf(days, ({ minutes }) => minutes),
    notBilledMinutes: sumOf(days, ({ notBilledMinutes }) => notBilledMinutes),
    days,
  };
}

export async function readLedgerCalls(
  scope: Scope,
  id: string,
  { date, ...page }: ParsedInputOf<typeof listLedgerCalls>['query'],
): Promise<Page<LedgerCall>> {
  const period = await findPeriod(scope, id);
  const { startsAt, endsAt, periodStart, periodEnd } = period;
  const { timeZone } = scope.business;
  // A change of zone can bring a period's calls up to two days outside its dates.
  if (date && (date < addDays(periodStart, -2) || date > addDays(periodEnd, 2)))
    return { items: [], nextCursor: null };
  const from = date ? Math.max(startsAt, startOfDay(date, timeZone)) : startsAt;
  const until = date ? Math.min(endsAt, startOfDay(addDays(date, 1), timeZone)) : endsAt;
  const calls = callsBetween(scope, from, until)
    .select([
      'id',
      'callerE164',
      'callerName',
      'startedAt',
      'durationSec',
      'billedMinutes',
      'notBilledMinutes',
    ])
    .$narrowType<{ startedAt: number; durationSec: number }>();
  return pageByKey(calls, { table: 'calls', column: 'startedAt' }, page, (call) => ({
    ...call,
    startedAt: isoInstant(call.startedAt),
    notBilledMinutes: freeMinutes(scope, period, call),
  }));
}
