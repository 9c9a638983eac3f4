import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, instantAt } from '../common/time';
import { type HoursInterval, isOpenAt, saveHours } from './hours';

const SEEDED = { seed: 5, numRuns: 300 };
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const ALWAYS = WEEKDAYS.map((weekday) => ({ weekday, openMin: 0, closeMin: 1440 }));

// Whole hours make intervals that touch or coincide common.
const minute = fc.oneof(
  fc.nat(24).map((hour) => hour * 60),
  fc.nat(1440),
);
const interval = fc
  .tuple(fc.nat(6), minute, minute, fc.nat(9))
  .map(([weekday, a, b, flip]) =>
    flip === 0
      ? { weekday, openMin: a, closeMin: b }
      : { weekday, openMin: Math.min(a, b), closeMin: Math.max(a, b) },
  );
const week = fc.array(interval, { maxLength: 8 });
const zone = fc.constantFrom('America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'UTC');

const minutesOf = ({ weekday, openMin, closeMin }: HoursInterval) =>
  Array.from({ length: closeMin - openMin }, (_, index) => weekday * 1440 + openMin + index);

test('24/7 is open at 23:59:30', () => {
  expect(isOpenAt(ALWAYS, '2027-04-05T23:59:30-04:00', 'America/New_York')).toBe(true);
});

test('a week is accepted exactly when no interval is empty, no minute doubled and no day has three', () => {
  fc.assert(
    fc.property(week, (intervals) => {
      const minutes = intervals.flatMap(minutesOf);
      const isSound =
        intervals.every((one) => minutesOf(one).length > 0) &&
        new Set(minutes).size === minutes.length &&
        WEEKDAYS.every((day) => intervals.filter(({ weekday }) => weekday === day).length < 3);
      expect(saveHours.body.safeParse({ intervals }).success).toBe(isSound);
    }),
    SEEDED,
  );
});

test("a business is open in exactly its intervals' minutes, in any zone", () => {
  fc.assert(
    fc.property(week, zone, fc.nat(6), minute, fc.nat(59_999), (intervals, where, day, at, ms) => {
      // 6 June 2027 is a Sunday, in a week without a clock change.
      const instant = instantAt(addDays('2027-06-06', day), at % 1440, where) + ms;
      const isListed = intervals.flatMap(minutesOf).includes(day * 1440 + (at % 1440));
      expect(isOpenAt(intervals, instant, where)).toBe(isListed);
    }),
    SEEDED,
  );
});

test('hours follow the clocks across a change', () => {
  const sunday = [{ weekday: 0, openMin: 540, closeMin: 600 }];
  const openAt = (instant: string) => isOpenAt(sunday, instant, 'America/New_York');
  expect(['2027-03-07T14:30:00Z', '2027-03-14T13:30:00Z'].map(openAt)).toEqual([true, true]);
  expect(openAt('2027-03-14T14:30:00Z')).toBe(false);
});
