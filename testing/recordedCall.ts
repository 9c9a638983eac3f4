import { randomUUID } from 'node:crypto';
import wavefile from 'wavefile';
import type { TestBusiness } from './apiClient';

const SAMPLE_RATE = 8000;

/** A steady tone as a WAV file. */
export function toneWav(seconds: number) {
  const samples = Int16Array.from(
    { length: seconds * SAMPLE_RATE },
    (_sample, index) => 3000 * Math.sin(index / 3),
  );
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', samples);
  return Buffer.from(wav.toBuffer());
}

/** "Turn 0", "Turn 1" and so on, the agent first. */
export function numberedTurns(count: number, secondsApart: number) {
  return Array.from({ length: count }, (_turn, index) => ({
    speaker: index % 2 ? 'caller' : 'agent',
    text: `Turn ${index}`,
    offsetSec: index * secondsApart,
  }));
}

/** Reports a call with a recording as long as itself, and gives its id. */
export async function reportRecordedCall(owner: TestBusiness, report: any = {}) {
  const { externalId = randomUUID(), durationSec = 120 } = report;
  const transcript = numberedTurns(4, 30);
  const id = await owner.report({ transcript, ...report, externalId, durationSec });
  await owner.uploadRecording(externalId, toneWav(durationSec));
  return id;
}
