import { useFocusEffect } from '@react-navigation/native';
import type { Call } from '@receptionist/contract';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';
import { playbackSpeed, restorePlaybackSpeed } from '../services/playbackSpeed';
import { RecordingPlayer } from '../services/recordingPlayer';

/** The call's player, or undefined without a recording. It plays only while its screen is seen. */
export function useRecordingPlayer({ id, recordingKey }: Call): RecordingPlayer | undefined {
  const player = useMemo(
    () => (recordingKey ? new RecordingPlayer(id, recordingKey) : undefined),
    [id, recordingKey],
  );
  useFocusEffect(
    useCallback(() => {
      if (!player) return undefined;
      const stopWatchingSpeed = playbackSpeed.subscribe(() => player.applySpeed());
      const appState = AppState.addEventListener('change', (state) => {
        if (state === 'background') player.pause();
      });
      void restorePlaybackSpeed();
      return () => {
        stopWatchingSpeed();
        appState.remove();
        player.release();
      };
    }, [player]),
  );
  return player;
}
