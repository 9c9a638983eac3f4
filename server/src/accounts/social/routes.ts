import {
  endpoint,
  linkIdentity,
  listIdentities,
  listSignInProviders,
  loginWithProvider,
  signInProviders,
  startProviderSignIn,
  unlinkIdentity,
} from '@receptionist/contract';
import { z } from 'zod';
import { type Route, route } from '../../platform/http/route';
import { startSession } from '../sessions';
import { finishFlow, redeemProof, startFlow } from './flow';
import { identitiesOf, linkAccount, unlinkAccount, userFor } from './identities';
import { providersOf } from './providers';

const SEE_OTHER = 303;

const callback = {
  path: '/auth/providers/:provider/callback',
  access: 'public',
  summary: 'Where the provider sends the browser back: Google by GET, Apple by a form',
  params: startProviderSignIn.params,
} as const;
const answer = z.object({ state: z.string() }).catchall(z.string());

export const socialRoutes: Route[] = [
  route(listSignInProviders, async ({ platform }) => {
    const providers = providersOf(platform.services);
    return { items: signInProviders.filter((name) => providers[name]) };
  }),
  route(startProviderSignIn, async ({ platform, params, query, reply }) =>
    reply.redirect(await startFlow(platform, params.provider, query), SEE_OTHER),
  ),
  route(
    endpoint({ ...callback, method: 'GET', query: answer }),
    async ({ platform, params, query, reply }) =>
      reply.redirect(
        await finishFlow(platform, params.provider, new URLSearchParams(query)),
        SEE_OTHER,
      ),
  ),
  route(
    endpoint({ ...callback, method: 'POST', body: answer }),
    async ({ platform, params, body, reply }) =>
      reply.redirect(
        await finishFlow(platform, params.provider, new URLSearchParams(body)),
        SEE_OTHER,
      ),
    { takes: 'form' },
  ),
  route(loginWithProvider, async ({ platform, body }) =>
    startSession(platform, await userFor(platform, await redeemProof(platform, body))),
  ),
  route(listIdentities, async ({ platform, user }) => ({
    items: await identitiesOf(platform.db, user.id),
  })),
  route(linkIdentity, async ({ platform, user, body }) =>
    linkAccount(platform, user.id, await redeemProof(platform, body)),
  ),
  route(unlinkIdentity, ({ platform, user, params }) =>
    unlinkAccount(platform, user.id, params.provider),
  ),
];
