import { test as base, expect, type Page } from '@playwright/test';
import { openBusiness, type TestBusiness, type TestUser } from '../../testing/apiClient';
import { type LaunchedServer, launchServer } from '../../testing/launchServer';

export { expect };

/** `server` is the real server, `owner` the admin of a new business on it. A page error fails the test. */
export const test = base.extend<{ owner: TestBusiness }, { server: LaunchedServer }>({
  server: [
    async ({}, use) => {
      const server = await launchServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  owner: async ({ server }, use) => use(await openBusiness(server.url)),
  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },
});

/** Opens a screen, such as `calls`, already signed in. */
export async function openApp(page: Page, user: Pick<TestUser, 'url' | 'tokens'>, path = '') {
  await page.goto(`${user.url}/health`);
  await page.evaluate(
    (tokens) => localStorage.setItem('tokens', tokens),
    JSON.stringify(user.tokens),
  );
  await page.goto(`${user.url}/app/${path}`);
}

/** Records `tel:` links in place of following them, which would block later clicks. Call it before `openApp`. */
export async function watchDialer(page: Page) {
  const dialled: string[] = [];
  await page.exposeFunction('recordDialled', (url: string) => dialled.push(url));
  await page.addInitScript(`navigation.addEventListener('navigate', (event) => {
    if (!event.destination.url.startsWith('tel:')) return;
    event.preventDefault();
    recordDialled(event.destination.url);
  })`);
  return dialled;
}
