import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { TrainingDoc } from '@receptionist/contract';
import { type Extracted, readPdfText } from './pdfText';

/** Editors save UTF-8, UTF-16 with a byte order mark, or Windows-1252. */
function encodingOf(bytes: Buffer): string {
  const mark = bytes.toString('hex', 0, 2);
  if (mark === 'fffe') return 'utf-16le';
  if (mark === 'feff') return 'utf-16be';
  return isUtf8(bytes) ? 'utf-8' : 'windows-1252';
}

/** Decodes chunk by chunk, so that other requests are served in between. */
async function readPlainText(path: string, encoding: string): Promise<Extracted> {
  const decoder = new TextDecoder(encoding);
  let text = '';
  let endedInReturn = false;
  for await (const bytes of createReadStream(path) as AsyncIterable<Buffer>) {
    const chunk = decoder.decode(bytes, { stream: true });
    if (chunk.includes('\0')) return { failure: 'not_text' };
    const rest = endedInReturn && chunk.startsWith('\n') ? chunk.slice(1) : chunk;
    text += rest.replace(/\r\n?/g, '\n');
    endedInReturn = chunk.endsWith('\r');
  }
  return { text };
}

/** A document's text with plain line ends, or why it has none. */
export async function readDocumentText(
  path: string,
  mimeType: TrainingDoc['mimeType'],
): Promise<Extracted> {
  const bytes = await readFile(path);
  const read =
    mimeType === 'application/pdf'
      ? await readPdfText(bytes)
      : await readPlainText(path, encodingOf(bytes));
  return 'text' in read && !/\S/.test(read.text) ? { failure: 'no_text' } : read;
}
