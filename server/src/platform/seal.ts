import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Secrets } from './secrets';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts a JSON value for storage. It opens only with the same `SECRET_KEY` and `purpose`. */
export function seal(secrets: Secrets, purpose: string, value: unknown): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, secrets.keyFor(`seal:${purpose}`), iv);
  const encrypted = [cipher.update(JSON.stringify(value)), cipher.final()];
  return Buffer.concat([iv, ...encrypted, cipher.getAuthTag()]).toString('base64url');
}

/** Throws if the text was changed. */
export function unseal<Value>(secrets: Secrets, purpose: string, sealed: string): Value {
  const bytes = Buffer.from(sealed, 'base64url');
  const key = secrets.keyFor(`seal:${purpose}`);
  const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const plain = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
  return JSON.parse(Buffer.concat(plain).toString()) as Value;
}
