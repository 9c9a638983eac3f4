import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { type Config, prepareFolder } from './config';
import { SetupError } from './errors';

export const SECRETS_FILE = 'secrets.json';

const storedSchema = z.object({
  SECRET_KEY: z.string().min(1),
  AGENT_KEY: z.string().min(1),
  OPERATOR_KEY: z.string().min(1),
  GATEWAY_SECRET: z.string().min(1),
});
type StoredSecrets = z.infer<typeof storedSchema>;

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

function generateSecrets(file: string): void {
  const secrets: StoredSecrets = {
    SECRET_KEY: randomToken(),
    AGENT_KEY: randomToken(),
    OPERATOR_KEY: randomToken(),
    GATEWAY_SECRET: `whsec_${randomBytes(32).toString('base64')}`,
  };
  writeSecrets(`${file}.new`, secrets);
  renameSync(`${file}.new`, file);
}

/** Saves the four keys of `secrets`, readable by this user alone. */
export function writeSecrets(file: string, secrets: StoredSecrets): void {
  writeFileSync(file, JSON.stringify(storedSchema.parse(secrets), null, 2), {
    mode: 0o600,
    flush: true,
  });
}

function generatedSecrets(config: Config): StoredSecrets {
  const file = join(config.DATA_DIR, SECRETS_FILE);
  if (!existsSync(file)) {
    prepareFolder(config, 'DATA_DIR');
    generateSecrets(file);
  }
  const text = readFileSync(file, 'utf8');
  try {
    return storedSchema.parse(JSON.parse(text));
  } catch {
    throw new SetupError(`${file} is damaged. Restore it from a backup.`);
  }
}

/** Each secret is its setting, or else the one generated at first start. */
export function loadSecrets(config: Config): Secrets {
  const generated = generatedSecrets(config);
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
