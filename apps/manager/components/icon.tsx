import createIconSet from '@expo/vector-icons/createIconSet';
import { memo } from 'react';
import glyphs from '@/assets/icons/glyphs.json';
import { useTheme } from '@/theme';
import { inkOf, type InkProps } from './text';

/** The Ionicons that the app ships. After naming another, run `node scripts/cut-icons.mjs`. */
export type IconName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, 'icons', require('@/assets/icons/icons.ttf'));

interface IconProps extends InkProps {
  name: IconName;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = 'textMeta', tone }: IconProps) {
  const theme = useTheme();
  return <Glyph aria-hidden name={name} size={size} color={inkOf(theme, color, tone)} />;
});
