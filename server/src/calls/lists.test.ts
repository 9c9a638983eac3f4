import { getDashboard, listCalls } from '@receptionist/contract';
import { expect, test } from 'vitest';
import { testServer } from '../testing/testServer';
import { regroupDays } from './regroupDays';

const server = testServer();

test('45 calls of one second each come once, with a new call after the first page', async () => {
  const owner = await server.openBusiness();
  const startedAt = '2025-04-01T09:30:00Z';
  const ids = await Promise.all(Array.from({ length: 45 }, () => owner.report({ startedAt })));
  const pages = [await owner.call(listCalls, { query: { limit: 20 } })];
  await owner.report();
  for (let cursor; (cursor = pages.at(-1)!.nextCursor);) {
    pages.push(await owner.call(listCalls, { query: { limit: 20, cursor, to: '2025-04-01' } }));
  }
  expect(pages.map(({ items }) => items.length)).toEqual([20, 20, 5]);
  expect(pages.flatMap(({ items }) => items.map(({ id }) => id)).sort()).toEqual(ids.sort());
});

test('a bad cursor, limit, date or outcome is named', async () => {
  const owner = await server.openBusiness();
  for (const query of [
    { cursor: 'nonsense' },
    { limit: 101 },
    { from: '2025-02-30' },
    { outcome: 'x' },
  ]) {
    const { status, data } = await owner.send(listCalls, { query });
    expect([status, Object.keys(data.error.fields)]).toEqual([422, Object.keys(query)]);
  }
});

test('a filter that is left blank is no filter', async () => {
  const owner = await server.openBusiness();
  await owner.report({ message: 'Hello' });
  for (const path of ['/calls?outcome=&from=&to=&q=&limit=&cursor=', '/messages?filter=&q=']) {
    expect((await owner.http.get(path)).data.items).toHaveLength(1);
  }
});

test('filters combine, and take the first and last dates that can be written', async () => {
  const owner = await server.openBusiness();
  const id = await owner.report({ outcome: 'booked' });
  await owner.report({ outcome: 'missed' });
  await owner.report({ outcome: 'booked', caller: '+12125550100' });
  const query = {
    outcome: 'booked',
    caller: '+14155550132',
    from: '0000-01-01',
    to: '9999-12-31',
  } as const;
  expect((await owner.call(listCalls, { query })).items).toMatchObject([{ id }]);
  expect((await owner.call(listCalls, { query: { to: '0026-01-01' } })).items).toEqual([]);
});

test("Canberra's 25-hour day starts at 13:00 UTC in the filter and the dashboard", async () => {
  await server.travelTo('2024-04-08T02:00:00Z');
  const owner = await server.openBusiness({ timeZone: 'Australia/Canberra' });
  const starts = [
    '2024-04-06T12:59:59Z',
    '2024-04-06T13:00:00Z',
    '2024-04-07T13:59:59Z',
    '2024-04-07T14:00:00Z',
  ];
  const ids = await Promise.all(starts.map((startedAt) => owner.report({ startedAt })));
  const { items } = await owner.call(listCalls, {
    query: { from: '2024-04-07', to: '2024-04-07' },
  });
  expect(items.map(({ id }) => id)).toEqual([ids[2], ids[1]]);
  expect((await owner.call(getDashboard)).days.slice(-3)).toEqual([
    { date: '2024-04-06', calls: 1, minutes: 1 },
    { date: '2024-04-07', calls: 2, minutes: 2 },
    { date: '2024-04-08', calls: 1, minutes: 1 },
  ]);
});

test('the dashboard has empty days, the days before, and knows of older calls', async () => {
  await server.travelTo('2027-04-20T16:00:00Z');
  const owner = await server.openBusiness();
  expect(await owner.call(getDashboard)).toMatchObject({ totalCalls: 0, hasCalls: false });
  await owner.report({ startedAt: '2026-01-01T16:00:00Z' });
  expect(await owner.call(getDashboard)).toMatchObject({ totalCalls: 0, hasCalls: true });
  for (const day of ['06', '07', '13', '14', '20']) {
    await owner.report({
      startedAt: `2027-04-${day}T15:00:00Z`,
      durationSec: 61,
      outcome: 'booked',
    });
  }
  const week = await owner.call(getDashboard);
  expect(week).toMatchObject({
    totalCalls: 2,
    minutes: 4,
    outcomes: { message: 0, booked: 2, transferred: 0, answered: 0, missed: 0 },
    previous: { totalCalls: 2, minutes: 4 },
  });
  expect(week.days.map(({ calls }) => calls)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  const month = await owner.call(getDashboard, { query: { days: 30 } });
  expect([month.totalCalls, month.days.length, month.days[0].date]).toEqual([5, 30, '2027-03-22']);
});

test('a new time zone regroups the days, and a later correction still adds up', async () => {
  await server.travelTo('2027-04-20T12:00:00Z');
  const [owner, other] = [await server.openBusiness(), await server.openBusiness()];
  for (const business of [owner, other]) {
    await business.report({ externalId: 'late', startedAt: '2027-04-18T16:00:00Z' });
    await business.report({ startedAt: '2027-04-18T14:00:00Z' });
  }
  await (
    await server.scopeOf(owner.business.id)
  ).write(async (writer) => {
    await writer.updateBusiness({ timeZone: 'Asia/Tokyo' });
    await regroupDays(writer);
  });
  const minutes = async (business) =>
    (await business.call(getDashboard)).days.slice(-3).map((day) => day.minutes);
  expect(await minutes(owner)).toEqual([1, 1, 0]);
  expect(await minutes(other)).toEqual([2, 0, 0]);
  await owner.report({ externalId: 'late', startedAt: null, durationSec: 180 });
  expect(await minutes(owner)).toEqual([1, 3, 0]);
});
