import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  instantAt,
  isoInstant,
  localDate,
  startOfDay,
  wallClock,
} from './time';

test.each([
  ['2024-04-07', 'Australia/Canberra', '2024-04-06T13:00:00.000Z'],
  ['2026-11-15', 'America/New_York', '2026-11-15T05:00:00.000Z'],
  // Midnight is skipped in Santiago and happens twice in Havana.
  ['2026-09-06', 'America/Santiago', '2026-09-06T04:00:00.000Z'],
  ['2026-11-01', 'America/Havana', '2026-11-01T04:00:00.000Z'],
])('%s in %s starts at %s', (date, zone, expected) => {
  expect(isoInstant(startOfDay(date, zone))).toBe(expected);
});

test('a skipped time moves forward and a repeated time gives the first', () => {
  const zone = 'America/New_York';
  expect(wallClock(instantAt('2027-03-14', 150, zone), zone).format('HH:mm')).toBe('03:30');
  expect(isoInstant(instantAt('2027-11-07', 90, zone))).toBe('2027-11-07T05:30:00.000Z');
});

test('a short month clips the day without moving it for good', () => {
  expect([1, 2, 3].map((months) => addMonths('2027-01-31', months))).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('every instant lies between the start of its day and the start of the next', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const instants = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2030, 0) });
  fc.assert(
    fc.property(zones, instants, (zone, instant) => {
      const date = localDate(instant, zone);
      expect(startOfDay(date, zone)).toBeLessThanOrEqual(instant);
      expect(startOfDay(addDays(date, 1), zone)).toBeGreaterThan(instant);
    }),
    { seed: 1, numRuns: 500 },
  );
});
