import { openURL } from 'expo-linking';

/** Opens the dialer with the number filled in, which needs no permission. False if there is none. */
export function openDialer(phone: string): Promise<boolean> {
  return openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).then(
    () => true,
    () => false,
  );
}
