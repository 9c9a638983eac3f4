import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE = 'YYYY-MM-DD';
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

type ClockDigits = [number, number, number, number, number, number];

/**
 * What the zone's clocks show at an instant, as a UTC value to read and format.
 * dayjs's own conversion is invalid on Hermes and an hour out around the device's clock change.
 */
export function wallClock(instant: number | string, timeZone: string): Dayjs {
  const digits = formatterFor(timeZone).format(new Date(instant)).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute, second] = digits.map(Number) as ClockDigits;
  // Some engines call midnight 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute, second));
}

export function localDate(instant: number | string, timeZone: string): string {
  return wallClock(instant, timeZone).format(DATE);
}

/** A `YYYY-MM-DD` date as a value to read and format. */
export function plainDate(date: string): Dayjs {
  return dayjs.utc(date);
}

/**
 * The instant at which the zone's clocks show `minute` minutes past midnight on `date`.
 * A time that happens twice gives the first; one that is skipped moves forward by the gap.
 */
export function instantAt(date: string, minute: number, timeZone: string): number {
  const wall = plainDate(date).valueOf() + minute * MINUTE_MS;
  const offsetAt = (instant: number) => wallClock(instant, timeZone).valueOf() - instant;
  const byEarlierOffset = wall - offsetAt(wall - DAY_MS);
  const byLaterOffset = wall - offsetAt(wall + DAY_MS);
  const fits = (instant: number) => instant + offsetAt(instant) === wall;
  return !fits(byEarlierOffset) && fits(byLaterOffset) ? byLaterOffset : byEarlierOffset;
}

export function startOfDay(date: string, timeZone: string): number {
  return instantAt(date, 0, timeZone);
}

export function addDays(date: string, days: number): string {
  return plainDate(date).add(days, 'day').format(DATE);
}

/** A short month clips the day, so count from the original date, never from a clipped one. */
export function addMonths(date: string, months: number): string {
  return plainDate(date).add(months, 'month').format(DATE);
}

export function daysBetween(from: string, to: string): number {
  return plainDate(to).diff(plainDate(from), 'day');
}

export function isoInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
