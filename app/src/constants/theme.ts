import type { GaugeLevel, Outcome } from '@receptionist/contract';
import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  page: '#FFFFFF',
  ink: '#000000',
  onInk: '#FFFFFF',
  onInkMuted: '#C7C7CC',
  secondary: '#666666',
  outline: '#E1E5E9',
  control: '#8E8E93',
  divider: '#F0F0F0',
  quiet: '#F8F9FA',
  scrim: 'rgba(0, 0, 0, 0.45)',
  accent: '#007AFF',
} as const;

/** `fill` is for dots, bars and icons. `text` reaches 4.5:1 on white and on its own `tint`. */
export const tones = {
  neutral: { fill: '#8E8E93', text: '#555555', tint: '#F0F0F0' },
  accent: { fill: colors.accent, text: '#0060C9', tint: '#EAF3FF' },
  green: { fill: '#34C759', text: '#1B7333', tint: '#E9F9EE' },
  amber: { fill: '#FF9500', text: '#8F5200', tint: '#FFF4E3' },
  red: { fill: '#FF3B30', text: '#C4231A', tint: '#FFF0EF' },
} as const satisfies Record<GaugeLevel | 'neutral' | 'accent', object>;
export type Tone = keyof typeof tones;

export const outcomeTones: Record<Outcome, Tone> = {
  message: 'accent',
  booked: 'green',
  transferred: 'amber',
  answered: 'neutral',
  missed: 'red',
};

// Android picks a weight by family name, so no style sets `fontWeight`.
export const fonts = {
  thin: 'Inter_200ExtraLight',
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const typography = {
  title: { fontFamily: fonts.thin, fontSize: 30, lineHeight: 38, letterSpacing: -1.5 },
  section: { fontFamily: fonts.light, fontSize: 20, lineHeight: 26, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26 },
  reading: { fontFamily: fonts.light, fontSize: 44, lineHeight: 48, letterSpacing: -2 },
  figure: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 34 },
  row: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  cardTitle: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const radius = {
  tail: 6,
  field: 12,
  button: 14,
  card: 16,
  bubble: 22,
  dialog: 24,
  pill: 999,
} as const;

export const TOUCH_TARGET = 44;
/** The web build keeps to this on a wide screen. */
export const PHONE_WIDTH = 480;

export const surfaces = {
  card: {
    backgroundColor: colors.page,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.04)',
  },
  floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)' },
} as const satisfies Record<string, ViewStyle>;

/** Its container shows the focus, so the browser's own ring is off. */
export const textInput = {
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH_TARGET,
  fontFamily: fonts.regular,
  fontSize: 16,
  color: colors.ink,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const satisfies TextStyle;
