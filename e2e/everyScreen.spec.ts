import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createTicket, getServerInfo, login, updateMe } from '@receptionist/contract';
import { apiClient, signUp } from '../testing/apiClient';
import { type LaunchedServer, launchServer } from '../testing/launchServer';
import { expect, openApp, test } from './support/fixtures';

// The app's package is CommonJS to Node.
const { stackPaths, tabPaths } = createRequire(import.meta.url)('../app/src/navigation/paths');

test.use({ viewport: { width: 320, height: 568 }, locale: 'de-DE' });
test.describe.configure({ mode: 'default' });

let demo: LaunchedServer;
let owner;

test.beforeAll(async () => {
  demo = await launchServer({}, 'demo');
  const anyone = apiClient(demo.url);
  const [body] = (await anyone.call(getServerInfo)).demoAccounts;
  const tokens = await anyone.call(login, { body });
  owner = { ...apiClient(demo.url, tokens.accessToken), url: demo.url, tokens };
  await owner.call(updateMe, { body: { language: 'de' } });
  await owner.call(createTicket, {
    body: {
      subject: 'Rufumleitung am Wochenende',
      body: 'Wie richte ich sie ein?',
      category: 'agent',
    },
  });
});
test.afterAll(() => demo.stop());

/** Texts that leave the screen, spill out of their box, or are broken inside a word of ordinary length. */
function misfits(): string[] {
  const found: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    const element = node.parentElement!;
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"], select')) continue;
    let isCutOnPurpose = false;
    for (let above: Element | null = element; above; above = above.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(above);
      isCutOnPurpose ||= overflowX === 'auto' || textOverflow === 'ellipsis';
    }
    if (isCutOnPurpose) continue;
    for (const word of node.data.matchAll(/(?<!\S)\p{L}{2,26}(?![\p{L}\d])/gu)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const [box, ...laterLines] = range.getClientRects();
      if (box && (box.left < 0 || box.right > innerWidth || laterLines.length > 0))
        found.push(word[0]);
    }
  }
  return found;
}

async function violationsOn(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function expectAccessibleAndWhole(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Wird geladen' })).toHaveCount(0);
  await expect(page.getByText(/ein Fehler aufgetreten|Laden fehlgeschlagen/)).toHaveCount(0);
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${test.info().title}.png` });
  // A badge or toast that is still fading in has too little contrast, so look until it has settled.
  await expect.poll(() => violationsOn(page)).toEqual([]);
  expect(await page.evaluate(misfits)).toEqual([]);
}

for (const [screen, path] of Object.entries({ ...tabPaths, ...stackPaths })) {
  test(screen, async ({ page }) => {
    const list = path.replace('/:id', '').replace('documents', 'docs');
    const id = path.includes(':id') ? (await owner.http.get(`/${list}`)).data.items[0].id : '';
    await openApp(page, owner, path.replace(':id', id));
    await expectAccessibleAndWhole(page);
  });
}

for (const [screen, isSignedIn, wayIn] of [
  ['SignIn', false],
  ['SignUp', false, /Konto erstellen/],
  ['ResetPassword', false, /Passwort vergessen/],
  ['Onboarding', true],
  ['JoinBusiness', true, /beitreten/i],
] as const) {
  test(screen, async ({ page }) => {
    if (isSignedIn) await openApp(page, await signUp(demo.url));
    else await page.goto(`${demo.url}/app/`);
    if (wayIn) await page.getByRole('button', { name: wayIn }).click();
    await expectAccessibleAndWhole(page);
  });
}
