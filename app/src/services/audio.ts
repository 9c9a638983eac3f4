import { Audio, type AVPlaybackStatus, InterruptionModeIOS } from 'expo-av';
import { Platform } from 'react-native';

export interface Progress {
  positionSec: number;
  /** A browser knows it only once playback has started. */
  durationSec?: number;
  /** A phone pauses by itself, as when headphones are pulled out. A browser does not tell. */
  isPaused?: boolean;
}

interface Listener {
  onProgress(progress: Progress): void;
  onEnd(): void;
  onError(): void;
}

export interface Sound {
  play(): Promise<unknown>;
  pause(): Promise<unknown>;
  seek(positionSec: number): Promise<unknown>;
  setSpeed(speed: number): Promise<unknown>;
  close(): Promise<unknown>;
}

const PROGRESS_INTERVAL_MS = 250;

function report(status: AVPlaybackStatus, listener: Listener): void {
  if (!status.isLoaded) {
    if (status.error !== undefined) listener.onError();
  } else if (status.didJustFinish) {
    listener.onEnd();
  } else {
    const { positionMillis, durationMillis = 0, shouldPlay } = status;
    const isKnown = durationMillis > 0 && Number.isFinite(durationMillis);
    listener.onProgress({
      positionSec: positionMillis / 1000,
      durationSec: isKnown ? durationMillis / 1000 : undefined,
      isPaused: Platform.OS === 'web' ? undefined : !shouldPlay,
    });
  }
}

/** Loads a sound, paused. No other module imports expo-av. */
export async function openSound(uri: string, listener: Listener): Promise<Sound> {
  await Audio.setAudioModeAsync({
    playsInSilentModeIOS: true,
    interruptionModeIOS: InterruptionModeIOS.DoNotMix,
  });
  const { sound } = await Audio.Sound.createAsync(
    { uri },
    { progressUpdateIntervalMillis: PROGRESS_INTERVAL_MS },
    (status) => report(status, listener),
  );
  return {
    play: () => sound.playAsync(),
    pause: () => sound.pauseAsync(),
    seek: (positionSec) =>
      // Without tolerances iOS may land in the turn before.
      sound.setPositionAsync(Math.round(positionSec * 1000), {
        toleranceMillisBefore: 0,
        toleranceMillisAfter: 0,
      }),
    setSpeed: (speed) => sound.setRateAsync(speed, true),
    close: () => sound.unloadAsync(),
  };
}
