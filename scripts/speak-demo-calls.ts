// Makes the demo's recordings, and the timings that match them. Needs espeak-ng, sox and lame.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import conversations from '../server/src/cli/demo/conversations.json';

const AGENT_VOICE = 'en-us+f3';
const CALLER_VOICES = ['en-us+f2', 'en-us+m3', 'en-gb+f4', 'en-gb+m2', 'en-us+f5', 'en-us+m7'];

const scratch = mkdtempSync(join(tmpdir(), 'demo-calls-'));
const [spoken, joined] = [join(scratch, 'spoken.wav'), join(scratch, 'joined.wav')];
const timings: Record<string, { offsets: number[]; durationSec: number }> = {};

for (const [index, { id, turns }] of conversations.filter(({ spokenBy }) => spokenBy).entries()) {
  const offsets: number[] = [];
  let durationSec = 0;
  const files = turns.map((text, turn) => {
    const voice = turn % 2 ? CALLER_VOICES[index % CALLER_VOICES.length] : AGENT_VOICE;
    execFileSync('espeak-ng', ['-v', voice, '-s', '160', '-w', spoken, text]);
    // Each turn is padded to whole seconds, which is what a transcript's offsets count.
    const seconds = Math.ceil(Number(execFileSync('soxi', ['-D', spoken])));
    const file = join(scratch, `${turn}.wav`);
    execFileSync('sox', ['-V1', spoken, file, 'pad', '0', '1', 'trim', '0', String(seconds)]);
    offsets.push(durationSec);
    durationSec += seconds;
    return file;
  });
  execFileSync('sox', [...files, joined]);
  execFileSync('lame', [
    '--quiet',
    '--cbr',
    '-b',
    '16',
    '--resample',
    '16',
    joined,
    `server/assets/demo/${id}.mp3`,
  ]);
  timings[id] = { offsets, durationSec };
}

writeFileSync('server/src/cli/demo/timings.json', `${JSON.stringify(timings)}\n`);
rmSync(scratch, { recursive: true });
