import {
  getDashboard,
  getUsage,
  HOUR_MS,
  isoInstant,
  listCalls,
  listMessages,
  outcomes,
  getTranscript,
  reportCall,
} from '@receptionist/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServer } from '../testing/testServer';

const server = testServer();
const ONBOARDED = Date.parse('2027-04-01T12:00:00Z');
const NOW = ONBOARDED + 100 * HOUR_MS;

const words = fc.constantFrom('The boiler leaks.', 'José rang', '=1+1');
const reportArbitrary = fc.record(
  {
    startedAt: fc.integer({ min: ONBOARDED - 50 * HOUR_MS, max: NOW }).map(isoInstant),
    durationSec: fc.oneof(fc.constant(0), fc.double({ min: 0, max: 400, noNaN: true })),
    caller: fc.constantFrom('+14155550123', 'anonymous'),
    outcome: fc.constantFrom(...outcomes),
    summary: words,
    message: words,
    transcript: words.map((text) => [{ speaker: 'caller', text, offsetSec: 1 }]),
  },
  { requiredKeys: ['startedAt', 'durationSec'] },
);

/** Whole reports, and their fields as parts: each twice, shuffled, and sent some at a time. */
const scenario = fc.array(reportArbitrary, { minLength: 1, maxLength: 3 }).chain((reports) => {
  const parts = reports.flatMap((report, call) =>
    Object.entries(report).map(([name, value]) => ({ call, body: { [name]: value } })),
  );
  return fc.record({
    reports: fc.constant(reports),
    parts: fc.shuffledSubarray([...parts, ...parts], { minLength: parts.length * 2 }),
    atOnce: fc.integer({ min: 1, max: 8 }),
    /** What the agent first said of each call, and then corrected. */
    mistake: reportArbitrary,
  });
});

async function businessAfter(rounds: { call: number; body: object }[][]) {
  await server.travelTo(ONBOARDED);
  const owner = await server.openBusiness();
  await server.travelTo(NOW, owner);
  for (const round of rounds) {
    await Promise.all(
      round.map(({ call, body }) =>
        owner.agent.call(reportCall, {
          params: { businessId: owner.business.id, externalId: `call-${call}` },
          body,
        }),
      ),
    );
  }
  const comparable = (items: object[]) =>
    items
      .map((item) =>
        JSON.stringify(item, (key, value) =>
          /^id$|Id$|^receivedAt$/.test(key) ? Boolean(value) : value,
        ),
      )
      .sort();
  const { items: calls } = await owner.call(listCalls);
  const { items: messages, unreadCount, todoCount } = await owner.call(listMessages);
  return {
    calls: comparable(calls),
    transcripts: comparable(
      await Promise.all(calls.map(({ id }) => owner.call(getTranscript, { params: { id } }))),
    ),
    messages: [comparable(messages), unreadCount, todoCount],
    found: comparable((await owner.call(listCalls, { query: { q: 'boiler' } })).items),
    dashboard: await owner.call(getDashboard, { query: { days: 30 } }),
    usedMinutes: (await owner.call(getUsage)).usedMinutes,
  };
}

test('parts in any order, twice, at once and corrected give the same calls, totals and usage', async () => {
  await fc.assert(
    fc.asyncProperty(scenario, async ({ reports, parts, atOnce, mistake }) => {
      const mistakes = reports.map((report, call) => ({
        call,
        body: Object.fromEntries(
          Object.entries(mistake).filter(([name]) => name in report && call > 0),
        ),
      }));
      const rounds = parts.flatMap((_, index) =>
        index % atOnce ? [] : [parts.slice(index, index + atOnce)],
      );
      const whole = await businessAfter(reports.map((body, call) => [{ call, body }]));
      expect(await businessAfter([mistakes, ...rounds])).toEqual(whole);

      const minutes = (some: typeof reports) =>
        some.reduce((sum, { durationSec }) => sum + Math.ceil(Math.ceil(durationSec) / 60), 0);
      expect(whole.dashboard).toMatchObject({
        totalCalls: reports.length,
        minutes: minutes(reports),
      });
      expect(whole.usedMinutes).toBe(
        minutes(reports.filter(({ startedAt }) => startedAt >= '2027-04-01T04:00')),
      );
    }),
    { seed: 20270401, numRuns: 20 },
  );
});
