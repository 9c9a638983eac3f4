import type { Writer } from '../platform/scope';
import { daysWithCalls } from '../usage/periods';
import { addToDays, type DayTotal } from './dayTotals';

/** Totals every day anew. Call it after saving a new time zone. */
export async function regroupDays(writer: Writer): Promise<void> {
  await writer.db.deleteFrom('callDays').execute();
  for await (const { date, calls } of daysWithCalls(writer, 0, Number.MAX_SAFE_INTEGER)) {
    const totals = await calls
      .select(({ fn }) => [
        'outcome',
        fn.countAll().as('calls'),
        fn.sum('billedMinutes').as('minutes'),
      ])
      .groupBy('outcome')
      .$castTo<Omit<DayTotal, 'date'>>()
      .execute();
    await addToDays(
      writer,
      totals.map((total) => ({ ...total, date })),
    );
  }
}
