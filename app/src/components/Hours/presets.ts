import { type HoursInterval, MINUTES_A_DAY } from '@receptionist/contract';

/** Monday first. 0 is Sunday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];
const WORKING_DAYS = WEEK.slice(0, 5);

const openOn = (weekdays: number[], openMin: number, closeMin: number): HoursInterval[] =>
  weekdays.map((weekday) => ({ weekday, openMin, closeMin }));

export const usualDay = (weekday: number) => openOn([weekday], 9 * 60, 17 * 60);

export const presets = {
  nineToFive: () => WORKING_DAYS.flatMap(usualDay),
  eightToSix: () => openOn(WORKING_DAYS, 8 * 60, 18 * 60),
  always: () => openOn(WEEK, 0, MINUTES_A_DAY),
  /** Keeps the working days as they are, unless none is open. */
  closedWeekends(week: HoursInterval[]): HoursInterval[] {
    const kept = week.filter(({ weekday }) => WORKING_DAYS.includes(weekday));
    return kept.length > 0 ? kept : WORKING_DAYS.flatMap(usualDay);
  },
};

/** Adds two hours after a break or, on a day that runs too late for that, cuts a break out of it. */
export function withSecondInterval(first: HoursInterval): HoursInterval[] {
  const openMin = first.closeMin + 60;
  if (openMin + 120 <= MINUTES_A_DAY)
    return [first, { ...first, openMin, closeMin: openMin + 120 }];
  const middle = Math.round((first.openMin + first.closeMin) / 60) * 30;
  return [
    { ...first, closeMin: middle - 30 },
    { ...first, openMin: middle + 30 },
  ];
}
