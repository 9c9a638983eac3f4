import { StyleSheet, View } from 'react-native';
import { fonts, radius, space, type Tone, tones } from '../../constants/theme';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
}

/** A status in a word. It cannot be tapped. */
export function Tag({ label, tone = 'neutral' }: Props) {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].tint }]}>
      <Text variant="caption" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
  label: { fontFamily: fonts.medium },
});
