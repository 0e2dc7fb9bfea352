import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Overlays } from '@/components/overlays';
import { ScreenBannerContext } from '@/components/screen-banner';
import { ThemeProvider } from '@/theme';
import { useAppFonts } from '@/theme/use-app-fonts';

export { ErrorBoundary } from '@/components/error-boundary';

export default function RootLayout() {
  const fontsReady = useAppFonts();
  // The splash screen stays up until the navigator has mounted.
  if (!fontsReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider choice="system">
        <ScreenBannerContext value={null}>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(app)" />
            <Stack.Screen name="(welcome)" />
          </Stack>
        </ScreenBannerContext>
        <Overlays />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
