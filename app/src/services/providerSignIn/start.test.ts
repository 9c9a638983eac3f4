import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { serverAddress } from '../serverAddress';
import { proofOf } from './browserReturn';
import { visitProvider } from './start';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
  digestStringAsync: async (algorithm, text, { encoding }) =>
    require('node:crypto').createHash(algorithm).update(text).digest(encoding),
}));

const browser = jest.mocked(openAuthSessionAsync);
const RETURN_URL = 'aireceptionist://signed-in';

test("a phone's browser gets the challenge, and the verifier stays in the app", async () => {
  browser.mockResolvedValue({ type: 'success', url: `${RETURN_URL}?code=once` });
  const { code, verifier } = proofOf((await visitProvider('apple'))!)!;
  const [opened, awaited] = browser.mock.calls[0];
  const { origin, pathname, searchParams } = new URL(opened);
  expect([code, awaited]).toEqual(['once', RETURN_URL]);
  expect(origin + pathname).toBe(`${serverAddress}/auth/providers/apple/start`);
  expect(Object.fromEntries(searchParams)).toEqual({
    challenge: createHash('sha256').update(verifier).digest('base64url'),
    returnUrl: RETURN_URL,
  });
});

test('closing the browser or declining is no failure, and anything else is', async () => {
  browser.mockResolvedValue({ type: 'cancel' } as never);
  expect(await visitProvider('google')).toBeUndefined();
  const returned = (error) => ({ url: `${RETURN_URL}?error=${error}`, verifier: '' });
  expect(proofOf(returned('cancelled'))).toBeUndefined();
  expect(() => proofOf(returned('provider_failed'))).toThrow('The provider failed.');
});
