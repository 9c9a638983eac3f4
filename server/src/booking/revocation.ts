import type { Job } from '../platform/jobs';
import { findScope, type Writer } from '../platform/scope';
import { unseal } from '../platform/seal';
import { CREDENTIALS_SEAL, readLink } from './link';
import { revokeToken } from './providers/googleOAuth';
import type { Credentials } from './providers/provider';
import { calendarSettings } from './settings';

export const googleRevocation: Job<{ sealedCredentials: string }> = {
  kind: 'revokeGoogleCalendar',
  maxAttempts: 12,
  async run(platform, { businessId, payload }) {
    const { services } = platform;
    const scope = await findScope(platform, businessId ?? '');
    // Google ends the whole grant, which would take a newer token along.
    if (scope && (await readLink(scope))?.provider === 'google') return;
    const { refreshToken } = unseal<Credentials>(
      services.secrets,
      CREDENTIALS_SEAL,
      payload.sealedCredentials,
    );
    if (refreshToken) await revokeToken(calendarSettings(services), refreshToken);
  },
};

/** Call it before the link is forgotten. The other providers' keys are their owners' to revoke. */
export async function giveUpGoogleAccess(writer: Writer): Promise<void> {
  const link = await readLink(writer);
  if (link?.provider === 'google' && link.sealedCredentials) {
    await writer.enqueue(googleRevocation, { sealedCredentials: link.sealedCredentials });
  }
}
