import { DAY_MS } from '@receptionist/contract';
import { expect, test, vi } from 'vitest';
import { GATEWAY_SECRET, testGateway } from '../testing/testGateway';
import { testServer } from '../testing/testServer';
import { sendText, signedHeaders } from './gateway';

const gateway = testGateway();
const server = testServer(gateway.settings);
const sms = { type: 'sms', data: { to: '+14155550199', text: 'Grüße 👋' } };

async function send() {
  const scope = await server.scopeOf((await server.openBusiness()).business.id);
  vi.setSystemTime(Date.now());
  await scope.write((writer) => sendText(writer, sms.data.to, sms.data.text));
  await server.jobs.drain();
}

async function waitADay() {
  vi.setSystemTime(Date.now() + DAY_MS);
  await server.jobs.drain();
}

test('the signature matches a known vector', () => {
  expect(signedHeaders(GATEWAY_SECRET, 'evt_1', new Date(1_800_000_000_000), '{"a":1}')).toEqual({
    'webhook-id': 'evt_1',
    'webhook-timestamp': '1800000000',
    'webhook-signature': 'v1,ZIYvugvmDBwCRwaLqa6tJiJhu4wk2lBSL31MYAP7uC4=',
  });
});

test.each([500, 429, 302])('after a %i it is sent again, signed anew, same id', async (status) => {
  gateway.status = status;
  await send();
  gateway.status = 204;
  await waitADay();
  await waitADay();
  const attempt = { ...sms, id: gateway.received[0]!.id };
  expect(gateway.received).toEqual([attempt, attempt]);
});

test('a 410 ends delivery', async () => {
  gateway.status = 410;
  await send();
  await waitADay();
  expect(gateway.received).toMatchObject([sms]);
});
