import { exportCalls, isoInstant } from '@receptionist/contract';
import { expect, test } from 'vitest';
import { testServer } from '../testing/testServer';
import { importCalls } from './import/importCalls';

const server = testServer();

async function download(owner, query = {}) {
  const { data, headers } = await owner.http.get(exportCalls.path, {
    params: query,
    responseType: 'arraybuffer',
  });
  expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  return data.toString();
}

test("a call is one row of text, in the business's zone", async () => {
  const owner = await server.openBusiness();
  await owner.report({
    startedAt: '2025-04-02T01:30:00Z',
    durationSec: 61,
    callerName: '=1+1',
    summary: 'José said "hi",\nthen left',
    message: '@home\nafter five',
  });
  expect(await download(owner)).toBe(
    '\uFEFFDate,Time,Name,Number,Callback number,Outcome,Seconds,Billed minutes,Transferred to,Summary,Message\r\n' +
      `2025-04-01,21:30:00,'=1+1,'+14155550132,,Message,61,2,,"José said ""hi"",\nthen left","'@home\nafter five"\r\n`,
  );
});

test("it takes the list's filters, covers every page and is in the member's language", async () => {
  const owner = await server.openBusiness({ language: 'de' });
  const lines = Array.from({ length: 1300 }, (_, index) => {
    const report = {
      externalId: index,
      startedAt: isoInstant(Date.UTC(2025, 0, 1, index % 3)),
      durationSec: index,
    };
    return Buffer.from(`${JSON.stringify({ ...report, summary: index % 2 ? 'odd' : 'even' })}\n`);
  });
  await importCalls(await server.scopeOf(owner.business.id), lines as any, {
    onBadLine() {},
    onProgress() {},
  });
  const rows = async (query?) => (await download(owner, query)).split('\r\n').slice(1, -1);
  const all = await rows();
  expect([all.length, new Set(all).size]).toEqual([1300, 1300]);
  expect(await rows({ q: 'odd' })).toHaveLength(650);
  expect(await rows({ outcome: 'missed' })).toEqual([expect.stringContaining('Verpasst')]);
  expect(await rows({ from: '2025-02-01' })).toEqual([]);
  expect((await owner.send(exportCalls, { query: { from: 'soon' } })).status).toBe(422);
});
