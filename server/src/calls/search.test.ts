import { isoInstant, listCalls, listMessages, updateMessage } from '@receptionist/contract';
import { beforeAll, expect, test } from 'vitest';
import { testServer } from '../testing/testServer';
import { importCalls } from './import/importCalls';

const server = testServer();
let owner;
const names = new Map<string, string>();
const found = async (query, business = owner) =>
  (await business.call(listCalls, { query })).items.map(({ id }) => names.get(id)).sort();

beforeAll(async () => {
  owner = await server.openBusiness();
  const reports = {
    jose: {
      callerName: 'José Müller',
      summary: 'Boiler AND tap, 50% off.',
      message: 'Flat 12, Hauptstraße',
    },
    london: {
      caller: '+442079460958',
      outcome: 'booked',
      transcript: [{ speaker: 'caller', text: "O'Brien's boiler, near Дом 東京", offsetSec: 0 }],
    },
    hidden: { caller: 'anonymous', callbackNumber: '+12127770144', message: 'Invoice 415 777' },
  };
  for (const [name, report] of Object.entries(reports)) names.set(await owner.report(report), name);
  await (await server.openBusiness()).report(reports.jose);
});

test.each([
  ['jose', ['jose']],
  ['MULLER jos', ['jose']],
  ['hauptstrasse', ['jose']],
  ['boil', ['jose', 'london']],
  ['oiler', []],
  ['jose brien', []],
  ["o'brien", ['london']],
  ['дом 東京', ['london']],
  ['0132', ['jose']],
  ['(415) 555', ['jose']],
  ['+1 (415) 555-0132', ['jose']],
  ['55501', ['jose']],
  ['jose 0132', ['jose']],
  ['flat 12 555 0132', ['jose']],
  ['020 7946', ['london']],
  ['+44 (0)20 7946 0958', ['london']],
  ['0044 20 7946', ['london']],
  ['777-0144', ['hidden']],
  ['415 777', ['hidden']],
  ['"boiler', ['jose', 'london']],
  ['boiler AND tap', ['jose']],
  ['boiler OR invoice', []],
  ['50%', ['jose']],
  ["tap* -(off): & !'\\", ['jose']],
  ['%*"', ['hidden', 'jose', 'london']],
  ['x'.repeat(200), []],
  ['9 '.repeat(100), []],
])('%s', async (q, expected) => {
  expect(await found({ q })).toEqual(expected);
});

test('a search combines with the filters of calls and of messages', async () => {
  expect(await found({ q: 'boiler', outcome: 'booked' })).toEqual(['london']);
  expect(await found({ q: 'boiler', to: '2020-01-01' })).toEqual([]);
  const { items, unreadCount } = await owner.call(listMessages, { query: { q: 'jose' } });
  expect([items.length, unreadCount]).toEqual([1, 2]);
  await owner.call(updateMessage, { params: { id: items[0].id }, body: { isFlagged: true } });
  const flagged = async (q) =>
    (await owner.call(listMessages, { query: { q, filter: 'flagged' } })).items;
  expect(await flagged('0132')).toMatchObject([{ id: items[0].id }]);
  expect(await flagged('invoice')).toEqual([]);
});

test('a correction replaces its own words and keeps the others', async () => {
  const business = await server.openBusiness();
  const transcript = [{ speaker: 'agent', text: 'Welcome' }];
  names.set(
    await business.report({ externalId: 'one', summary: 'Drain', transcript }),
    'corrected',
  );
  await business.report({ externalId: 'one', summary: 'Shower' });
  expect(await found({ q: 'drain' }, business)).toEqual([]);
  expect(await found({ q: 'shower welcome' }, business)).toEqual(['corrected']);
});

test('a word in very many calls pages through exactly those, newest first', async () => {
  const business = await server.openBusiness();
  const reports = Array.from({ length: 900 }, (_, index) => ({
    externalId: index,
    startedAt: isoInstant(Date.UTC(2025, 0, 1, 0, (index * 7) % 900)),
    durationSec: 10,
    message: index % 3 ? 'Common' : 'Other',
  }));
  const file = [Buffer.from(reports.map((report) => JSON.stringify(report)).join('\n'))];
  await importCalls(await server.scopeOf(business.business.id), file as any, {
    onBadLine() {},
    onProgress() {},
  });
  const expected = reports
    .filter(({ message }) => message === 'Common')
    .map(({ startedAt }) => startedAt)
    .sort()
    .reverse();
  for (const endpoint of [listCalls, listMessages]) {
    const starts: string[] = [];
    let cursor;
    do {
      const page: any = await business.call(endpoint, { query: { q: 'comm', limit: 100, cursor } });
      starts.push(...page.items.map((item) => item.startedAt ?? item.createdAt));
      cursor = page.nextCursor;
    } while (cursor);
    expect(starts).toEqual(expected);
  }
});
