import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  side: 'left' | 'right';
  text: string;
  /** Who spoke and when, in small print below. */
  caption?: string;
  highlighted?: boolean;
  onPress?(): void;
}

export function Bubble({ side, text, caption, highlighted, onPress }: Props) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      style={[styles.turn, side === 'right' && styles.turnRight]}
    >
      <View style={[styles.bubble, styles[side], highlighted && styles.highlighted]}>
        <Text color={side === 'right' ? 'onInk' : 'ink'} selectable={!onPress}>
          {text}
        </Text>
      </View>
      {caption ? (
        <Text
          variant="caption"
          color={highlighted ? 'accent' : 'secondary'}
          strong={highlighted}
          style={styles.caption}
        >
          {caption}
        </Text>
      ) : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  turn: { maxWidth: '86%', alignSelf: 'flex-start', alignItems: 'flex-start', gap: space.xs },
  turnRight: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.bubble,
    borderWidth: 1,
  },
  left: {
    backgroundColor: colors.quiet,
    borderColor: colors.outline,
    borderBottomLeftRadius: radius.tail,
  },
  right: {
    backgroundColor: colors.ink,
    borderColor: colors.ink,
    borderBottomRightRadius: radius.tail,
  },
  highlighted: { borderColor: colors.accent, boxShadow: `0 0 0 2px ${colors.accent}` },
  caption: { paddingHorizontal: space.sm },
});
