import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, tones, TOUCH_TARGET } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { type InkColor, inkOf, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Kind = 'main' | 'outlined' | 'destructive' | 'text';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: Kind;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  compact?: boolean;
}

const LABEL_COLORS: Record<Kind, InkColor> = {
  main: 'onInk',
  outlined: 'ink',
  destructive: 'red',
  text: 'ink',
};

export function Button({
  label,
  kind = 'main',
  icon,
  busy,
  compact,
  onPress,
  style,
  ...rest
}: Props) {
  const color = LABEL_COLORS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind], compact && styles.compact, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={inkOf(color)} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={inkOf(color)} />
      )}
      <Text variant={compact ? 'label' : 'cardTitle'} color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  main: { backgroundColor: colors.ink },
  outlined: { backgroundColor: colors.page, borderWidth: 1.5, borderColor: colors.outline },
  destructive: { backgroundColor: tones.red.tint },
  text: { minHeight: TOUCH_TARGET },
});
