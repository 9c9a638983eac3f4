import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import {
  getMe,
  languages,
  login,
  MINUTE_MS,
  requestPasswordReset,
  resetPassword,
} from '@receptionist/contract';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test, vi } from 'vitest';
import { apiClient, PASSWORD } from '../../../testing/apiClient';
import { freePort } from '../../../testing/postgres';
import { startTestServer, testServer } from '../testing/testServer';

const inbox: { to: string; source: string }[] = [];
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, { envelope }, done) {
    inbox.push({
      to: envelope.rcptTo[0].address,
      source: (await text(stream)).replace(/=\r\n/g, ''),
    });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
const server = testServer({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
afterAll(() => void smtp.close());

const ask = (email, on = server, language = 'en') =>
  on.anonymous.send(requestPasswordReset, { body: { email, language } });
const reset = (email, code) =>
  server.anonymous.send(resetPassword, { body: { email, code, password: 'a new password' } });

async function mailedCode(email, language = 'en') {
  await ask(email, server, language);
  await server.jobs.drain();
  expect(inbox.at(-1)!.to).toBe(email);
  return /: (\d{8})\r\n/.exec(inbox.at(-1)!.source)![1];
}

test('the emailed code sets a password once, and ends the other sign-ins', async () => {
  const { email, send } = await server.signUp();
  const code = await mailedCode(email);
  const { data } = await reset(` ${email.toUpperCase()}`, `${code.slice(0, 4)} ${code.slice(4)}`);
  expect((await apiClient(server.url, data.accessToken).call(getMe)).user.email).toBe(email);
  expect((await send(getMe)).status).toBe(401);
  expect((await reset(email, code)).status).toBe(422);
  const signIn = (password) => server.anonymous.send(login, { body: { email, password } });
  expect([(await signIn(PASSWORD)).status, (await signIn('a new password')).status]).toEqual([
    401, 200,
  ]);
});

test('each language has its own mail', async () => {
  const subjects = new Set();
  for (const language of languages) {
    await mailedCode((await server.signUp()).email, language);
    subjects.add(/^Subject: .*/m.exec(inbox.at(-1)!.source)![0]);
  }
  expect(subjects.size).toBe(7);
});

test('a code ends after fifteen minutes or with the next one, and fits no other account', async () => {
  const [{ email }, other] = [await server.signUp(), await server.signUp()];
  const [replaced, latest] = [await mailedCode(email), await mailedCode(email)];
  expect((await reset(email, replaced)).status).toBe(422);
  expect((await reset(other.email, latest)).status).toBe(422);
  vi.setSystemTime(Date.now() + 15 * MINUTE_MS);
  expect((await reset(email, latest)).data.error.fields.code).toMatch(/expired/);
});

test('an address with no account gets the same answers and limits, and no mail', async () => {
  async function answersFor(email) {
    const answers: any[] = [];
    for (let time = 0; time < 6; time++) answers.push(await ask(email), await reset(email, '1'));
    return answers.map(({ status, data }) => [status, data.error?.code ?? data]);
  }
  const known = await answersFor((await server.signUp()).email);
  expect(await answersFor('nobody@example.com')).toEqual(known);
  expect(known.slice(-4).map(([status]) => status)).toEqual([200, 422, 429, 429]);
  await server.jobs.drain();
  expect(inbox.map(({ to }) => to)).not.toContain('nobody@example.com');
});

test('a loopback server with no SMTP server prints the mail, and says so', async () => {
  const local = await startTestServer();
  const { email } = await local.signUp();
  expect((await ask(email, local)).data).toEqual({ delivery: 'terminal' });
  expect(local.printed).toEqual([expect.stringContaining(`Mail to ${email}`)]);
  await local.close();
});

test.each([
  ['is not set', async () => ({ PUBLIC_URL: 'https://receptionist.example' }), /SMTP_URL/],
  [
    'is down',
    async () => ({ SMTP_URL: `smtp://127.0.0.1:${await freePort()}` }),
    /SMTP server failed/,
  ],
])('when the SMTP server %s, the answer is 503', async (_state, settings, cause) => {
  const other = await startTestServer({ ...(await settings()), LOG_LEVEL: 'silent' });
  const { status, data } = await ask((await other.signUp()).email, other);
  expect([status, data.error.message]).toEqual([503, expect.stringMatching(cause)]);
  await other.close();
});
