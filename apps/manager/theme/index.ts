export type { Colors, Tone, TonePair } from './palettes';
export { ThemeProvider, type ThemeChoice } from './theme-provider';
export { darkTheme, lightTheme, radius, size, space, type Theme } from './themes';
export type { FontWeight, TextVariant } from './typography';
export { makeStyles, useTheme } from './use-theme';
