import { StyleSheet, View } from 'react-native';
import { colors, radius, TOUCH_TARGET } from '../../constants/theme';
import { Text } from '../UI';

/** A person's first letter in a black circle. */
export function Initial({ name }: { name: string }) {
  return (
    <View aria-hidden style={styles.circle}>
      <Text variant="cardTitle" color="onInk" allowFontScaling={false}>
        {Array.from(name)[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
});
