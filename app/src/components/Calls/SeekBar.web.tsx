import type { CSSProperties } from 'react';
import { colors, TOUCH_TARGET } from '../../constants/theme';
import type { SeekBarProps } from './SeekBar';

/** The browser's own slider, since the library's takes no keyboard. */
export function SeekBar({ label, valueText, positionSec, durationSec, onSeek }: SeekBarProps) {
  return (
    <input
      type="range"
      step="any"
      aria-label={label}
      aria-valuetext={valueText}
      max={durationSec}
      value={positionSec}
      onChange={({ target }) => onSeek(target.valueAsNumber)}
      style={bar}
    />
  );
}

const bar: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: TOUCH_TARGET,
  margin: 0,
  accentColor: colors.ink,
};
