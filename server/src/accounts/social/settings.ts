import { createPrivateKey, type KeyObject } from 'node:crypto';
import { SIGN_IN_RETURN_PATH } from '@receptionist/contract';
import { z } from 'zod';
import { isLoopbackHost, readSettings } from '../../platform/config';
import type { Services } from '../../platform/services';

const APP_SCHEME = 'aireceptionist';

const needed = z.string("is needed with this provider's other settings");

const issuer = z
  .url()
  .pipe(
    z
      .string()
      .refine(
        (url) => url.startsWith('https:') || isLoopbackHost(new URL(url).hostname),
        'must be an https address',
      ),
  );

function ellipticKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    // Many hosts can keep a setting only on one line.
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    if (key.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
  } catch {
    // Named below, without OpenSSL's wording.
  }
  context.addIssue('must be the text of the .p8 key file');
  return z.NEVER;
}

const googleSchema = z.object({
  GOOGLE_SIGN_IN_CLIENT_ID: needed,
  GOOGLE_SIGN_IN_CLIENT_SECRET: needed,
  GOOGLE_SIGN_IN_ISSUER: issuer.default('https://accounts.google.com'),
});
export type GoogleSettings = z.infer<typeof googleSchema>;

const appleSchema = z.object({
  APPLE_SIGN_IN_CLIENT_ID: needed,
  APPLE_SIGN_IN_TEAM_ID: needed,
  APPLE_SIGN_IN_KEY_ID: needed,
  APPLE_SIGN_IN_PRIVATE_KEY: needed.transform(ellipticKey),
  APPLE_SIGN_IN_ISSUER: issuer.default('https://appleid.apple.com'),
});
export type AppleSettings = z.infer<typeof appleSchema>;

const returnSchema = z.object({
  SIGN_IN_RETURN_URLS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.url('must be addresses, separated by commas')))
    .default([]),
});

/** Undefined when none of the schema's settings is given; a part of them is a `SetupError`. */
function allOrNone<Schema extends z.ZodObject>(
  { config: { environment } }: Services,
  schema: Schema,
): z.output<Schema> | undefined {
  const isGiven = Object.keys(schema.shape).some((name) => environment[name]?.trim());
  return isGiven ? readSettings(schema, environment) : undefined;
}

export function googleSettings(services: Services): GoogleSettings | undefined {
  return allOrNone(services, googleSchema);
}

export function appleSettings(services: Services): AppleSettings | undefined {
  return allOrNone(services, appleSchema);
}

/** The only addresses to which a one-time code is ever sent. */
export function allowedReturnUrls(services: Services): string[] {
  return [
    `${APP_SCHEME}://${SIGN_IN_RETURN_PATH}`,
    `${services.publicUrl()}/app/${SIGN_IN_RETURN_PATH}`,
    ...readSettings(returnSchema, services.config.environment).SIGN_IN_RETURN_URLS,
  ];
}
