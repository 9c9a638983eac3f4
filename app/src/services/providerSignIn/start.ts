import { pathOf, type SignInProvider, startProviderSignIn } from '@receptionist/contract';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { http } from '../api';
import { returnUrl, visit } from './browser';
import type { BrowserReturn } from './browserReturn';

async function challengeOf(verifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

export async function visitProvider(provider: SignInProvider): Promise<BrowserReturn | undefined> {
  const verifier = randomUUID() + randomUUID();
  const url = http.getUri({
    url: pathOf(startProviderSignIn, { provider }),
    params: { challenge: await challengeOf(verifier), returnUrl: returnUrl() },
  });
  return visit(url, verifier);
}
