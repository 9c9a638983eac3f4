import {
  Children,
  isValidElement,
  type PropsWithChildren,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  chosen?: boolean;
  icon?: IconName;
  disabled?: boolean;
  onPress(): void;
}

export function Chip({ label, chosen, icon, disabled, onPress }: Props) {
  const state = chosen === undefined ? {} : ({ role: 'radio', 'aria-checked': chosen } as const);
  return (
    <Touchable
      {...state}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={16} color={chosen ? colors.onInk : colors.ink} />}
        <Text variant="label" color={chosen ? 'onInk' : 'ink'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips on one line that scrolls to the edges of the page, and keeps the chosen one in view. */
export function ChipRow({ children }: PropsWithChildren) {
  const row = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const chips = Children.toArray(children);
  const chosen = chips.findIndex((chip) => isValidElement<Props>(chip) && chip.props.chosen);
  const x = ((contentWidth - width) * chosen) / Math.max(chips.length - 1, 1);
  useEffect(() => {
    if (chosen >= 0 && width > 0) row.current?.scrollTo({ x: Math.max(x, 0) });
  }, [chosen, width, x]);
  return (
    <ScrollView
      ref={row}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  chosen: { backgroundColor: colors.ink, borderColor: colors.ink },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  rowContent: { gap: space.sm, paddingHorizontal: space.lg },
});
