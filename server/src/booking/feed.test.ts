import { deleteBusiness, getCalendar, replaceFeedAddress } from '@receptionist/contract';
import ICAL from 'ical.js';
import { beforeEach, expect, test } from 'vitest';
import { testServer } from '../testing/testServer';
import { makeBookable } from './testing/bookable';

const server = testServer();
const open = async (details?) => makeBookable(await server.openBusiness(details));
const textOf = async (url) => (await fetch(url)).text();
const calendarAt = async (url) => new ICAL.Component(ICAL.parse(await textOf(url)));
const eventsAt = async (url) =>
  (await calendarAt(url)).getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));

beforeEach(() => server.travelTo('2027-06-01T12:00:00Z'));

test('a booking keeps its UID, its SEQUENCE rises only on a move, and cancelling removes it', async () => {
  const shop = await open();
  await shop.book('a', '2027-06-02T13:00:00Z');
  const before = await textOf(shop.feedUrl);
  await shop.book('a', '2027-06-02T13:00:00Z');
  await server.travelTo('2027-06-01T12:05:00Z');
  expect(await textOf(shop.feedUrl)).toBe(before);

  const [first] = await eventsAt(shop.feedUrl);
  await shop.book('a', '2027-06-02T14:00:00Z');
  const [moved] = await eventsAt(shop.feedUrl);
  expect([moved.uid, first.sequence, moved.sequence]).toEqual([first.uid, 0, 1]);
  expect(moved.startDate.toJSDate().toISOString()).toBe('2027-06-02T14:00:00.000Z');
  await shop.cancel('a');
  expect(await eventsAt(shop.feedUrl)).toEqual([]);
});

test('names and notes round-trip, in lines of at most 75 octets', async () => {
  const shop = await open({ name: 'Pipes\nBEGIN:VEVENT' });
  const note = `${'ü'.repeat(120)}\nEND:VEVENT, back\\slash; 🔧${'x'.repeat(52)}`;
  await shop.book('a', '2027-06-02T13:00:00Z', {
    callerName: 'Müller, José; Jr',
    caller: 'anonymous',
    note,
  });
  expect(
    (await eventsAt(shop.feedUrl)).map(({ summary, description }) => [summary, description]),
  ).toEqual([['Müller, José; Jr', note]]);
  const lines = (await textOf(shop.feedUrl)).split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

test('an empty feed is a valid calendar', async () => {
  const { feedUrl } = await open();
  expect((await fetch(feedUrl)).headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect((await calendarAt(feedUrl)).getAllSubcomponents().map(({ name }) => name)).toEqual([
    'vtimezone',
  ]);
});

test('the address is hidden from staff, can be replaced, and ends with the account', async () => {
  const shop = await open();
  expect(await (await server.addStaff(shop.business.id)).call(getCalendar)).toMatchObject({
    provider: 'hosted',
    feedUrl: null,
    feedToken: null,
  });
  const { feedUrl } = await shop.call(replaceFeedAddress);
  expect([(await fetch(shop.feedUrl)).status, (await fetch(feedUrl)).status]).toEqual([404, 200]);
  await shop.call(deleteBusiness, { body: { name: shop.business.name } });
  expect((await fetch(feedUrl)).status).toBe(404);
});
