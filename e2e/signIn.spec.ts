import { PASSWORD } from '../testing/apiClient';
import { expect, test } from './support/fixtures';

test('signing in opens the screen that was asked for', async ({ page, owner }) => {
  await page.goto(`${owner.url}/app/calls`);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await page.getByLabel('Email').fill(owner.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Calls' })).toHaveAttribute('aria-selected', 'true');
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page).toHaveURL(`${owner.url}/app/more`);
});
