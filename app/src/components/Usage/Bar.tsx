import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants/theme';
import { shareOf } from '../../utils/share';

interface Props {
  part: number;
  whole: number;
  color: string;
}

/** Decoration only: the figure beside it carries the meaning. */
export function Bar({ part, whole, color }: Props) {
  const width = `${shareOf(part, whole) * 100}%` as const;
  return (
    <View style={styles.track}>
      {part > 0 && <View style={[styles.fill, { width, backgroundColor: color }]} />}
    </View>
  );
}

const THICKNESS = 6;

const styles = StyleSheet.create({
  track: { height: THICKNESS, borderRadius: radius.pill, backgroundColor: colors.divider },
  fill: { height: THICKNESS, minWidth: THICKNESS, borderRadius: radius.pill },
});
