import { View } from 'react-native';
import { useTheme, type Tone } from '@/theme';
import { Text } from './text';

function initialsOf(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const [first = '?', ...rest] = firstLetters;
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
  /** For the header and the identity card. */
  onBrand?: boolean;
}

export function Avatar({ name, size = 44, tone = 'brand', onBrand = false }: AvatarProps) {
  const { colors, tones } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: onBrand ? colors.headerWell : tones[tone].tint,
      }}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        color="onHeader"
        tone={onBrand ? undefined : tone}
        style={{ fontSize: Math.round(size * 0.35), lineHeight: Math.round(size * 0.5) }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
