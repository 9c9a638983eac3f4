import { View, type ViewProps } from 'react-native';
import { space } from '../../constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

function layoutOf(gap: NonNullable<Props['gap']>, grow?: boolean) {
  return [gap !== 'none' && { gap: space[gap] }, grow && { flex: 1, minWidth: 0 }];
}

export function Column({ gap = 'md', grow, style, ...rest }: Props) {
  return <View style={[layoutOf(gap, grow), style]} {...rest} />;
}

export function Row({ gap = 'md', grow, wrap, style, ...rest }: Props & { wrap?: boolean }) {
  const row = {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  } as const;
  return <View style={[row, layoutOf(gap, grow), style]} {...rest} />;
}
