import { StyleSheet, View } from 'react-native';
import { colors, radius, type Tone, tones } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

/** An icon on a tinted square or circle, leading a card or a dialog. */
export function Tile({ icon, tone = 'neutral', size = 44, round }: Props) {
  const shape = { width: size, height: size, borderRadius: round ? radius.pill : radius.field };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].tint }]}>
      <Icon
        name={icon}
        size={size / 2}
        color={tone === 'neutral' ? colors.ink : tones[tone].text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
