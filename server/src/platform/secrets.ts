import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from './config';

export const SECRETS_FILE = 'secrets.json';

interface StoredSecrets {
  SECRET_KEY: string;
  AGENT_KEY: string;
  OPERATOR_KEY: string;
  GATEWAY_SECRET: string;
}

export interface Secrets extends StoredSecrets {
  /** A 32-byte key for one purpose, so that nothing signed for one use passes for another. */
  keyFor(purpose: string): Buffer;
  /** A keyed digest of `value` for one purpose, in base64url. */
  sign(purpose: string, value: string): string;
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function sameSecret(given: string, expected: string): boolean {
  const digest = (value: string) => createHash('sha256').update(value).digest();
  return timingSafeEqual(digest(given), digest(expected));
}

function generatedSecrets(dataDir: string): StoredSecrets {
  const file = join(dataDir, SECRETS_FILE);
  if (!existsSync(file)) {
    const secrets: StoredSecrets = {
      SECRET_KEY: randomToken(),
      AGENT_KEY: randomToken(),
      OPERATOR_KEY: randomToken(),
      GATEWAY_SECRET: `whsec_${randomBytes(32).toString('base64')}`,
    };
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(`${file}.new`, JSON.stringify(secrets, null, 2), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  return JSON.parse(readFileSync(file, 'utf8')) as StoredSecrets;
}

/** Each secret is its setting, or else the one generated at first start. */
export function loadSecrets(config: Config): Secrets {
  const generated = generatedSecrets(config.DATA_DIR);
  const SECRET_KEY = config.SECRET_KEY ?? generated.SECRET_KEY;
  const keyFor = (purpose: string) => createHmac('sha256', SECRET_KEY).update(purpose).digest();
  return {
    SECRET_KEY,
    AGENT_KEY: config.AGENT_KEY ?? generated.AGENT_KEY,
    OPERATOR_KEY: config.OPERATOR_KEY ?? generated.OPERATOR_KEY,
    GATEWAY_SECRET: config.GATEWAY_SECRET ?? generated.GATEWAY_SECRET,
    keyFor,
    sign: (purpose, value) =>
      createHmac('sha256', keyFor(purpose)).update(value).digest('base64url'),
  };
}
