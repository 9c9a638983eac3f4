import type { Job } from '../../platform/jobs';
import type { Scope } from '../../platform/scope';
import { planChanges } from '../callChanges';
import { applyChanges } from '../recordCall';
import { storeAudio } from './storeAudio';

/** Queued with the write that lets go of the files, so a crash cannot leave one behind. */
export const recordingRemoval: Job<{ keys: string[] }> = {
  kind: 'recordingRemoval',
  async run({ services }, { payload }) {
    for (const key of payload.keys) await services.media.remove(key);
  },
};

async function recordedKey({ db }: Scope, externalId: string): Promise<string | null> {
  const call = db.selectFrom('calls').select('recordingKey').where('externalId', '=', externalId);
  return (await call.executeTakeFirst())?.recordingKey ?? null;
}

/** Gives a call its recording, before or after its report, in place of any that it had. */
export async function saveRecording(
  scope: Scope,
  externalId: string,
  bytes: AsyncIterable<Uint8Array>,
): Promise<{ id: string }> {
  const { key, digest } = await storeAudio(scope, bytes);
  let keptKey: string | null = null;
  try {
    const call = await scope.write(async (writer) => {
      const change = (await planChanges(writer, [{ externalId }]))[0]!;
      const { id, erased, listed, recordingDigest, recordingKey } = change.before;
      if (erased || recordingDigest === digest) return change.before;
      change.after = { ...change.after, recordingKey: key, recordingDigest: digest };
      await applyChanges(writer, [change]);
      if (recordingKey) await writer.enqueue(recordingRemoval, { keys: [recordingKey] });
      if (listed) writer.publish({ type: 'call', id });
      return change.after;
    });
    keptKey = call.recordingKey;
    return { id: call.id };
  } catch (error) {
    // A commit can succeed and its answer be lost. While that cannot be ruled out, the file stays.
    keptKey = await recordedKey(scope, externalId).catch(() => key);
    throw error;
  } finally {
    if (keptKey !== key) await scope.services.media.remove(key);
  }
}
