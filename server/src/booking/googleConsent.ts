import { endpoint, MINUTE_MS, problem } from '@receptionist/contract';
import { z } from 'zod';
import { allowedReturnUrls } from '../accounts/social/settings';
import { ApiError, invalidFields } from '../platform/errors';
import { route } from '../platform/http/route';
import { seal, unseal } from '../platform/seal';
import { randomToken } from '../platform/secrets';
import type { Services } from '../platform/services';
import { type Consent, consentUrl, refreshTokenFor } from './providers/googleOAuth';
import { calendarSettings } from './settings';

const STATE_SEAL = 'googleConsent';
const CONSENT_LIFE_MS = 15 * MINUTE_MS;

interface Visit extends Consent {
  memberId: string;
  returnUrl: string;
  expiresAt: number;
}

const googleCallback = endpoint({
  method: 'GET',
  path: '/calendar/google/callback',
  access: 'public',
  summary: 'Where Google sends the browser, which goes on to the app',
  query: z.object({ state: z.string(), code: z.string().optional(), error: z.string().optional() }),
});

export function consentExpired(): ApiError {
  return new ApiError(
    422,
    problem('calendar_consent_expired', 'The connection to Google has timed out. Start again.'),
  );
}

function visitOf({ secrets }: Services, state: string): Visit {
  try {
    return unseal<Visit>(secrets, STATE_SEAL, state);
  } catch {
    throw consentExpired();
  }
}

export function beginConsent(
  services: Services,
  memberId: string,
  returnUrl: string,
): { url: string; state: string } {
  const settings = calendarSettings(services);
  if (!settings.GOOGLE_CALENDAR_CLIENT_ID) {
    throw new ApiError(
      409,
      problem('calendar_not_set_up', 'This server has no GOOGLE_CALENDAR_CLIENT_ID.'),
    );
  }
  if (!allowedReturnUrls(services).includes(returnUrl)) {
    throw invalidFields({
      returnUrl: problem('invalid', 'This address is not in SIGN_IN_RETURN_URLS.'),
    });
  }
  const redirectUri = services.publicUrl() + googleCallback.path;
  const visit: Visit = {
    memberId,
    returnUrl,
    redirectUri,
    verifier: randomToken(),
    expiresAt: Date.now() + CONSENT_LIFE_MS,
  };
  const state = seal(services.secrets, STATE_SEAL, visit);
  return { url: consentUrl(settings, visit, state), state };
}

/** Only the admin who began can finish, so a consent link sent to someone else connects nothing. */
export function finishConsent(
  services: Services,
  memberId: string,
  state: string,
  code: string,
): Promise<string> {
  const visit = visitOf(services, state);
  if (visit.memberId !== memberId || visit.expiresAt < Date.now()) throw consentExpired();
  return refreshTokenFor(calendarSettings(services), visit, code);
}

export const googleCallbackRoute = route(googleCallback, async ({ platform, query, reply }) => {
  const { code, error, state } = query;
  const result = code
    ? `code=${encodeURIComponent(code)}`
    : `error=${error === 'access_denied' ? 'cancelled' : 'failed'}`;
  return reply.redirect(`${visitOf(platform.services, state).returnUrl}?${result}`, 302);
});
