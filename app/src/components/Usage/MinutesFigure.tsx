import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../UI';

interface Props {
  used: number;
  included: number;
  /** Centred, and kept small enough for the inside of the gauge. */
  stacked?: boolean;
}

/** "3 / 100 minutes", with the minutes used standing out. */
export function MinutesFigure({ used, included, stacked }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const maxFontSizeMultiplier = stacked ? 1 : 1.4;
  // Four large digits would run into the arc.
  const isLarge = stacked && used < 1000;
  return (
    <Text
      variant={isLarge ? 'reading' : 'figure'}
      centered={stacked}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
    >
      {format.number(used)}{' '}
      <Text
        variant="detail"
        color="secondary"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.unit}
      >
        {t('usage.ofIncluded', { count: included })}
      </Text>
    </Text>
  );
}

/** Makes a view one meter to a screen reader. Its text tells of minutes past the end too. */
export function useMeterProps(used: number, included: number): ViewProps {
  const { t } = useTranslation();
  return {
    accessible: true,
    role: 'meter',
    'aria-label': t('usage.meter'),
    'aria-valuemin': 0,
    'aria-valuemax': included,
    'aria-valuenow': Math.min(used, included),
    'aria-valuetext': t('usage.meterValue', { used, count: included }),
  };
}

const styles = StyleSheet.create({ unit: { letterSpacing: 0 } });
