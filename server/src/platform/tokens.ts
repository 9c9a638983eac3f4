import { webcrypto } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@receptionist/contract';
import { jwtVerify, SignJWT } from 'jose';
import type { Secrets } from './secrets';

type TokenKind = 'access' | 'refresh';

export const TOKEN_LIFE_MS: Record<TokenKind, number> = {
  access: 15 * MINUTE_MS,
  refresh: 90 * DAY_MS,
};

interface Claims {
  userId: string;
  sessionId: string;
  generation: number;
}

const importedKeys = new WeakMap<Secrets, Promise<webcrypto.CryptoKey>>();

// Importing a key costs more than checking a signature with it.
function keyOf(secrets: Secrets): Promise<webcrypto.CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key =
    importedKeys.get(secrets) ??
    webcrypto.subtle.importKey('raw', secrets.keyFor('tokens'), algorithm, false, [
      'sign',
      'verify',
    ]);
  importedKeys.set(secrets, key);
  return key;
}

export async function signToken(
  secrets: Secrets,
  kind: TokenKind,
  claims: Claims,
): Promise<string> {
  return new SignJWT({ sid: claims.sessionId, gen: claims.generation })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(claims.userId)
    .setAudience(kind)
    .setExpirationTime(new Date(Date.now() + TOKEN_LIFE_MS[kind]))
    .sign(await keyOf(secrets));
}

/** Undefined for a token that is forged, expired or of the other kind. */
export async function readToken(
  secrets: Secrets,
  kind: TokenKind,
  token: string,
): Promise<(Claims & { expiresAt: number }) | undefined> {
  type Payload = { sub: string; sid: string; gen: number; exp: number };
  const options = { audience: kind, algorithms: ['HS256'] };
  const verified = await jwtVerify<Payload>(token, await keyOf(secrets), options).catch(
    () => undefined,
  );
  if (!verified) return undefined;
  const { sub, sid, gen, exp } = verified.payload;
  return { userId: sub, sessionId: sid, generation: gen, expiresAt: exp * 1000 };
}
