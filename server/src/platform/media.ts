import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, opendir, readdir, rename, rm, stat } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { HOUR_MS, idSchema, problem } from '@receptionist/contract';
import { ApiError } from './errors';

const MEGABYTE = 1024 * 1024;
export const DRAFT_LIFE_MS = HOUR_MS;

/** Refuses a size past the limit. */
function checkFileSize(bytes: number, maxMegabytes: number): void {
  if (bytes <= maxMegabytes * MEGABYTE) return;
  throw new ApiError(
    413,
    problem('file_too_large', `The file is over the limit of ${maxMegabytes} MB.`, {
      maxMegabytes,
    }),
  );
}

/** A request's body, refused before it is read when `Content-Length` is past the limit. */
export function uploadedBytes(
  request: IncomingMessage,
  maxMegabytes: number,
): AsyncIterable<Uint8Array> {
  checkFileSize(Number(request.headers['content-length'] ?? 0), maxMegabytes);
  return (async function* () {
    try {
      // The connection must outlive a refusal in mid-stream, or the sender would never read it.
      yield* request.iterator({ destroyOnReturn: false });
    } finally {
      request.resume();
    }
  })();
}

/** Recordings and documents, in a folder for each business. A key is a path below the media folder. */
export class MediaStore {
  private readonly draftsInUse = new Set<string>();

  constructor(readonly root: string) {}

  pathOf(key: string): string {
    return join(this.root, key);
  }

  /** Streams to a draft that has reached the disk when this resolves. Follow with `keep` or `remove`. */
  async receive(
    businessId: string,
    bytes: AsyncIterable<Uint8Array>,
    maxMegabytes: number,
  ): Promise<string> {
    const key = `${businessId}/${randomUUID()}.draft`;
    const path = this.pathOf(key);
    async function* limited(): AsyncGenerator<Uint8Array> {
      let size = 0;
      for await (const chunk of bytes) {
        size += chunk.length;
        checkFileSize(size, maxMegabytes);
        yield chunk;
      }
    }
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    this.draftsInUse.add(key);
    try {
      await pipeline(limited, createWriteStream(path, { mode: 0o600, flush: true }));
    } catch (error) {
      await this.remove(key);
      throw error;
    }
    return key;
  }

  /** Gives a draft its lasting key, which ends in the true extension because iOS plays nothing else. */
  async keep(draftKey: string, extension: string): Promise<string> {
    const key = draftKey.replace(/draft$/, extension);
    await rename(this.pathOf(draftKey), this.pathOf(key));
    this.draftsInUse.delete(draftKey);
    // A rename is durable only once its folder is synced, which Windows neither needs nor allows.
    if (process.platform !== 'win32') {
      const folder = await open(dirname(this.pathOf(key)));
      await folder.sync().finally(() => folder.close());
    }
    return key;
  }

  /** Removes what a crash left half written. A draft that another server is still writing is recent. */
  async removeAbandonedDrafts(): Promise<void> {
    for (const folder of await readdir(this.root, { withFileTypes: true })) {
      if (!folder.isDirectory() || !idSchema.safeParse(folder.name).success) continue;
      for await (const { name } of await opendir(this.pathOf(folder.name))) {
        const key = `${folder.name}/${name}`;
        if (!name.endsWith('.draft') || this.draftsInUse.has(key)) continue;
        const draft = await stat(this.pathOf(key)).catch(() => undefined);
        if (draft && draft.mtimeMs < Date.now() - DRAFT_LIFE_MS) await this.remove(key);
      }
    }
  }

  /** Removes a file by its key, or a business's whole folder by its id. */
  remove(keyOrBusinessId: string): Promise<void> {
    this.draftsInUse.delete(keyOrBusinessId);
    return rm(this.pathOf(keyOrBusinessId), { recursive: true, force: true });
  }
}
