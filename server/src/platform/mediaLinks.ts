import {
  endpoint,
  HOUR_MS,
  idSchema,
  isoInstant,
  type MediaLink,
  problem,
} from '@receptionist/contract';
import { z } from 'zod';
import { ApiError, notFound } from './errors';
import { route } from './http/route';
import { findScope } from './scope';
import { sameSecret } from './secrets';
import type { Services } from './services';

// The names that both phones' players expect.
const AUDIO_TYPES: Record<string, string | undefined> = {
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
  wav: 'audio/wav',
};

function signatureOf({ secrets }: Services, key: string, expires: number): string {
  return secrets.sign('media', `${key}:${expires}`);
}

export function mediaLink(services: Services, key: string): MediaLink {
  const expires = Date.now() + HOUR_MS;
  const query = `expires=${expires}&signature=${signatureOf(services, key, expires)}`;
  return { url: `${services.publicUrl()}/media/${key}?${query}`, expiresAt: isoInstant(expires) };
}

const getMedia = endpoint({
  method: 'GET',
  path: '/media/:businessId/:file',
  access: 'public',
  summary: 'A recording or document at its signed address. Takes byte ranges',
  params: z.object({ businessId: idSchema, file: z.string() }),
  query: z.object({ expires: z.coerce.number().catch(0), signature: z.string().catch('') }),
});

export const mediaRoute = route(
  getMedia,
  async ({ platform, params, query, reply }) => {
    const key = `${params.businessId}/${params.file}`;
    const isSigned = sameSecret(
      query.signature,
      signatureOf(platform.services, key, query.expires),
    );
    if (!isSigned || query.expires <= Date.now()) {
      throw new ApiError(403, problem('link_expired', 'This address has expired or is not valid.'));
    }
    if (!(await findScope(platform, params.businessId))) throw notFound();
    const audioType = AUDIO_TYPES[key.slice(-3)];
    if (audioType) reply.type(audioType);
    return reply
      .header('cache-control', 'private, max-age=3600')
      .sendFile(key, platform.services.media.root, {
        cacheControl: false,
        contentType: !audioType,
      });
  },
  { unlimited: true },
);
