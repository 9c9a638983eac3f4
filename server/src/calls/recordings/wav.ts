import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import wavefile from 'wavefile';

const ENCODINGS: Record<number, WavLayout['encoding'] | undefined> = {
  1: 'plain',
  3: 'plain',
  6: 'aLaw',
  7: 'muLaw',
};
const EXTENSIBLE = 0xfffe;
const MOST_CHUNKS = 100;
const MOST_CHANNELS = 8;
const HIGHEST_SAMPLE_RATE = 384_000;

export interface WavLayout {
  /** `plain` is integer or float PCM, which phones play as it is. */
  encoding: 'plain' | 'aLaw' | 'muLaw';
  channels: number;
  sampleRate: number;
  dataStart: number;
  dataLength: number;
}

type WavFormat = Omit<WavLayout, 'dataStart' | 'dataLength'>;

function readFormat(chunk: Buffer): WavFormat | undefined {
  const tag = chunk.readUInt16LE(0);
  const encoding = ENCODINGS[tag === EXTENSIBLE ? chunk.readUInt16LE(24) : tag];
  const channels = chunk.readUInt16LE(2);
  const sampleRate = chunk.readUInt32LE(4);
  const isSound =
    channels > 0 &&
    channels <= MOST_CHANNELS &&
    sampleRate > 0 &&
    sampleRate <= HIGHEST_SAMPLE_RATE;
  return encoding && isSound ? { encoding, channels, sampleRate } : undefined;
}

/** Where a WAV file's samples are, read without loading them. Undefined for any other file. */
export async function readWavLayout(path: string): Promise<WavLayout | undefined> {
  const file = await open(path);
  const bytesAt = async (position: number) =>
    (await file.read({ buffer: Buffer.alloc(48), position })).buffer;
  try {
    const { size } = await file.stat();
    if (!/^RIFF....WAVE/s.test((await bytesAt(0)).toString('latin1'))) return undefined;
    let format: WavFormat | undefined;
    for (let position = 12, seen = 0; position + 8 < size && seen < MOST_CHUNKS; seen++) {
      const chunk = await bytesAt(position);
      const name = chunk.toString('latin1', 0, 4);
      const length = chunk.readUInt32LE(4);
      const dataStart = position + 8;
      if (name === 'fmt ') format = readFormat(chunk.subarray(8));
      if (name === 'data') {
        // A recorder that streams cannot know the length, and writes zero or the largest number.
        const dataLength = Math.min(length || Infinity, size - dataStart);
        return format && { ...format, dataStart, dataLength };
      }
      position = dataStart + length + (length % 2);
    }
    return undefined;
  } finally {
    await file.close();
  }
}

/** The 16-bit sample for each of the 256 codes. */
function expansionTable(encoding: WavLayout['encoding']): Float64Array {
  const codes = new wavefile.WaveFile();
  const everyCode = Array.from({ length: 256 }, (_, code) => code);
  codes.fromScratch(1, 8000, encoding === 'aLaw' ? '8a' : '8m', everyCode);
  if (encoding === 'aLaw') codes.fromALaw();
  else codes.fromMuLaw();
  return codes.getSamples(true);
}

function pcmHeader({ channels, sampleRate, dataLength }: WavLayout): Buffer {
  const empty = new wavefile.WaveFile();
  empty.fromScratch(channels, sampleRate, '16', []);
  const header = Buffer.from(empty.toBuffer());
  header.writeUInt32LE(header.length - 8 + dataLength * 2, 4);
  header.writeUInt32LE(dataLength * 2, header.length - 4);
  return header;
}

/** A μ-law or A-law file as 16-bit PCM, a chunk at a time, so a long call never holds up the server. */
export async function* asPcm(path: string, layout: WavLayout): AsyncGenerator<Buffer> {
  const table = expansionTable(layout.encoding);
  yield pcmHeader(layout);
  const range = { start: layout.dataStart, end: layout.dataStart + layout.dataLength - 1 };
  for await (const codes of createReadStream(path, range) as AsyncIterable<Buffer>) {
    const samples = Buffer.allocUnsafe(codes.length * 2);
    codes.forEach((code, index) => samples.writeInt16LE(table[code]!, index * 2));
    yield samples;
  }
}
