import { seal, unseal } from '../../platform/seal';
import { randomToken } from '../../platform/secrets';
import type { Platform } from '../../platform/services';

export interface OneTimeKeys<Value> {
  /** Stores the value, encrypted, and gives the random key to it. */
  issue(platform: Platform, value: Value): Promise<string>;
  /** Gives the value once, and not after its time is up. */
  redeem(platform: Platform, key: string): Promise<Value | undefined>;
}

export function oneTimeKeys<Value>(purpose: string, lifeMs: number): OneTimeKeys<Value> {
  return {
    async issue({ db, services: { secrets } }, value) {
      const key = randomToken();
      const now = Date.now();
      await db.deleteFrom('signInFlows').where('expiresAt', '<=', now).execute();
      await db
        .insertInto('signInFlows')
        .values({
          keyDigest: secrets.sign(purpose, key),
          sealed: seal(secrets, purpose, value),
          expiresAt: now + lifeMs,
        })
        .execute();
      return key;
    },
    async redeem({ db, services: { secrets } }, key) {
      const row = await db
        .deleteFrom('signInFlows')
        .where('keyDigest', '=', secrets.sign(purpose, key))
        .where('expiresAt', '>', Date.now())
        .returning('sealed')
        .executeTakeFirst();
      return row && unseal<Value>(secrets, purpose, row.sealed);
    },
  };
}
