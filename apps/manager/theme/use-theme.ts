import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightTheme, type Theme } from './themes';

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Returns a hook for styles that are built once per theme, however many rows use them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const built: Partial<Record<Theme['scheme'], Styles>> = {};
  const stylesFor = (theme: Theme) => (built[theme.scheme] ??= StyleSheet.create<Styles>(build(theme)));
  return function useStyles(): Styles {
    return stylesFor(useTheme());
  };
}
