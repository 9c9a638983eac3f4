import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, TOUCH_TARGET } from '../../constants/theme';

export interface SeekBarProps {
  label: string;
  /** What a screen reader says for the position. */
  valueText: string;
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
}

export function SeekBar({ label, valueText, positionSec, durationSec, onSeek }: SeekBarProps) {
  // While the thumb is held, playback must not pull it from under the finger.
  const [heldAt, setHeldAt] = useState<number>();
  return (
    <Slider
      tapToSeek
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      maximumValue={durationSec}
      value={heldAt ?? positionSec}
      onSlidingStart={() => setHeldAt(positionSec)}
      onSlidingComplete={(value) => {
        onSeek(value);
        setHeldAt(undefined);
      }}
      minimumTrackTintColor={colors.ink}
      maximumTrackTintColor={colors.control}
      thumbTintColor={colors.ink}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, height: TOUCH_TARGET } });
