import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'session-token';

/** A browser has no keychain; the server's content security policy keeps other scripts out. */
export const tokenStore = {
  read: () => AsyncStorage.getItem(TOKEN_KEY),
  write: (token: string) => AsyncStorage.setItem(TOKEN_KEY, token),
  clear: () => AsyncStorage.removeItem(TOKEN_KEY),
};
