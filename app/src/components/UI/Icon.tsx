import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = colors.ink }: Props) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
