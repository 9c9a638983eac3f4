import { addDays, localDate, startOfDay } from '@receptionist/contract';
import type { Writer } from '../platform/scope';
import { addToDays, type DayTotal } from './dayTotals';

async function firstStartFrom({ db }: Writer, instant: number): Promise<number | undefined> {
  const call = await db
    .selectFrom('calls')
    .select('startedAt')
    .where('startedAt', '>=', instant)
    .orderBy('startedAt')
    .limit(1)
    .executeTakeFirst();
  return call?.startedAt ?? undefined;
}

/** Dates every call, and totals every day, anew. Call it after saving a new time zone. */
export async function regroupDays(writer: Writer): Promise<void> {
  const { db, business } = writer;
  let start = await firstStartFrom(writer, 0);
  while (start !== undefined) {
    const date = localDate(start, business.timeZone);
    // Where clocks went back across midnight, a date returns after its end.
    const end = Math.max(startOfDay(addDays(date, 1), business.timeZone), start + 1);
    await db
      .updateTable('calls')
      .set({ localDate: date })
      .where('startedAt', '>=', start)
      .where('startedAt', '<', end)
      .where('localDate', '!=', date)
      .execute();
    start = await firstStartFrom(writer, end);
  }

  const totals = await db
    .selectFrom('calls')
    .select(({ fn }) => [
      'localDate as date',
      'outcome',
      fn.countAll().as('calls'),
      fn.sum('billedMinutes').as('minutes'),
    ])
    .where('listed', '=', true)
    .groupBy(['localDate', 'outcome'])
    .$castTo<DayTotal>()
    .execute();
  await db.deleteFrom('callDays').execute();
  await addToDays(writer, totals);
}
