import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  DAY_MS,
  goLive,
  isoInstant,
  login,
  markMobileVerified,
  saveHours,
} from '@receptionist/contract';
import { apiClient, openBusiness, PASSWORD, type TestBusiness } from '../../testing/apiClient';
import { launchServer } from '../../testing/launchServer';
import { test as base } from './fixtures';

const DAYS_AGO = 40;

export async function makeLive(owner: TestBusiness) {
  await owner.operator.call(markMobileVerified, { params: { businessId: owner.business.id } });
  await owner.call(saveHours, { body: { intervals: [] } });
  await owner.call(goLive);
}

/** A server whose clock is behind the machine's. */
function launchInThePast(DATA_DIR: string) {
  const shift = `const { now } = Date;
    Date.now = () => now() - ${DAYS_AGO * DAY_MS};
    Date = new Proxy(Date, { construct: (Real, args) => new Real(...(args.length ? args : [Date.now()])) });`;
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(shift)}`;
  return launchServer({ DATA_DIR, NODE_OPTIONS });
}

/** `regular` used 130 minutes in its trial, which has been invoiced, and is now 9 to 12 days into its second period. */
export const test = base.extend<{ regular: TestBusiness }>({
  regular: async ({}, use) => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'receptionist-'));
    const past = await launchInThePast(DATA_DIR);
    const owner = await openBusiness(past.url);
    await makeLive(owner);
    const startedAt = isoInstant(Date.now() - DAYS_AGO * DAY_MS + 1000);
    await owner.report({ startedAt, durationSec: 130 * 60, callerName: 'Long Talker' });
    await past.stop();

    // On the same port, the agent's client still reaches it.
    const present = await launchServer({ DATA_DIR, PORT: past.env.PORT });
    const body = { email: owner.email, password: PASSWORD };
    const tokens = await apiClient(present.url).call(login, { body });
    await use({ ...owner, ...apiClient(present.url, tokens.accessToken), tokens });
    await present.stop();
    rmSync(DATA_DIR, { recursive: true });
  },
});
