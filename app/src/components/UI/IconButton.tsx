import { StyleSheet } from 'react-native';
import { colors, radius, space, surfaces, TOUCH_TARGET } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  kind?: 'outlined' | 'filled' | 'bare';
  color?: string;
}

export function IconButton({ icon, label, kind = 'outlined', color, style, ...rest }: Props) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.round, kind !== 'bare' && styles[kind], style]}
      {...rest}
    >
      <Icon
        name={icon}
        size={22}
        color={color ?? (kind === 'filled' ? colors.onInk : colors.ink)}
      />
    </Touchable>
  );
}

/** What a list leaves free at its end, so that `AddButton` covers no row. */
export const ADD_BUTTON_CLEARANCE = 96;

export function AddButton(props: Omit<Props, 'icon' | 'kind'>) {
  return <IconButton icon="add" kind="filled" style={styles.floating} {...props} />;
}

const styles = StyleSheet.create({
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.quiet, borderWidth: 1, borderColor: colors.outline },
  filled: { backgroundColor: colors.ink },
  floating: {
    ...surfaces.floating,
    position: 'absolute',
    right: space.xl,
    bottom: space.xl,
    width: 56,
    height: 56,
  },
});
