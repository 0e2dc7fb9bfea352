import { Stack } from 'expo-router';
import { useSessionRefresh } from '@/api/use-session';
import { ScreenBannerContext } from '@/components/screen-banner';
import { AlertHost } from '@/features/alerts/alert-host';
import { ConnectionBanner } from '@/features/connection/connection-banner';

export { ErrorBoundary } from '@/components/error-boundary';

const banner = <ConnectionBanner />;

/** Screens that several tabs open lie above the tabs, so Back returns to whichever one opened them. */
export default function SignedInLayout() {
  useSessionRefresh();
  return (
    <ScreenBannerContext value={banner}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <AlertHost />
    </ScreenBannerContext>
  );
}
