import { localDate, type Outcome } from '@receptionist/contract';
import type { Writer } from '../platform/scope';
import type { CallChange } from './callChanges';
import { isListed } from './mergeReport';

export interface DayTotal {
  date: string;
  outcome: Outcome;
  calls: number;
  minutes: number;
}

const ROWS_PER_STATEMENT = 1000;

export async function addToDays({ db }: Writer, totals: DayTotal[]): Promise<void> {
  for (let start = 0; start < totals.length; start += ROWS_PER_STATEMENT) {
    await db
      .insertInto('callDays')
      .values(totals.slice(start, start + ROWS_PER_STATEMENT))
      .onConflict((clash) =>
        clash.columns(['businessId', 'date', 'outcome']).doUpdateSet((row) => ({
          calls: row('callDays.calls', '+', row.ref('excluded.calls')),
          minutes: row('callDays.minutes', '+', row.ref('excluded.minutes')),
        })),
      )
      .execute();
  }
}

/** What the changes add to each day, after taking back what their calls added before. */
export function dayDifferences(changes: CallChange[], timeZone: string): DayTotal[] {
  const totals = new Map<string, DayTotal>();
  for (const { before, after } of changes) {
    for (const [call, sign] of [
      [before, -1],
      [after, 1],
    ] as const) {
      if (!isListed(call)) continue;
      const { outcome } = call;
      const date = localDate(call.startedAt, timeZone);
      const total = totals.get(date + outcome) ?? { date, outcome, calls: 0, minutes: 0 };
      total.calls += sign;
      total.minutes += sign * call.billedMinutes;
      totals.set(date + outcome, total);
    }
  }
  return [...totals.values()].filter(({ calls, minutes }) => calls !== 0 || minutes !== 0);
}
