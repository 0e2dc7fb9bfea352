import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useLatest } from '../use-latest';

const DEADLINE_MS = 20_000;

/** Google Maps reports no error, as with a refused key: it just never loads. Returns its `onMapLoaded`. */
export function useLoadDeadline(onMissed: () => void): () => void {
  const navigation = useContext(NavigationContext);
  const [loaded, setLoaded] = useState(false);
  // A map that is out of sight is not drawn, so it gets more time.
  const check = useLatest(() => {
    if (AppState.currentState !== 'background' && navigation?.isFocused() !== false) onMissed();
  });
  useEffect(() => {
    if (loaded) return;
    const timer = setInterval(() => check.current(), DEADLINE_MS);
    return () => clearInterval(timer);
  }, [loaded, check]);
  return () => setLoaded(true);
}
