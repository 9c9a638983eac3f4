import { readFileSync, utimesSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, HOUR_MS } from '@receptionist/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { apiClient, TEST_KEYS } from '../../../testing/apiClient';
import { toneWav } from '../../../testing/recordedCall';
import { onboardedAt } from '../billing/testing/billedBusiness';
import { startTestServer } from '../testing/testServer';
import { draftsIn, emptyStorage, launch, PATIENTLY } from './testing/processes';

const KILLS = 50;
const FIRST_DAY = Date.parse('2027-03-01T12:00:00Z');
// Longer than any period, so each step closes one.
const STEP = 31 * DAY_MS;
const RECORDING = toneWav(20);

const sum = (rows, column) => rows.reduce((total, row) => total + row[column], 0);

/** Reports and uploads until the server dies, noting each write that it acknowledges. */
async function keepWriting(url, businessId, prefix, now, acknowledged) {
  const { http } = apiClient(url, TEST_KEYS.AGENT_KEY);
  const put = (path, body) =>
    http.put(`/agent/businesses/${businessId}/calls/${path}`, body).catch(() => undefined);
  for (let count = 0; ; count++) {
    const externalId = `${prefix}-${count}`;
    const report = { durationSec: 30 + 47 * count, message: `Message ${externalId}` };
    const reported = await put(externalId, { ...report, startedAt: new Date(now).toISOString() });
    if (!reported) return;
    expect(reported.status).toBe(200);
    acknowledged.calls.push({ externalId, ...report });
    const uploaded = await put(`${externalId}/recording`, RECORDING);
    if (!uploaded) return;
    expect(uploaded.status).toBe(200);
    acknowledged.recordings.push(externalId);
  }
}

async function expectBalancedBooks(db) {
  const rows = (table) => db.selectFrom(table).selectAll().execute();
  const calls = await rows('calls');
  const periods = (await rows('usagePeriods')).sort((a, b) => a.startsAt - b.startsAt);
  for (const [index, period] of periods.entries()) {
    const inside = calls.filter(
      ({ startedAt }) => startedAt >= period.startsAt && startedAt < period.endsAt,
    );
    expect(period.usedMinutes).toBe(sum(inside, 'billedMinutes'));
    expect(period.notBilledMinutes).toBe(sum(inside, 'notBilledMinutes'));
    if (index > 0) expect(period.startsAt).toBe(periods[index - 1].endsAt);
  }
  expect(sum(periods, 'usedMinutes')).toBeGreaterThan(0);
  expect(sum(await rows('callDays'), 'minutes')).toBe(sum(calls, 'billedMinutes'));
  expect(sum(await rows('messageCounts'), 'unread')).toBe(calls.length);
  // Each closed period after the free trial has one invoice.
  const invoiced = (await rows('invoices'))
    .map(({ periodId }) => periodId)
    .filter((id) => id !== periods[0].id);
  expect(invoiced.length).toBeGreaterThanOrEqual(KILLS - 1);
  expect(invoiced.sort()).toEqual(
    periods
      .slice(1, -1)
      .map(({ id }) => id)
      .sort(),
  );
}

test(
  `${KILLS} kills during intake, uploads and period closing lose nothing`,
  { timeout: 900_000 },
  async () => {
    onTestFinished(() => void vi.useRealTimers());
    const storage = await emptyStorage();
    const first = await startTestServer(storage);
    const owners = [];
    for (let count = 0; count < 2; count++) {
      owners.push(await onboardedAt(first, new Date(FIRST_DAY).toISOString()));
      await owners[count].goLive();
    }
    await first.close();
    vi.useRealTimers();

    const acknowledged = { calls: [], recordings: [] };
    for (let round = 0; round < KILLS; round++) {
      const now = FIRST_DAY + round * STEP;
      const server = await launch({
        ...storage,
        NODE_OPTIONS: `--import=${new URL('testing/steppedClock.mjs', import.meta.url)}`,
        CLOCK_START: String(now),
        CLOCK_STEP: String(STEP),
      });
      const before = acknowledged.recordings.length;
      const writers = Promise.all(
        [...owners, ...owners].map(({ business }, writer) =>
          keepWriting(server.url, business.id, `${round}-${writer}`, now, acknowledged),
        ),
      );
      await vi.waitUntil(() => acknowledged.recordings.length > before, {
        ...PATIENTLY,
        interval: 5,
      });
      server.child.kill('SIGUSR2');
      await sleep(round * 2);
      await server.stop('SIGKILL');
      await writers;
    }

    // Late enough for a job that the last server had claimed to be due again.
    vi.setSystemTime(FIRST_DAY + KILLS * STEP + HOUR_MS);
    const last = await startTestServer(storage);
    onTestFinished(last.close);
    await last.jobs.drain();
    const { db, services } = last.platform;
    const stored = new Map(
      (await db.selectFrom('calls').selectAll().execute()).map((call) => [call.externalId, call]),
    );
    for (const call of acknowledged.calls) expect(stored.get(call.externalId)).toMatchObject(call);
    for (const externalId of acknowledged.recordings) {
      const file = readFileSync(services.media.pathOf(stored.get(externalId).recordingKey));
      expect(file.equals(RECORDING)).toBe(true);
    }
    for (const { business } of owners)
      await expectBalancedBooks((await last.scopeOf(business.id)).db);
    const invoices = await db.selectFrom('invoices').select('number').orderBy('number').execute();
    expect(invoices.at(-1).number - invoices[0].number).toBe(invoices.length - 1);
  },
);

test('a starting server removes the drafts that a crash left, and no draft still in use', async () => {
  const storage = await emptyStorage();
  const first = await startTestServer(storage);
  const { business } = await first.openBusiness();
  const { media } = first.platform.services;
  const draft = () => media.receive(business.id, [RECORDING] as any, 1);
  const [abandoned, inUse, kept] = [
    await draft(),
    await draft(),
    await media.keep(await draft(), 'wav'),
  ];
  await first.close();
  const yesterday = new Date(Date.now() - DAY_MS);
  for (const key of [abandoned, kept]) utimesSync(media.pathOf(key), yesterday, yesterday);

  await (await startTestServer(storage)).close();
  expect(draftsIn(storage.DATA_DIR)).toEqual([inUse]);
  expect(readFileSync(media.pathOf(kept))).toHaveLength(RECORDING.length);
});
