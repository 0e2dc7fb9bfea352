export type { Colors, Tone } from './palettes';
export { ThemeProvider } from './theme-provider';
export { darkTheme, radius, size, space, type Theme } from './themes';
export type { FontWeight, TextVariant } from './typography';
export { makeStyles, useTheme } from './use-theme';
