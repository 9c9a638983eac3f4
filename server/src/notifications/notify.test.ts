import { DAY_MS, isoInstant, logout, setAddOn, updateMe } from '@receptionist/contract';
import { expect, test, vi } from 'vitest';
import type { TestBusiness, TestUser } from '../../../testing/apiClient';
import { listen } from '../../../testing/eventStream';
import { testGateway } from '../testing/testGateway';
import { testServer } from '../testing/testServer';

const gateway = testGateway();
const server = testServer(gateway.settings);

const holdPhone = (user: TestUser, pushToken: string, changes = {}) =>
  user.call(updateMe, { body: { pushToken, pushPlatform: 'ios', ...changes } });

async function delivered() {
  await server.jobs.drain();
  return gateway.received.splice(0).map(({ data }) => data);
}

test('a call in parts, and repeated, notifies once, with one id on stream and gateway', async () => {
  const owner = await server.openBusiness();
  await holdPhone(owner, 'phone');
  const stream = await listen(owner);
  await owner.report({ externalId: 'a', startedAt: null, durationSec: null, summary: 'A leak.' });
  const id = await owner.report({ externalId: 'a', durationSec: 61 });
  await owner.report({ externalId: 'a', durationSec: 61 });
  await expect.poll(stream.notifications, { timeout: 20_000 }).toHaveLength(1);
  const { id: notificationId, ...text } = stream.notifications()[0]!.notification!;
  expect(text).toEqual({ title: 'Call from (415) 555-0132', body: 'A leak.' });
  expect(await delivered()).toEqual([
    { token: 'phone', platform: 'ios', ...text, payload: { type: 'call', id, notificationId } },
  ]);
});

test('each member gets the message, or else the call, or nothing, in their language', async () => {
  const owner = await server.openBusiness();
  const colleague = () => server.addStaff(owner.business.id);
  await holdPhone(owner, '1');
  await holdPhone(await colleague(), '2', { notifyMessages: false, language: 'de' });
  await holdPhone(await colleague(), '3', { notifyMessages: false, notifyCalls: false });
  await owner.report({ callerName: 'José', message: 'Ring me. '.repeat(500) });
  expect((await delivered()).map(({ token, title }) => `${token} ${title}`).sort()).toEqual([
    '1 Message from José',
    '2 Anruf von José',
  ]);
});

test('a late message notifies once, and an old call never', async () => {
  const owner = await server.openBusiness();
  await holdPhone(owner, 'phone');
  await owner.report({ externalId: 'a' });
  await owner.report({ externalId: 'a', message: 'Ring me.' });
  await owner.report({ externalId: 'a', message: 'Ring me soon.' });
  await owner.report({ startedAt: isoInstant(Date.now() - 2 * DAY_MS), message: 'Old.' });
  expect((await delivered()).map(({ payload }) => payload.type).sort()).toEqual([
    'call',
    'message',
  ]);
});

test('only admins hear of usage', async () => {
  const owner = await server.openBusiness();
  await holdPhone(owner, 'admin', { notifyCalls: false });
  await holdPhone(await server.addStaff(owner.business.id), 'staff', { notifyCalls: false });
  await owner.report({ durationSec: 80 * 60 });
  expect(await delivered()).toMatchObject([{ token: 'admin', payload: { type: 'usage' } }]);
});

test.each([
  ['its member signed out', (owner: TestBusiness) => owner.call(logout, { body: owner.tokens })],
  ['someone else signed in', async () => holdPhone(await server.openBusiness(), 'shared')],
])('a waiting push does not reach a phone on which %s', async (_case, handOver) => {
  const owner = await server.openBusiness();
  await holdPhone(owner, 'shared');
  vi.setSystemTime(Date.now());
  gateway.status = 503;
  await owner.report();
  expect(await delivered()).toHaveLength(1);
  await handOver(owner);
  vi.setSystemTime(Date.now() + DAY_MS);
  expect(await delivered()).toEqual([]);
});

test('with text alerts, each new message is texted to the verified mobile', async () => {
  const owner = await server.openBusiness();
  const scope = await server.scopeOf(owner.business.id);
  const setVerified = (mobileVerified: boolean) =>
    scope.write((writer) => writer.updateBusiness({ mobileVerified }));
  await setVerified(true);
  await owner.report({ message: 'Before the add-on.' });
  await owner.call(setAddOn, { params: { id: 'text_alerts' }, body: { on: true } });
  const report = { externalId: 'a', callerName: 'José', message: 'Ring me.' };
  await owner.report(report);
  await owner.report(report);
  await setVerified(false);
  await owner.report({ message: 'To an unverified number.' });
  expect(await delivered()).toEqual([
    { to: '+14155550199', text: 'Message from José, (415) 555-0132: Ring me.' },
  ]);
});
