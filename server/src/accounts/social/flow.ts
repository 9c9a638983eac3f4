import {
  MINUTE_MS,
  type ParsedInputOf,
  problem,
  type ProviderProof,
  type SignInProvider,
  type startProviderSignIn,
} from '@receptionist/contract';
import * as oidc from 'openid-client';
import { ApiError, invalidFields, notFound } from '../../platform/errors';
import { sameSecret } from '../../platform/secrets';
import type { Platform, Services } from '../../platform/services';
import { oneTimeKeys } from './oneTimeKeys';
import { connectTo, type Profile, type Provider, providersOf } from './providers';
import { allowedReturnUrls } from './settings';

type AppRequest = ParsedInputOf<typeof startProviderSignIn>['query'];

interface Flow extends AppRequest {
  provider: SignInProvider;
  nonce: string;
  /** The server's own PKCE verifier, toward the provider. */
  verifier?: string;
}

export interface ProvenAccount extends Profile {
  provider: SignInProvider;
  subject: string;
  refreshToken?: string;
}

const states = oneTimeKeys<Flow>('signInState', 15 * MINUTE_MS);
const codes = oneTimeKeys<{ challenge: string; account: ProvenAccount }>('signInCode', MINUTE_MS);

// Apple's word for a refusal is its own.
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

const expired = () =>
  new ApiError(
    400,
    problem('sign_in_expired', 'This sign-in has expired. Start again in the app.'),
  );

function configured(services: Services, name: SignInProvider): Provider {
  const provider = providersOf(services)[name];
  if (!provider) throw notFound();
  return provider;
}

function callbackUrl(services: Services, name: SignInProvider): string {
  return `${services.publicUrl()}/auth/providers/${name}/callback`;
}

function backToApp(
  { returnUrl }: AppRequest,
  result: { code: string } | { error: string },
): string {
  return `${returnUrl}?${new URLSearchParams(result)}`;
}

function failed({ log }: Services, request: AppRequest, err: unknown): string {
  const cause = err instanceof oidc.ResponseBodyError ? err.error : undefined;
  log.warn({ err, cause }, 'sign-in provider failed');
  return backToApp(request, { error: 'provider_failed' });
}

/** Gives the address to which the browser goes next: the provider's, or the app's if that is down. */
export async function startFlow(
  platform: Platform,
  name: SignInProvider,
  request: AppRequest,
): Promise<string> {
  const { services } = platform;
  const provider = configured(services, name);
  if (!allowedReturnUrls(services).includes(request.returnUrl)) {
    throw invalidFields({
      returnUrl: problem('bad_return_url', 'Add this address to SIGN_IN_RETURN_URLS.'),
    });
  }
  const nonce = oidc.randomNonce();
  const verifier = provider.takesPkce ? oidc.randomPKCECodeVerifier() : undefined;
  const state = await states.issue(platform, { ...request, provider: name, nonce, verifier });
  try {
    return oidc.buildAuthorizationUrl(await connectTo(provider), {
      ...provider.parameters,
      redirect_uri: callbackUrl(services, name),
      state,
      nonce,
      ...(verifier && {
        code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      }),
    }).href;
  } catch (error) {
    return failed(services, request, error);
  }
}

async function proveAccount(
  services: Services,
  flow: Flow,
  callback: URLSearchParams,
): Promise<ProvenAccount> {
  const provider = configured(services, flow.provider);
  const tokens = await oidc.authorizationCodeGrant(
    await connectTo(provider),
    new URL(`${callbackUrl(services, flow.provider)}?${callback}`),
    {
      // The state has been checked already: it is what found the flow.
      expectedState: oidc.skipStateCheck,
      expectedNonce: flow.nonce,
      pkceCodeVerifier: flow.verifier,
    },
  );
  // Expecting a nonce makes the ID token required.
  const claims = tokens.claims() as oidc.IDToken;
  return {
    ...provider.profileOf(claims, callback),
    provider: flow.provider,
    subject: claims.sub,
    refreshToken: provider.needsRevoking ? tokens.refresh_token : undefined,
  };
}

/** Gives the app's address with a one-time code. Apple's POST carries no cookies, so none is used. */
export async function finishFlow(
  platform: Platform,
  name: SignInProvider,
  callback: URLSearchParams,
): Promise<string> {
  const flow = await states.redeem(platform, callback.get('state') ?? '');
  if (flow?.provider !== name) throw expired();
  if (CANCELLED.includes(callback.get('error') ?? '')) {
    return backToApp(flow, { error: 'cancelled' });
  }
  try {
    const account = await proveAccount(platform.services, flow, callback);
    const code = await codes.issue(platform, { challenge: flow.challenge, account });
    return backToApp(flow, { code });
  } catch (error) {
    return failed(platform.services, flow, error);
  }
}

/** Only the app that began the flow holds the verifier, so a code that another app caught is useless. */
export async function redeemProof(
  platform: Platform,
  { code, verifier }: ProviderProof,
): Promise<ProvenAccount> {
  const held = await codes.redeem(platform, code);
  const challenge = await oidc.calculatePKCECodeChallenge(verifier);
  if (!held || !sameSecret(challenge, held.challenge)) throw expired();
  return held.account;
}
