import type { ProviderProof } from '@receptionist/contract';
import { ApiFailure } from '../failure';

/** The address at which the browser came back, and the PKCE verifier with which it left. */
export interface BrowserReturn {
  url: string;
  verifier: string;
}

/** Undefined when the person declined at the provider. */
export function proofOf({ url, verifier }: BrowserReturn): ProviderProof | undefined {
  const result = new URL(url).searchParams;
  const code = result.get('code');
  if (code) return { code, verifier };
  if (result.get('error') === 'cancelled') return undefined;
  throw new ApiFailure(502, { code: 'provider_failed', message: 'The provider failed.' });
}
