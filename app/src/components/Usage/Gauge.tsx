import { gaugeLevel } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colors, space, tones } from '../../constants/theme';
import { shareOf } from '../../utils/share';
import { Text } from '../UI';
import { MinutesFigure, useMeterProps } from './MinutesFigure';

const WIDTH = 254;
const STROKE = 14;
const RADIUS = (WIDTH - STROKE) / 2;
const BASELINE = RADIUS + STROKE / 2;
const HEIGHT = BASELINE + STROKE / 2;
const LENGTH = Math.PI * RADIUS;
const MOVE_MS = 450;

const ARC = {
  d: `M ${STROKE / 2} ${BASELINE} a ${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`,
  fill: 'none',
  strokeWidth: STROKE,
  strokeLinecap: 'round',
} as const;
const DASH = [LENGTH, 2 * LENGTH];

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  usedMinutes: number;
  includedMinutes: number;
  /** Drawn as a pale arc ahead of the minutes used. */
  forecastMinutes?: number;
}

export function Gauge({ usedMinutes, includedMinutes, forecastMinutes = 0 }: Props) {
  const { t } = useTranslation();
  const meter = useMeterProps(usedMinutes, includedMinutes);
  const level = gaugeLevel(usedMinutes, includedMinutes);
  const share = shareOf(usedMinutes, includedMinutes);
  const emptyLength = useDerivedValue(() =>
    withTiming(LENGTH * (1 - share), { duration: MOVE_MS }),
  );
  const filled = useAnimatedProps(() => ({ strokeDashoffset: emptyLength.value }));
  const runsOut = forecastMinutes > includedMinutes;
  const remaining = includedMinutes - usedMinutes;
  return (
    <View {...meter} style={styles.gauge}>
      <Svg width={WIDTH} height={HEIGHT} aria-hidden>
        <Path {...ARC} stroke={colors.divider} />
        {forecastMinutes > usedMinutes && (
          <Path
            {...ARC}
            stroke={tones[level === 'green' && runsOut ? 'amber' : level].fill}
            strokeOpacity={0.25}
            strokeDasharray={DASH}
            strokeDashoffset={LENGTH * (1 - shareOf(forecastMinutes, includedMinutes))}
          />
        )}
        <AnimatedPath
          {...ARC}
          testID="gauge-fill"
          stroke={tones[level].fill}
          strokeDasharray={DASH}
          animatedProps={filled}
        />
      </Svg>
      <View style={styles.reading}>
        <MinutesFigure used={usedMinutes} included={includedMinutes} stacked />
        <Text variant="label" color={level} maxFontSizeMultiplier={1.2}>
          {remaining < 0
            ? t('usage.over', { count: -remaining })
            : t('usage.left', { count: remaining })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center' },
  reading: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    bottom: 0,
    alignItems: 'center',
    gap: 2,
  },
});
