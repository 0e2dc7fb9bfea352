import { darkPalette, lightPalette, type Palette } from './palettes';
import { fonts, type } from './typography';

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, section: 20, xl: 32 } as const;
export const radius = { control: 10, card: 14, dialog: 16, sheet: 20, round: 999 } as const;
export const size = { touch: 44, control: 50, column: 720 } as const;

function buildTheme(scheme: 'light' | 'dark', palette: Palette) {
  const cardShadow = `0px 2px 4px ${palette.colors.shadow}`;
  return { scheme, ...palette, fonts, type, space, radius, size, cardShadow };
}

export const lightTheme = buildTheme('light', lightPalette);
export const darkTheme = buildTheme('dark', darkPalette);

export type Theme = typeof lightTheme;
