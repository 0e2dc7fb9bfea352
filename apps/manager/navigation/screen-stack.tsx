import { Stack } from 'expo-router';

/** Screens draw their own header, so the navigator's is off. */
export function ScreenStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
