import { createHash, randomUUID } from 'node:crypto';
import {
  createBusiness,
  deleteBusiness,
  deleteMe,
  getMe,
  linkIdentity,
  listIdentities,
  listSignInProviders,
  loginWithProvider,
  requestPasswordReset,
  resetPassword,
  startProviderSignIn,
  unlinkIdentity,
} from '@receptionist/contract';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { apiClient, BUSINESS_DETAILS } from '../../../../testing/apiClient';
import { startSignInProvider } from '../../../../testing/signInProvider';
import { startTestServer, testServer } from '../../testing/testServer';

const RETURN_URL = 'aireceptionist://signed-in';
const providers = {
  google: await startSignInProvider('google'),
  apple: await startSignInProvider('apple'),
};
const { google, apple } = providers;
const server = testServer({ ...google.settings, ...apple.settings });
beforeAll(() => [google, apple].forEach((provider) => provider.register(server.url)));
afterAll(() => [google, apple].forEach((provider) => provider.close()));

const newEmail = (domain = 'gmail.com') => `${randomUUID()}@${domain}`;
const accountAt = (provider, email, more = {}) =>
  provider.addAccount({ email, email_verified: true, ...more });

/** Does what a browser would, from the start address to the app's. */
async function visit(kind, account, { login = {}, beside = {}, url = server.url } = {}) {
  const verifier = randomUUID() + randomUUID();
  const challenge = createHash('sha256').update(verifier).digest('base64url');
  const cookies = new Map();
  let next: any = {
    url: `${url}/auth/providers/${kind}/start?challenge=${challenge}&returnUrl=${RETURN_URL}`,
  };
  let last;
  while (!next.url.startsWith(RETURN_URL)) {
    last = next;
    const response = await fetch(next.url, {
      redirect: 'manual',
      headers: next.url.startsWith(url) ? {} : { cookie: [...cookies.values()].join('; ') },
      ...(next.form && { method: 'POST', body: new URLSearchParams(next.form) }),
    });
    for (const line of response.headers.getSetCookie())
      cookies.set(line.split('=')[0], line.split(';')[0]);
    const page = await response.text();
    const location = response.headers.get('location');
    expect(response.status, page).toBeLessThan(400);
    const action = /action="(.+?)"/.exec(page)?.[1];
    const hidden = [...page.matchAll(/name="(\w+)" value="(.+?)"/g)].map((input) => input.slice(1));
    if (location) next = { url: new URL(location, next.url).href };
    else if (action) next = { url: action, form: { ...Object.fromEntries(hidden), ...beside } };
    else next = { url: next.url, form: { account, ...login } };
  }
  return { ...Object.fromEntries(new URL(next.url).searchParams), verifier, callback: last } as any;
}

const exchange = (body) => server.anonymous.send(loginWithProvider, { body });

async function signIn(kind, account, options = {}) {
  const body = await visit(kind, account, options);
  const { accessToken } = await server.anonymous.call(loginWithProvider, { body });
  const client = apiClient(server.url, accessToken);
  return { ...client, user: (await client.call(getMe)).user };
}

test('Google makes an account once, and finds it again after its address has changed', async () => {
  const email = newEmail();
  const claims = { email, email_verified: true, name: 'Zoë' };
  const account = google.addAccount(claims);
  const { user } = await signIn('google', account);
  expect(user).toMatchObject({ email, name: 'Zoë' });
  claims.email = newEmail();
  expect((await signIn('google', account)).user.id).toBe(user.id);
});

test.each([
  ['google', 'example.com', {}, false],
  ['google', 'example.com', { hd: 'example.com' }, true],
  ['apple', 'privaterelay.appleid.com', { email_verified: 'true' }, true],
  ['apple', 'example.com', { email_verified: 'false' }, false],
  ['apple', 'example.com', { email: undefined }, false],
])('%s with an address at %s and %j: it is kept is %s', async (kind, domain, more, isKept) => {
  const email = newEmail(domain);
  const { user } = await signIn(kind, accountAt(providers[kind], email, more));
  expect(user.email).toBe(isKept ? email : null);
});

