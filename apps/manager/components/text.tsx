import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type Colors, type FontWeight, type TextVariant, type Theme, type Tone } from '@/theme';

export interface InkProps {
  /** A colour of the theme, by name. */
  color?: keyof Colors;
  /** A status colour; it wins over `color`. */
  tone?: Tone;
}

export const inkOf = (theme: Theme, color: keyof Colors, tone?: Tone) =>
  tone ? theme.tones[tone].text : theme.colors[color];

export interface TextProps extends NativeTextProps, InkProps {
  variant?: TextVariant;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for times, distances and tables. */
  tabular?: boolean;
}

export function Text({ variant = 'body', color, tone, weight, align, tabular, style, ...rest }: TextProps) {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        theme.type[variant],
        { color: inkOf(theme, color ?? (variant === 'meta' ? 'textMeta' : 'text'), tone) },
        weight && { fontFamily: theme.fonts[weight] },
        align && { textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        // In a browser, one long word in a clamped text would push its neighbours out of the row.
        rest.numberOfLines !== undefined && { minWidth: 0 },
        style,
      ]}
    />
  );
}
