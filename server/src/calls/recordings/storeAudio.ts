import { createHash } from 'node:crypto';
import { MOST_RECORDING_MEGABYTES, problem } from '@receptionist/contract';
import { parseFile } from 'music-metadata';
import { ApiError } from '../../platform/errors';
import type { Reader } from '../../platform/scope';
import { asPcm, readWavLayout } from './wav';

const unplayable = problem(
  'bad_recording',
  'Send the audio itself as the body: MP3, M4A (AAC) or WAV (PCM, μ-law or A-law).',
);

async function compressedExtension(path: string): Promise<string> {
  const metadata = await parseFile(path, { skipCovers: true }).catch(() => undefined);
  const { container = '', codec = '', hasVideo } = metadata?.format ?? {};
  if (container === 'MPEG' && codec.endsWith('Layer 3')) return 'mp3';
  // AAC outside an MP4 container is just "AAC", and Android cannot seek in it.
  if (codec.startsWith('MPEG-4/AAC') && !hasVideo) return 'm4a';
  throw new ApiError(415, unplayable);
}

/** Saves audio in a form that both phones play, known by its content. `digest` is of the bytes as sent. */
export async function storeAudio(
  { business, services: { media } }: Reader,
  bytes: AsyncIterable<Uint8Array>,
): Promise<{ key: string; digest: string }> {
  const hash = createHash('sha256');
  async function* hashed(): AsyncGenerator<Uint8Array> {
    for await (const chunk of bytes) {
      hash.update(chunk);
      yield chunk;
    }
  }
  const draft = await media.receive(business.id, hashed(), MOST_RECORDING_MEGABYTES);
  try {
    const path = media.pathOf(draft);
    const wav = await readWavLayout(path);
    const extension = wav ? 'wav' : await compressedExtension(path);
    const playable =
      wav && wav.encoding !== 'plain'
        ? await media.receive(business.id, asPcm(path, wav), Infinity)
        : draft;
    return { key: await media.keep(playable, extension), digest: hash.digest('base64url') };
  } finally {
    await media.remove(draft);
  }
}