test("Apple's form brings the name, and its token is stored encrypted and revoked on deletion", async () => {
  const user = JSON.stringify({ name: { firstName: 'Ada', lastName: 'Okafor' } });
  const owner = await signIn('apple', accountAt(apple, newEmail()), { beside: { user } });
  expect(owner.user.name).toBe('Ada Okafor');
  const token = apple.issuedTokens.at(-1)!;
  const stored = await server.platform.db.selectFrom('identities').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(token);

  await owner.call(createBusiness, { body: BUSINESS_DETAILS });
  await owner.call(deleteBusiness, { body: BUSINESS_DETAILS });
  await (await signIn('apple', apple.addAccount(), { beside: { user: '{' } })).call(deleteMe);
  await server.jobs.drain();
  expect(apple.revokedTokens).toEqual(expect.arrayContaining([token, apple.issuedTokens.at(-1)]));
});

test('a matching address joins nothing until its holder links it while signed in', async () => {
  const owner = await server.openBusiness();
  const account = accountAt(google, owner.email);
  expect((await exchange(await visit('google', account))).data.error.code).toBe('link_first');

  await owner.call(linkIdentity, { body: await visit('google', account) });
  expect((await signIn('google', account)).user.id).toBe(owner.member.authSubject);
  const other = await server.signUp();
  const { data } = await other.send(linkIdentity, { body: await visit('google', account) });
  expect(data.error.code).toBe('identity_taken');

  await owner.call(unlinkIdentity, { params: { provider: 'google' } });
  expect((await owner.call(listIdentities)).items).toEqual([]);
});

test('the only way to sign in cannot be unlinked', async () => {
  const user = await signIn('google', google.addAccount());
  const { data } = await user.send(unlinkIdentity, { params: { provider: 'google' } });
  expect(data.error.code).toBe('last_sign_in');
  expect((await user.call(listIdentities)).items).toHaveLength(1);
});

test('a password reset unlinks the accounts that have another address', async () => {
  const { email, call } = await server.signUp();
  await call(linkIdentity, { body: await visit('google', accountAt(google, email)) });
  await call(linkIdentity, { body: await visit('apple', apple.addAccount()) });
  await server.anonymous.call(requestPasswordReset, { body: { email } });
  const code = /: (\d{8})\n/.exec(server.printed.at(-1)!)![1];
  const body = { email, code, password: 'another password' };
  const { accessToken } = await server.anonymous.call(resetPassword, { body });
  const { items } = await apiClient(server.url, accessToken).call(listIdentities);
  expect(items).toEqual([{ provider: 'google', email }]);
});

test('a code works once, for a minute, and only with its verifier', async () => {
  const proof = () => visit('google', google.addAccount());
  const used = await proof();
  expect((await exchange(used)).status).toBe(200);
  expect((await exchange(used)).data.error.code).toBe('sign_in_expired');
  expect((await fetch(used.callback.url, { redirect: 'manual' })).status).toBe(400);
  expect((await exchange({ ...(await proof()), verifier: used.verifier })).status).toBe(400);
  const late = await proof();
  vi.setSystemTime(Date.now() + 60_000);
  expect((await exchange(late)).status).toBe(400);
});

test('declining, and a code that the provider rejects, lead back to the app', async () => {
  expect((await visit('google', '', { login: { deny: 'yes' } })).error).toBe('cancelled');
  const result = await visit('apple', apple.addAccount(), { beside: { code: 'wrong' } });
  expect([result.error, result.code]).toEqual(['provider_failed', undefined]);
});

test('a return address must be on the list', async () => {
  const { status, data } = await server.anonymous.send(startProviderSignIn, {
    params: { provider: 'google' },
    query: { challenge: 'a'.repeat(43), returnUrl: `${server.url}/elsewhere` },
  });
  expect([status, data.error.fields.returnUrl]).toEqual([
    422,
    expect.stringMatching(/RETURN_URLS/),
  ]);
});

test('only a provider that is set up is offered, and one that fails leads back to the app', async () => {
  const other = await startTestServer({ ...google.settings, GOOGLE_SIGN_IN_ISSUER: server.url });
  expect((await other.anonymous.call(listSignInProviders)).items).toEqual(['google']);
  expect((await visit('google', '', { url: other.url })).error).toBe('provider_failed');
  await other.close();
});

test.each([
  [{ GOOGLE_SIGN_IN_CLIENT_ID: 'id' }, /GOOGLE_SIGN_IN_CLIENT_SECRET: is needed/],
  [{ ...apple.settings, APPLE_SIGN_IN_PRIVATE_KEY: 'key.p8' }, /PRIVATE_KEY: must be the text/],
  [{ SIGN_IN_RETURN_URLS: 'not an address' }, /SIGN_IN_RETURN_URLS/],
])('bad settings stop the server, naming the cause (%#)', async (settings, cause) => {
  await expect(startTestServer(settings)).rejects.toThrow(cause);
});
