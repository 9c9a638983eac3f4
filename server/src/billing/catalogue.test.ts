import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  defaultCatalogue,
  getEstimate,
  getOffers,
  getSubscription,
  listInvoices,
  previewChange,
  setAddOn,
} from '@receptionist/contract';
import { afterAll, expect, test } from 'vitest';
import { apiClient } from '../../../testing/apiClient';
import { loadConfig } from '../platform/config';
import { startServer } from '../server';
import { startTestServer, testServer } from '../testing/testServer';
import { activeInApril } from './testing/billedBusiness';

const server = testServer();
const folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
afterAll(() => rmSync(folder, { recursive: true }));

function startWith(content: string) {
  const CATALOGUE_FILE = join(folder, 'catalogue.json');
  writeFileSync(CATALOGUE_FILE, content);
  return startServer(
    loadConfig({ ...server.platform.services.config.environment, CATALOGUE_FILE }),
  );
}

const [starter, growth, pro] = defaultCatalogue.plans;
const withPlans = (...plans: unknown[]) => JSON.stringify({ ...defaultCatalogue, plans });

test.each([
  ['{"plans":', /CATALOGUE_FILE: .*JSON/],
  [withPlans({ ...starter, monthlyCents: 39.5 }), /plans\.0\.monthlyCents/],
  [withPlans(growth, starter), /cost more than the one before/],
  [withPlans(starter, { ...growth, id: 'starter' }), /its own id/],
  [withPlans({ ...starter, minuts: 1 }), /minuts/],
])('a bad file stops the start and names the cause (%#)', async (content, cause) => {
  await expect(startWith(content)).rejects.toThrow(cause);
});

test("a changed catalogue applies from each business's next period", async () => {
  const owner = await activeInApril(server);
  await owner.switchAddOn('minutes_100');
  const retired = await activeInApril(server);
  await retired.choosePlan('growth');
  await server.jobs.stop();
  const catalogue = {
    operator: { name: 'New Operator', paymentInstructions: 'Pay by cheque.' },
    plans: [{ ...starter, monthlyCents: 4500, minutes: 120 }, pro],
    addOns: defaultCatalogue.addOns.slice(1),
  };
  const changed = await startWith(
    `\uFEFF${JSON.stringify(catalogue, null, 2).replaceAll('\n', '\r\n')}`,
  );
  try {
    const as = ({ tokens }: typeof owner) => apiClient(changed.url, tokens.accessToken);
    expect((await as(owner).call(getEstimate)).totalCents).toBe(6900);
    expect((await as(owner).call(getSubscription)).endingAddOns).toEqual(['minutes_100']);
    expect((await as(owner).call(previewChange, { body: { kind: 'resume' } })).monthlyCents).toBe(
      4500,
    );

    await server.travelTo('2027-05-01', owner, retired);
    expect((await as(owner).call(listInvoices)).items).toMatchObject([
      { totalCents: 6900, operator: catalogue.operator },
    ]);
    expect(await as(owner).call(getSubscription)).toMatchObject({
      includedMinutes: 120,
      addOns: [],
    });
    expect((await as(owner).call(getEstimate)).totalCents).toBe(4500);
    expect((await as(retired).call(getEstimate)).totalCents).toBe(9900);
    expect((await as(owner).call(getOffers)).plans.map(({ id }) => id)).toEqual(['starter', 'pro']);
  } finally {
    await changed.close();
  }
});

test('a public server with no gateway does not sell text alerts', async () => {
  const publicServer = await startTestServer({ PUBLIC_URL: 'https://receptionist.example' });
  try {
    const owner = await activeInApril(publicServer);
    const { data } = await owner.send(setAddOn, {
      params: { id: 'text_alerts' },
      body: { on: true },
    });
    expect(data.error.code).toBe('texts_not_offered');
  } finally {
    await publicServer.close();
  }
});
