import { Stack } from 'expo-router';
import { canChooseServer, useServerAddress } from '@/api';

export { ErrorBoundary } from '@/components/error-boundary';

export const unstable_settings = { anchor: 'welcome' };

export default function SignedOutLayout() {
  const hasServer = useServerAddress() !== null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="welcome" />
      <Stack.Protected guard={hasServer}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="create-company" />
        <Stack.Screen name="join" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
      <Stack.Protected guard={canChooseServer}>
        <Stack.Screen name="server-address" />
      </Stack.Protected>
    </Stack>
  );
}
