import { z } from 'zod';
import { endpoint } from '../common/endpoint';
import { asIssue, type Problem, problem } from '../common/problems';
import { wallClock } from '../common/time';

export const MINUTES_A_DAY = 1440;
export const MOST_INTERVALS_A_DAY = 2;

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const minuteOfDay = z.number().int().min(0).max(MINUTES_A_DAY);

export const hoursIntervalSchema = z.object({
  /** 0 is Sunday. */
  weekday: z.number().int().min(0).max(6),
  openMin: minuteOfDay,
  closeMin: minuteOfDay,
});
export type HoursInterval = z.infer<typeof hoursIntervalSchema>;

/** What is wrong with one day's intervals, if anything. */
export function dayProblem(day: readonly HoursInterval[]): Problem | undefined {
  if (day.length > MOST_INTERVALS_A_DAY) {
    return problem('hours_too_many', 'A day can have at most two intervals.');
  }
  if (day.some(({ openMin, closeMin }) => openMin >= closeMin)) {
    return problem(
      'hours_backwards',
      'Closing must come after opening. Split a night across two days: close at midnight, then open at midnight on the next day.',
    );
  }
  const [first, second] = day;
  if (first && second && first.openMin < second.closeMin && second.openMin < first.closeMin) {
    return problem('hours_overlap', 'The two intervals overlap.');
  }
  return undefined;
}

export function intervalsOn(intervals: readonly HoursInterval[], weekday: number): HoursInterval[] {
  return intervals.filter((interval) => interval.weekday === weekday);
}

/** Whether the business's clocks show a time inside an interval. Its closing minute is outside. */
export function isOpenAt(
  intervals: readonly HoursInterval[],
  instant: number | string,
  timeZone: string,
): boolean {
  const clock = wallClock(instant, timeZone);
  const minute = clock.hour() * 60 + clock.minute();
  return intervalsOn(intervals, clock.day()).some(
    ({ openMin, closeMin }) => openMin <= minute && minute < closeMin,
  );
}

/** A day's problem is reported on that day's first interval. */
function checkEachDay(intervals: HoursInterval[], context: z.RefinementCtx): void {
  DAY_NAMES.forEach((name, weekday) => {
    const cause = dayProblem(intervalsOn(intervals, weekday));
    if (!cause) return;
    const index = intervals.findIndex((interval) => interval.weekday === weekday);
    context.addIssue(asIssue({ ...cause, message: `${name}: ${cause.message}` }, [index]));
  });
}

const hoursSchema = z.object({
  intervals: z.array(hoursIntervalSchema),
  /** True once hours have been saved, even with every day closed. */
  isSet: z.boolean(),
});
export type Hours = z.infer<typeof hoursSchema>;

export const getHours = endpoint({
  method: 'GET',
  path: '/hours',
  access: 'member',
  summary: "The weekly hours, in minutes from midnight in the business's time zone",
  reply: hoursSchema,
  staleOn: ['settings'],
});

export const saveHours = endpoint({
  method: 'PUT',
  path: '/hours',
  access: 'admin',
  summary: 'Replace the weekly hours. A day with no interval is closed',
  body: z.object({ intervals: z.array(hoursIntervalSchema).max(100).superRefine(checkEachDay) }),
  reply: hoursSchema,
});
