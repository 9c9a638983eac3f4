import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, space, surfaces } from '../../constants/theme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** Makes the whole card one button, so put no other control inside. */
  onPress?(): void;
}

export function Card({ onPress, style, ...rest }: Props) {
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...rest} />
  ) : (
    <View style={[styles.card, style]} {...rest} />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, padding: space.lg, gap: space.md },
  divider: { height: 1, backgroundColor: colors.divider },
});
