import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { getHealth } from '@receptionist/contract';
import { expect, test } from 'vitest';
import { openBusiness, TEST_KEYS } from '../../../testing/apiClient';
import { numberedTurns } from '../../../testing/recordedCall';
import { draftsIn, emptyStorage, launch } from './testing/processes';

const MEGABYTE = Buffer.alloc(1 << 20, ' ');

function* endless() {
  for (;;) yield MEGABYTE;
}

/** A body that is only announced, or never ends, is answered only by a server that does not wait for all of it. */
async function refusalOf(url, { method, key }, length?: number) {
  const headers = { authorization: `Bearer ${key}`, 'content-type': 'application/json' };
  const sending = request(url, {
    method,
    headers: { ...headers, ...(length && { 'content-length': length }) },
  });
  if (length) sending.flushHeaders();
  else Readable.from(endless()).pipe(sending);
  const [reply] = await once(sending, 'response');
  sending.on('error', () => undefined);
  const { error }: any = await json(reply);
  sending.destroy();
  return `${reply.statusCode} ${error.message}`;
}

test('under a 512 MB heap, each limit is refused by name without reading the rest', async () => {
  const storage = await emptyStorage();
  const { url } = await launch({ ...storage, NODE_OPTIONS: '--max-old-space-size=512' });
  const owner = await openBusiness(url);
  const call = `${url}/agent/businesses/${owner.business.id}/calls/one`;
  const documents = `${url}/backoffice/businesses/${owner.business.id}/docs?filename=a.txt`;
  const agent = { method: 'PUT', key: TEST_KEYS.AGENT_KEY };
  const operator = { method: 'POST', key: TEST_KEYS.OPERATOR_KEY };

  expect(await refusalOf(call, agent, (2 << 20) + 1)).toMatch(/^413 .* 2 MB/);
  for (const length of [(200 << 20) + 1, undefined])
    expect(await refusalOf(`${call}/recording`, agent, length)).toMatch(/^413 .* 200 MB/);
  for (const length of [(25 << 20) + 1, undefined])
    expect(await refusalOf(documents, operator, length)).toMatch(/^413 .* 25 MB/);
  expect(draftsIn(storage.DATA_DIR)).toEqual([]);

  for (const [report, limit] of [
    [{ transcript: numberedTurns(5001, 1) }, /5,?000/],
    [{ transcript: Array(600_000).fill({}) }, /5,?000/],
    [{ durationSec: 86_401 }, /24 hours/],
  ] as const) {
    const { status, data } = await owner.agent.http.put(call, report);
    expect([status, data.error.message]).toEqual([422, expect.stringMatching(limit)]);
  }
  const { status, data } = await owner.http.get('/calls?limit=101');
  expect([status, data.error.fields.limit]).toEqual([422, expect.stringContaining('100')]);

  await owner.report({ durationSec: 86_400, transcript: numberedTurns(5000, 1) });
  expect((await owner.send(getHealth)).status).toBe(200);
});
