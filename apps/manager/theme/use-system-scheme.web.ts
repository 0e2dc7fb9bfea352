import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

// A query that is read between a change and the next frame reports no change, so this one is only listened to.
const darkQuery = window.matchMedia('(prefers-color-scheme: dark)');

function subscribe(listener: () => void) {
  darkQuery.addEventListener('change', listener);
  return () => darkQuery.removeEventListener('change', listener);
}

export const useSystemScheme = () => useSyncExternalStore(subscribe, Appearance.getColorScheme);
