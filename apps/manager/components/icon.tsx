import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/theme';
import { inkOf, type InkProps } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps extends InkProps {
  name: IconName;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'textMeta', tone }: IconProps) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={inkOf(theme, color, tone)} />;
}
