import { expect, openApp, test } from './support/fixtures';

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
