import { randomUUID } from 'node:crypto';
import { problem, type SignInProvider } from '@receptionist/contract';
import type { Db } from '../../platform/database/engine';
import { conflict } from '../../platform/errors';
import { seal } from '../../platform/seal';
import type { Platform } from '../../platform/services';
import type { ProvenAccount } from './flow';
import { dropIdentities, REFRESH_TOKEN_SEAL } from './revocation';

const PROVIDER_NAMES: Record<SignInProvider, string> = { apple: 'Apple', google: 'Google' };

/** What a new sign-in refreshes. A token is kept until the provider sends another. */
function latestOf({ services }: Platform, { email, refreshToken }: ProvenAccount) {
  const sealedToken = refreshToken && seal(services.secrets, REFRESH_TOKEN_SEAL, refreshToken);
  return { email: email ?? null, sealedToken };
}

async function holderOf(platform: Platform, account: ProvenAccount): Promise<string | undefined> {
  const identity = await platform.db
    .updateTable('identities')
    .set(latestOf(platform, account))
    .where('provider', '=', account.provider)
    .where('subject', '=', account.subject)
    .returning('userId')
    .executeTakeFirst();
  return identity?.userId;
}

export async function linkAccount(
  platform: Platform,
  userId: string,
  account: ProvenAccount,
): Promise<void> {
  const { provider, subject } = account;
  const added = await platform.db
    .insertInto('identities')
    .values({ userId, provider, subject, ...latestOf(platform, account) })
    .onConflict((clash) => clash.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (added || (await holderOf(platform, account)) === userId) return;
  throw conflict(
    problem(
      'identity_taken',
      'This account belongs to another sign-in, or yours is linked to a different one.',
    ),
  );
}

async function isEmailTaken(db: Db, email: string): Promise<boolean> {
  const owner = db.selectFrom('users').select('id').where('email', '=', email);
  return (await owner.executeTakeFirst()) !== undefined;
}

/**
 * The user whom a provider account signs in, made at its first use. A matching email address never
 * joins two accounts, because anyone can register an address that is not theirs.
 */
export async function userFor(platform: Platform, account: ProvenAccount): Promise<string> {
  const known = await holderOf(platform, account);
  if (known) return known;
  const { email, vouchesForEmail } = account;
  return platform.db.transaction().execute(async (db) => {
    const id = randomUUID();
    const isFree = !email || !(await isEmailTaken(db, email));
    const created =
      isFree &&
      (await db
        .insertInto('users')
        .values({
          id,
          email: vouchesForEmail ? email : null,
          name: account.name ?? email?.split('@')[0] ?? PROVIDER_NAMES[account.provider],
          createdAt: Date.now(),
        })
        .onConflict((clash) => clash.doNothing())
        .returning('id')
        .executeTakeFirst());
    if (!created) {
      throw conflict(
        problem(
          'link_first',
          'This email address already has an account. Sign in to it, then link this one in your profile.',
        ),
      );
    }
    await linkAccount({ ...platform, db }, id, account);
    return id;
  });
}

export function identitiesOf(db: Db, userId: string) {
  return db
    .selectFrom('identities')
    .select(['provider', 'email'])
    .where('userId', '=', userId)
    .execute();
}

export function unlinkAccount(
  platform: Platform,
  userId: string,
  provider: SignInProvider,
): Promise<void> {
  return platform.db.transaction().execute(async (db) => {
    const row = db.selectFrom('users').select('passwordHash').where('id', '=', userId);
    const locked = platform.services.engine.locksRows ? row.forNoKeyUpdate() : row;
    const { passwordHash } = await locked.executeTakeFirstOrThrow();
    await dropIdentities(db, (identity) => identity.and({ userId, provider }));
    if (!passwordHash && (await identitiesOf(db, userId)).length === 0) {
      throw conflict(problem('last_sign_in', 'This is your only way to sign in.'));
    }
  });
}
