import { addDays, type CallTotals, type Dashboard, localDate } from '@receptionist/contract';
import type { Reader } from '../platform/scope';
import type { DayTotal } from './dayTotals';

function sum(totals: DayTotal[]): CallTotals {
  const outcomes = { message: 0, booked: 0, transferred: 0, answered: 0, missed: 0 };
  const result = { totalCalls: 0, minutes: 0, outcomes };
  for (const { outcome, calls, minutes } of totals) {
    result.totalCalls += calls;
    result.minutes += minutes;
    outcomes[outcome] += calls;
  }
  return result;
}

export async function readDashboard({ db, business }: Reader, length: number): Promise<Dashboard> {
  const today = localDate(Date.now(), business.timeZone);
  const first = addDays(today, 1 - length);
  const withCalls = db.selectFrom('callDays').where('calls', '>', 0);
  const totals = await withCalls
    .select(['date', 'outcome', 'calls', 'minutes'])
    .where('date', '>=', addDays(first, -length))
    .where('date', '<=', today)
    .execute();
  const current = totals.filter(({ date }) => date >= first);
  return {
    ...sum(current),
    days: Array.from({ length }, (_, index) => {
      const date = addDays(first, index);
      const { totalCalls, minutes } = sum(current.filter((total) => total.date === date));
      return { date, calls: totalCalls, minutes };
    }),
    previous: sum(totals.filter(({ date }) => date < first)),
    hasCalls: Boolean(totals[0] ?? (await withCalls.select('date').limit(1).executeTakeFirst())),
  };
}
