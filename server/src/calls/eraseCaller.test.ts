import { readdirSync, readFileSync } from 'node:fs';
import {
  eraseCaller,
  getCall,
  getDashboard,
  getTranscript,
  getUsage,
  listCalls,
  listMessages,
} from '@receptionist/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testServer } from '../testing/testServer';

const server = testServer();
const audio = readFileSync(new URL('recordings/fixtures/tone.mp3', import.meta.url));

function reportWith(word: string) {
  const transcript = [{ speaker: 'caller', text: word }];
  return {
    externalId: 'one',
    durationSec: 61,
    callerName: word,
    summary: word,
    message: word,
    transcript,
  };
}

/** Looks at what the index stores, since a search would not show terms that are only hidden. */
async function indexHolds(word: string) {
  const { db, services } = server.platform;
  const stored =
    services.engine.name === 'sqlite'
      ? sql`select block as terms from callWords_data`
      : sql`select terms from "callWords"`;
  return (await stored.execute(db)).rows.some((row: any) => row.terms.includes(word));
}

test("erasing leaves the minutes and nothing of the caller, even after the agent's repeat", async () => {
  const [owner, other] = [await server.openBusiness(), await server.openBusiness()];
  const businessId = owner.business.id;
  const params = { id: await owner.report(reportWith('xylophone')) };
  await owner.uploadRecording('one', audio);
  await owner.report({ caller: 'anonymous', callbackNumber: '+14155550132', summary: 'xylophone' });
  await owner.report({ caller: '+12125550100', callbackNumber: '+14155550132', message: 'Kept' });
  await other.report();
  const totals = () =>
    Promise.all([
      owner.call(getDashboard),
      owner.call(getUsage).then((usage) => usage.usedMinutes),
    ]);
  const before = await totals();
  expect(await indexHolds('xylophone')).toBe(true);

  const body = { number: '(415) 555-0132' };
  expect(await owner.operator.call(eraseCaller, { params: { businessId }, body })).toEqual({
    calls: 2,
    messages: 1,
    recordings: 1,
  });
  await owner.report(reportWith('xylophone'));
  await owner.uploadRecording('one', audio);
  await server.jobs.drain();

  expect(await totals()).toEqual(before);
  expect(await owner.call(getCall, { params })).toMatchObject({
    billedMinutes: 2,
    outcome: 'message',
    messageId: null,
    recordingKey: null,
  });
  expect(JSON.stringify(await owner.call(listCalls))).not.toMatch(/xylophone|4155550132/);
  expect((await owner.call(getTranscript, { params })).items).toEqual([]);
  expect(await owner.call(listMessages)).toMatchObject({
    items: [{ body: 'Kept', callbackE164: null }],
    unreadCount: 1,
    todoCount: 1,
  });
  expect((await owner.call(listCalls, { query: { q: '0132' } })).items).toEqual([]);
  expect(await indexHolds('xylophone')).toBe(false);
  expect(readdirSync(server.platform.services.media.pathOf(businessId))).toEqual([]);
  expect((await other.call(listCalls, { query: { q: '0132' } })).items).toHaveLength(1);
});

test('only the operator may erase, and only by a whole number', async () => {
  const owner = await server.openBusiness();
  const params = { businessId: owner.business.id };
  for (const client of [owner, owner.agent]) {
    expect(
      (await client.send(eraseCaller, { params, body: { number: '+14155550132' } })).status,
    ).toBe(401);
  }
  for (const number of ['anonymous', '555-0132']) {
    expect((await owner.operator.send(eraseCaller, { params, body: { number } })).status).toBe(422);
  }
});

test("deleting a business's row leaves nothing in the search index", async () => {
  const owner = await server.openBusiness();
  await owner.report(reportWith('quagmire'));
  expect(await indexHolds('quagmire')).toBe(true);
  await server.platform.db.deleteFrom('businesses').where('id', '=', owner.business.id).execute();
  expect(await indexHolds('quagmire')).toBe(false);
});
