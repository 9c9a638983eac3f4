import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  getDashboard,
  getServerInfo,
  getSubscription,
  listCalls,
  listInvoices,
  login,
} from '@receptionist/contract';
import { apiClient } from '../testing/apiClient';
import { launchServer } from '../testing/launchServer';
import { expect, test } from './support/fixtures';

async function signInAsOwner(url) {
  const anyone = apiClient(url);
  const [body] = (await anyone.call(getServerInfo)).demoAccounts;
  return apiClient(url, (await anyone.call(login, { body })).accessToken);
}

test('the demo has a past, and a second start keeps it', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'receptionist-demo-'));
  const first = await launchServer({ DATA_DIR }, 'demo');
  try {
    const owner = await signInAsOwner(first.url);
    expect(
      (await owner.call(getDashboard, { query: { days: 30 } })).previous.totalCalls,
    ).toBeGreaterThan(60);
    expect((await owner.call(listCalls)).items[0].recordingKey).toMatch(/\.mp3$/);
    expect((await owner.call(listInvoices)).items.map(({ status }) => status)).toEqual([
      'paid',
      'paid',
    ]);
    expect(await owner.call(getSubscription)).toMatchObject({
      status: 'active',
      addOns: ['minutes_100'],
    });
  } finally {
    await first.stop();
  }

  const second = await launchServer({ DATA_DIR }, 'demo');
  try {
    expect((await (await signInAsOwner(second.url)).call(listInvoices)).items).toHaveLength(2);
  } finally {
    await second.stop();
    rmSync(DATA_DIR, { recursive: true });
  }
});

test('the real server offers no demo account', async ({ server }) => {
  expect((await apiClient(server.url).call(getServerInfo)).demoAccounts).toEqual([]);
});
