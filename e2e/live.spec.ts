import { expect, openApp, test } from './support/fixtures';
import { makeLive } from './support/lastMonth';

test('a reported call appears by itself, and its notification opens it', async ({
  page,
  owner,
}) => {
  const streaming = page.waitForResponse('**/events');
  await openApp(page, owner, 'calls');
  await streaming;
  const id = await owner.report({ callerName: 'José' });
  await expect(page.getByText('José', { exact: true })).toBeVisible();
  await page.getByRole('alert').getByRole('button', { name: 'Open' }).click();
  await expect(page).toHaveURL(new RegExp(`/calls/${id}$`));
});

test('the stream renews a rejected token, reconnects and catches up', async ({ page, owner }) => {
  await page.route('**/events', (route) => route.fulfill({ status: 401 }));
  const renewed = page.waitForResponse('**/auth/refresh');
  const listed = page.waitForResponse((reply) => new URL(reply.url()).pathname === '/calls');
  await openApp(page, owner, 'calls');
  await Promise.all([renewed, listed]);
  await owner.report({ callerName: 'José' });
  await page.unroute('**/events');
  await expect(page.getByText('José', { exact: true })).toBeVisible({ timeout: 45_000 });
});

test('the call that passes 75% shows the usage alert, then its own notification', async ({
  page,
  owner,
}) => {
  await makeLive(owner);
  const streaming = page.waitForResponse('**/events');
  await openApp(page, owner, 'calls');
  await streaming;
  await owner.report({ callerName: 'José', durationSec: 80 * 60 });
  await page.getByRole('alert').filter({ hasText: /75/ }).getByRole('button').click();
  await expect(page.getByRole('meter')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Call from José');
});
