import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'session-token';
const INSTALLED_KEY = 'installed.v1';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  async read(): Promise<string | null> {
    // The iOS keychain outlives an uninstall, so a first launch may find the last install's token.
    if (!(await AsyncStorage.getItem(INSTALLED_KEY))) {
      await tokenStore.clear();
      await AsyncStorage.setItem(INSTALLED_KEY, 'yes');
    }
    return SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
  },
  write: (token: string) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
