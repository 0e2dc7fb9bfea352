import type { ThemeChoice } from '@field-team-tracker/core/contract';
import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, Platform } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './themes';
import { useSystemScheme } from './use-system-scheme';
import { ThemeContext } from './use-theme';

function toNavigationTheme({ scheme, colors }: Theme) {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
      notification: colors.danger,
    },
  };
}

/** Makes the keyboard, pickers and scroll bars, which the system draws, follow the choice. */
function applyToSystem(choice: ThemeChoice, theme: Theme) {
  if (Platform.OS === 'web') {
    document.documentElement.style.colorScheme = theme.scheme;
    document.querySelector('meta[name="theme-color"]')?.setAttribute('content', theme.colors.header);
  } else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(theme.colors.page);
}

export function ThemeProvider({ choice, children }: { choice: ThemeChoice; children: ReactNode }) {
  const systemScheme = useSystemScheme();
  const theme = (choice === 'system' ? systemScheme : choice) === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

  useEffect(() => applyToSystem(choice, theme), [choice, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ThemeContext>
  );
}
