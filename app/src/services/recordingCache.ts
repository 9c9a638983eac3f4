import { http } from './api';
import { addressOfFile, listFiles, removeFile, saveFile } from './recordingFiles';
import { onSignOut, session } from './session';

export const RECORDING_CACHE_BYTES = 100 * 1024 * 1024;

// The key ends in the true extension, which iOS needs in order to play a file.
const nameOf = (recordingKey: string) => recordingKey.replace(/[^\w.-]/g, '_');

const saving = new Set<string>();

/** Removes the oldest recordings until the rest fit in `bytes`. */
async function shrinkTo(bytes: number): Promise<void> {
  const files = await listFiles();
  let total = files.reduce((sum, { size }) => sum + size, 0);
  for (const { name, size } of files) {
    if (bytes > 0 && total <= bytes) return;
    await removeFile(name);
    total -= size;
  }
}

onSignOut(() => shrinkTo(0));

/** Where this device's copy can be played from, if it has one. */
export function findRecording(recordingKey: string): Promise<string | undefined> {
  // A browser refuses its storage to a page served without HTTPS.
  return addressOfFile(nameOf(recordingKey)).catch(() => undefined);
}

export function forgetRecording(recordingKey: string): Promise<void> {
  return removeFile(nameOf(recordingKey));
}

/** Keeps a copy for playing offline. It may fail quietly: the next play tries again. */
export async function keepRecording(recordingKey: string, url: string): Promise<void> {
  if (saving.has(recordingKey)) return;
  saving.add(recordingKey);
  const signIn = session.get();
  try {
    const { headers } = await http.head(url);
    if (Number(headers['content-length']) > RECORDING_CACHE_BYTES) return;
    await saveFile(nameOf(recordingKey), url);
    if (session.get() === signIn) await shrinkTo(RECORDING_CACHE_BYTES);
    else await forgetRecording(recordingKey);
  } catch {
    // Playback does not depend on the copy.
  } finally {
    saving.delete(recordingKey);
  }
}
