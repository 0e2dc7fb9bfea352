import { Stack } from 'expo-router';
import { useSession } from '@/api';
import { ApiProvider } from '@/api/api-provider';
import { Overlays } from '@/components/overlays';
import { GestureRoot } from '@/platform/gesture-root';
import { ThemeProvider } from '@/theme';
import { useAppFonts } from '@/theme/use-app-fonts';

export { ErrorBoundary } from '@/components/error-boundary';

export default function RootLayout() {
  const fontsReady = useAppFonts();
  // The splash screen stays up until the navigator has mounted.
  return (
    <GestureRoot>
      <ApiProvider>{fontsReady && <Navigator />}</ApiProvider>
    </GestureRoot>
  );
}

function Navigator() {
  const session = useSession();
  return (
    <ThemeProvider choice={session?.member.theme ?? 'system'}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={session !== null}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="(welcome)" />
        </Stack.Protected>
      </Stack>
      <Overlays />
    </ThemeProvider>
  );
}
