import type { SignInProvider } from '@receptionist/contract';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { tokenRevocation } from 'openid-client';
import type { Db } from '../../platform/database/engine';
import type { Tables } from '../../platform/database/tables';
import { enqueue, type Job } from '../../platform/jobs';
import { unseal } from '../../platform/seal';
import { connectTo, providersOf } from './providers';

export const REFRESH_TOKEN_SEAL = 'providerRefreshToken';

/** Apple requires this of an app when one of its accounts is deleted. */
export const revocation: Job<{ provider: SignInProvider; sealedToken: string }> = {
  kind: 'revokeSignIn',
  maxAttempts: 20,
  async run({ services }, { payload }) {
    const provider = providersOf(services)[payload.provider];
    if (!provider) throw new Error(`Sign-in with ${payload.provider} is no longer set up.`);
    const token = unseal<string>(services.secrets, REFRESH_TOKEN_SEAL, payload.sealedToken);
    await tokenRevocation(await connectTo(provider), token, { token_type_hint: 'refresh_token' });
  },
};

/** Unlinks provider accounts, and has the tokens that were kept for them revoked. */
export async function dropIdentities(
  db: Db,
  which: ExpressionOrFactory<Tables, 'identities', SqlBool>,
): Promise<void> {
  const dropped = await db
    .deleteFrom('identities')
    .where(which)
    .returning(['provider', 'sealedToken'])
    .execute();
  for (const { provider, sealedToken } of dropped) {
    if (sealedToken) await enqueue(db, revocation, { provider, sealedToken });
  }
}
