import { once } from 'node:events';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { Worker } from 'node:worker_threads';
import { type DocumentFailure, MINUTE_MS } from '@receptionist/contract';

export type Extracted = { text: string } | { failure: DocumentFailure };

const TIME_LIMIT_MS = 2 * MINUTE_MS;
const MEMORY_LIMIT_MEGABYTES = 512;

// Inline, because the server ships as one bundle and a worker needs a script of its own.
const WORKER_SCRIPT = `
  const { parentPort, workerData } = require('node:worker_threads');
  import(workerData.library).then(async ({ extractText, getDocumentProxy, getResolvedPDFJS }) => {
    // Loaded first, so that a fault in the library is not blamed on the file.
    await getResolvedPDFJS();
    try {
      const pdf = await getDocumentProxy(workerData.bytes, { verbosity: 0 });
      parentPort.postMessage({ text: (await extractText(pdf)).text.join('\\n\\n') });
    } catch ({ name }) {
      parentPort.postMessage({ failure: name === 'PasswordException' ? 'password' : 'damaged' });
    }
  });
`;

/** Reads in a thread of its own, since a PDF can take minutes of processor time. */
export async function readPdfText(bytes: Uint8Array): Promise<Extracted> {
  // unpdf is held at 1.6.2: from 1.9 on it fails to load on Node 20.
  const library = pathToFileURL(createRequire(import.meta.url).resolve('unpdf')).href;
  const worker = new Worker(WORKER_SCRIPT, {
    eval: true,
    workerData: { library, bytes },
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_LIMIT_MEGABYTES },
  });
  try {
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const [extracted] = (await once(worker, 'message', { signal })) as [Extracted];
    return extracted;
  } catch (error) {
    const { code } = error as { code?: string };
    if (code !== 'ABORT_ERR' && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return { failure: 'too_complex' };
  } finally {
    await worker.terminate();
  }
}
