import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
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

const looks = new Map<string, TextStyle>();

/** Each look is made once, since a browser build would work a loose style out again at every draw. */
function lookOf(theme: Theme, variant: TextVariant, ink: string, weight?: FontWeight): TextStyle {
  const key = `${variant} ${ink} ${weight}`;
  let look = looks.get(key);
  if (!look) {
    const face = weight && theme.fonts[weight];
    ({ look } = StyleSheet.create({ look: { ...theme.type[variant], ...face, color: ink } }));
    looks.set(key, look);
  }
  return look;
}

export function Text({ variant = 'body', color, tone, weight, align, tabular, style, ...rest }: TextProps) {
  const theme = useTheme();
  const ink = inkOf(theme, color ?? (variant === 'meta' ? 'textMeta' : 'text'), tone);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        lookOf(theme, variant, ink, weight),
        align && styles[align],
        tabular && styles.tabular,
        rest.numberOfLines !== undefined && styles.clamped,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  // In a browser, one long word in a clamped text would push its neighbours out of the row.
  clamped: { minWidth: 0 },
});
