import { z } from 'zod';
import { endpoint } from '../common/endpoint';
import { listOf, text } from '../common/fields';
import { tokensSchema } from './session';

export const signInProviders = ['apple', 'google'] as const;
const providerSchema = z.enum(signInProviders);
export type SignInProvider = z.infer<typeof providerSchema>;

/** Where in the app a sign-in through the browser ends. */
export const SIGN_IN_RETURN_PATH = 'signed-in';

const providerParams = z.object({ provider: providerSchema });

export const listSignInProviders = endpoint({
  method: 'GET',
  path: '/auth/providers',
  access: 'public',
  summary: 'The sign-in providers that the operator has set up',
  reply: listOf(providerSchema),
});

export const startProviderSignIn = endpoint({
  method: 'GET',
  path: '/auth/providers/:provider/start',
  access: 'public',
  summary: 'Open in a browser. It ends at `returnUrl`, with a one-time `code` or an `error`',
  params: providerParams,
  query: z.object({
    challenge: z.string().regex(/^[\w-]{43}$/, 'Use the S256 challenge of a PKCE verifier.'),
    returnUrl: text(1, 500),
  }),
});

const proofSchema = z.object({ code: text(1, 100), verifier: text(43, 128) });
export type ProviderProof = z.infer<typeof proofSchema>;

export const loginWithProvider = endpoint({
  method: 'POST',
  path: '/auth/exchange',
  access: 'public',
  summary: 'Trade the one-time code and its PKCE verifier for tokens',
  body: proofSchema,
  reply: tokensSchema,
});

export const listIdentities = endpoint({
  method: 'GET',
  path: '/me/identities',
  access: 'user',
  summary: 'The provider accounts that are linked to this sign-in',
  reply: listOf(z.object({ provider: providerSchema, email: z.string().nullable() })),
  staleOn: ['team'],
});

export const linkIdentity = endpoint({
  method: 'POST',
  path: '/me/identities',
  access: 'user',
  summary: 'Link the provider account behind a one-time code to this sign-in',
  body: proofSchema,
});

export const unlinkIdentity = endpoint({
  method: 'DELETE',
  path: '/me/identities/:provider',
  access: 'user',
  summary: 'Unlink a provider account, unless it is the only way to sign in',
  params: providerParams,
});
