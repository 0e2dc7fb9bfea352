import { Stack } from 'expo-router';
import { useSessionRefresh } from '@/api/use-session';

export { ErrorBoundary } from '@/components/error-boundary';

/** Screens that several tabs open lie above the tabs, so Back returns to whichever one opened them. */
export default function SignedInLayout() {
  useSessionRefresh();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
