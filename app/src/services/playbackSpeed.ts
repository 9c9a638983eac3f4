import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../utils/store';

const KEY = 'playbackSpeed';
const SPEEDS = [1, 1.5, 2];

/** One speed for every recording on this device. */
export const playbackSpeed = createStore(1);

export async function restorePlaybackSpeed(): Promise<void> {
  const stored = Number(await AsyncStorage.getItem(KEY));
  playbackSpeed.set(SPEEDS.includes(stored) ? stored : 1);
}

export async function stepPlaybackSpeed(): Promise<void> {
  const next = SPEEDS[SPEEDS.indexOf(playbackSpeed.get()) + 1] ?? 1;
  playbackSpeed.set(next);
  await AsyncStorage.setItem(KEY, String(next));
}
