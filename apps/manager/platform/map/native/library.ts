import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const FIRST_IOS_WITH_MAPS = 17;

export function canShowMap(): boolean {
  // Expo Go lacks the native module.
  if (!requireOptionalNativeModule('ExpoMaps')) return false;
  // An older iOS draws a blank, and says nothing.
  if (Platform.OS === 'ios') return Number.parseInt(String(Platform.Version), 10) >= FIRST_IOS_WITH_MAPS;
  // Google Maps ends the whole app when it is mounted without a key.
  return Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}

/** Importing expo-maps throws where its native module is missing, so it is loaded on first use. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const loadMaps = (): typeof import('expo-maps') => require('expo-maps');
