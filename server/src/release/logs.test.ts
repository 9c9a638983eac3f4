import { expect, test, vi } from 'vitest';
import { BUSINESS_DETAILS, openBusiness, PASSWORD, TEST_KEYS } from '../../../testing/apiClient';
import { reportRecordedCall } from '../../../testing/recordedCall';
import { makeBookable } from '../booking/testing/bookable';
import { describeError } from '../platform/http/logs';
import { testGateway } from '../testing/testGateway';
import { emptyStorage, launch, PATIENTLY } from './testing/processes';

const gateway = testGateway();

test('the log holds no token, code, signed address, number or spoken word', async () => {
  const server = await launch({ ...(await emptyStorage()), ...gateway.settings(), LOG_LEVEL: '' });
  gateway.status = 500;
  const owner = await makeBookable(await openBusiness(server.url));
  const { http } = owner;
  await http.patch('/me', { pushToken: 'push-token-of-a-phone', pushPlatform: 'ios' });
  const transcript = [{ speaker: 'caller', text: 'My boiler leaks', offsetSec: 0 }];
  const id = await reportRecordedCall(owner, {
    transcript,
    message: 'The boiler again',
    durationSec: 2,
  });
  const addresses = [
    (await http.get(`/calls/${id}/recording`)).data.url,
    (await http.post('/subscription/portal', {})).data.url,
    owner.feedUrl,
  ];
  for (const address of [...addresses, `${addresses[0]}0`]) await http.get(address);
  for (const path of ['/calls?q=boiler', '/nowhere/4155550132', '/calls/%zz4155550132'])
    await http.get(path);
  await owner.agent.http.get('/agent/numbers/+14155550132');
  await owner.report({ durationSec: 'boiler' }).catch(() => undefined);
  await http.post('/business/mobile/code', {});
  const text = await vi.waitUntil(
    () => gateway.received.find(({ type }) => type === 'sms'),
    PATIENTLY,
  );
  const [code] = /\d{6}/.exec(text.data.text);
  await http.post('/business/mobile/verify', { code });
  await vi.waitUntil(
    () => /job failed.*mobile\/verify|mobile\/verify.*job failed/s.test(server.output.join()),
    PATIENTLY,
  );

  const log = server.output.join('\n').replace(/"(time|pid)":\d+/g, '');
  const signatures = addresses.map(
    (address) => /[\w-]{20,}(?=(\/bookings\.ics)?$)/.exec(address)[0],
  );
  const numbers = ['4155550132', BUSINESS_DETAILS.mobileE164.slice(2)];
  const keys = [
    ...Object.values(TEST_KEYS),
    owner.tokens.accessToken,
    owner.tokens.refreshToken,
    'push-token-of',
  ];
  for (const secret of [...signatures, ...numbers, ...keys, code, PASSWORD, owner.email, 'boiler'])
    expect(log).not.toContain(secret);
});

test.each([
  [
    'invalid input syntax for type uuid: "my boiler\n    at home"',
    'invalid input syntax for type uuid: …',
  ],
  [`Unexpected token 'm', "my boiler" is not valid JSON`, 'Unexpected token …'],
  ['Failed to parse URL from https://example.com/feeds/boiler', 'Failed to parse URL from …'],
  ['No route to +1 (415) 555-0132 or boiler@example.com', 'No route to … or …'],
  ['The gateway answered 500.', 'The gateway answered 500.'],
])('an error is logged without what it quotes: %j', (message, logged) => {
  const described = describeError(Object.assign(new Error(message), { detail: 'boiler' }));
  expect(described).toMatchObject({ message: logged, stack: expect.stringContaining('logs.test') });
  expect(JSON.stringify(described)).not.toMatch(/boiler|at home/);
});
