import { Text as PlainText, type TextProps } from 'react-native';
import { colors, fonts, type Tone, tones, typography } from '../../constants/theme';

export type InkColor = 'ink' | 'secondary' | 'onInk' | 'onInkMuted' | Tone;

export function inkOf(color: InkColor): string {
  return color in tones ? tones[color as Tone].text : colors[color as Exclude<InkColor, Tone>];
}

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: InkColor;
  strong?: boolean;
  centered?: boolean;
}

const HEADINGS: readonly string[] = ['title', 'section', 'heading'];

export function Text({ variant = 'body', color = 'ink', strong, centered, style, ...rest }: Props) {
  const isHeading = HEADINGS.includes(variant);
  return (
    <PlainText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading || variant === 'figure' ? 1.4 : 2}
      style={[
        typography[variant],
        { color: inkOf(color) },
        strong && { fontFamily: fonts.semibold },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
