import { createHash } from 'node:crypto';
import { problem } from '@receptionist/contract';
import { z } from 'zod';
import { ApiError } from '../../platform/errors';
import type { CalendarSettings } from '../settings';
import { ask, NeedsReconnecting } from './provider';

const SCOPES = ['calendar.freebusy', 'calendar.events.owned'].map(
  (name) => `https://www.googleapis.com/auth/${name}`,
);

export function googleUrl(settings: CalendarSettings, host: string, path: string): string {
  return `${settings.GOOGLE_CALENDAR_API_URL ?? `https://${host}`}${path}`;
}

export interface Consent {
  redirectUri: string;
  verifier: string;
}

export function consentUrl(
  settings: CalendarSettings,
  { redirectUri, verifier }: Consent,
  state: string,
): string {
  const query = new URLSearchParams({
    client_id: settings.GOOGLE_CALENDAR_CLIENT_ID ?? '',
    redirect_uri: redirectUri,
    response_type: 'code',
    scope: SCOPES.join(' '),
    state,
    access_type: 'offline',
    // Without it only the first grant yields a refresh token.
    prompt: 'consent',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  return `${googleUrl(settings, 'accounts.google.com', '/o/oauth2/v2/auth')}?${query}`;
}

async function requestToken(settings: CalendarSettings, grant: Record<string, string>) {
  const body = new URLSearchParams({
    ...grant,
    client_id: settings.GOOGLE_CALENDAR_CLIENT_ID ?? '',
    client_secret: settings.GOOGLE_CALENDAR_CLIENT_SECRET ?? '',
  });
  const answer = await ask(settings, googleUrl(settings, 'oauth2.googleapis.com', '/token'), {
    body,
  });
  if (answer.status === 400 && answer.text.includes('invalid_grant')) throw new NeedsReconnecting();
  return answer;
}

export async function refreshTokenFor(
  settings: CalendarSettings,
  { redirectUri, verifier }: Consent,
  code: string,
): Promise<string> {
  const answer = await requestToken(settings, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: redirectUri,
    code_verifier: verifier,
  });
  const { refresh_token: refreshToken, scope } = answer.as(
    z.object({ refresh_token: z.string(), scope: z.string() }),
  );
  if (SCOPES.every((needed) => scope.split(' ').includes(needed))) return refreshToken;
  throw new ApiError(
    422,
    problem(
      'calendar_scope_missing',
      "Tick both permissions on Google's page: availability and events.",
    ),
  );
}

export async function accessTokenFor(
  settings: CalendarSettings,
  refreshToken: string,
): Promise<string> {
  const answer = await requestToken(settings, {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
  return answer.as(z.object({ access_token: z.string() })).access_token;
}

export async function revokeToken(settings: CalendarSettings, token: string): Promise<void> {
  const answer = await ask(settings, googleUrl(settings, 'oauth2.googleapis.com', '/revoke'), {
    body: new URLSearchParams({ token }),
  });
  // 400 means that it has expired or was revoked already.
  if (answer.status !== 400) answer.as(z.unknown());
}
