import type { TranscriptTurn } from '@receptionist/contract';
import { useSyncExternalStore } from 'react';
import type { Playback, RecordingPlayer } from '../services/recordingPlayer';
import { createStore } from '../utils/store';

const SILENCE = createStore<Playback>({ status: 'missing', positionSec: 0, cue: 0 });
// A player lands a few milliseconds short of where it was sent.
const SLACK_SEC = 0.1;

function indexAt(turns: readonly TranscriptTurn[], { status, positionSec }: Playback): number {
  if (status !== 'playing' && positionSec === 0) return -1;
  const next = turns.findIndex(({ offsetSec }) => offsetSec > positionSec + SLACK_SEC);
  const index = (next === -1 ? turns.length : next) - 1;
  // An agent that gives no times leaves every turn at 0, and there is nothing to follow.
  return index > 0 && turns.at(-1)?.offsetSec === 0 ? -1 : index;
}

/** Where the audio is in the transcript; `index` is -1 before it starts. Renders once a turn, not once a tick. */
export function useSpokenTurn(turns: readonly TranscriptTurn[], player?: RecordingPlayer) {
  const { subscribe, get } = player?.playback ?? SILENCE;
  return {
    index: useSyncExternalStore(subscribe, () => indexAt(turns, get())),
    cue: useSyncExternalStore(subscribe, () => get().cue),
    isPlaying: useSyncExternalStore(subscribe, () => get().status === 'playing'),
  };
}
