import { getRecording, getUsage, login, updateMe } from '@receptionist/contract';
import { describe, expect, test, vi } from 'vitest';
import { apiClient, openBusiness, PASSWORD } from '../../../testing/apiClient';
import { listen } from '../../../testing/eventStream';
import { reportRecordedCall, toneWav } from '../../../testing/recordedCall';
import { testGateway } from '../testing/testGateway';
import { emptyStorage, launch, PATIENTLY, scratchFolder } from './testing/processes';

describe.runIf(process.env.TEST_POSTGRES_URL)(
  'two servers on one PostgreSQL and one media folder',
  () => {
    const gateway = testGateway();

    /** Starts both at once, and opens a business on the first. `there` is its owner on the second. */
    async function twoServers() {
      const shared = {
        ...(await emptyStorage()),
        ...gateway.settings(),
        MEDIA_DIR: scratchFolder(),
        SECRET_KEY: 'one key for both servers',
      };
      const servers = await Promise.all(
        [1, 2].map(() => launch({ ...shared, DATA_DIR: scratchFolder() })),
      );
      const here = await openBusiness(servers[0].url);
      const { url } = servers[1];
      return {
        servers,
        here,
        there: { ...apiClient(url, here.tokens.accessToken), url, tokens: here.tokens },
      };
    }

    test('a call reported to one moves the gauge and plays on the other', async () => {
      const { here, there } = await twoServers();
      const stream = await listen(there);
      const id = await reportRecordedCall(here, { durationSec: 120 });
      await vi.waitUntil(() => stream.events.some(({ type }) => type === 'usage'), PATIENTLY);
      expect((await there.call(getUsage)).usedMinutes).toBe(2);
      const { url } = await there.call(getRecording, { params: { id } });
      expect(url).toContain(there.url);
      expect(Buffer.from(await (await fetch(url)).arrayBuffer()).equals(toneWav(120))).toBe(true);
    });

    test('each job runs once', async () => {
      const { servers, here } = await twoServers();
      await here.call(updateMe, { body: { pushToken: 'device', pushPlatform: 'ios' } });
      const call = {
        startedAt: new Date().toISOString(),
        durationSec: 0,
        message: 'Please ring back.',
      };
      const reports = Array.from({ length: 40 }, (_none, index) =>
        here.agent.http.put(
          `${servers[index % 2].url}/agent/businesses/${here.business.id}/calls/${index}`,
          call,
        ),
      );
      await Promise.all(reports);
      await vi.waitUntil(
        () => new Set(gateway.received.map(({ id }) => id)).size === reports.length,
        PATIENTLY,
      );
      await Promise.all(servers.map((server) => server.stop()));
      expect(gateway.received).toHaveLength(reports.length);
    });

    test('wrong passwords count across both', async () => {
      const { here, there } = await twoServers();
      const signIn = async (client, password) =>
        (await client.send(login, { body: { email: here.email, password } })).status;
      const guesses = await Promise.all(
        Array.from({ length: 16 }, (_none, index) =>
          signIn(index % 2 ? here : there, 'a wrong password'),
        ),
      );
      expect(guesses.filter((status) => status === 401)).toHaveLength(10);
      expect([await signIn(here, PASSWORD), await signIn(there, PASSWORD)]).toEqual([429, 429]);
    });
  },
);
