import { onlineManager } from '@tanstack/react-query';
import { createContext, useState } from 'react';
import { Platform, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/theme';

export interface Refresh {
  refreshing: boolean;
  start: () => void;
}

/** Lets a list pull to run its screen's refresh. */
export const RefreshContext = createContext<Refresh | null>(null);

/** Tracks only refreshes that the user asked for, so a background poll never shows a spinner. */
export function useRefresh(onRefresh?: () => unknown): Refresh | null {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return null;
  const start = () => {
    const work = Promise.resolve(onRefresh());
    // An offline query waits for the network, and the spinner would wait with it.
    setRefreshing(onlineManager.isOnline());
    const stop = () => setRefreshing(false);
    work.then(stop, stop);
  };
  return { refreshing, start };
}

/** Null in a browser, which has no pull gesture and gets a header button. */
export function usePullProps(refresh: Refresh | null): RefreshControlProps | null {
  const { colors } = useTheme();
  if (!refresh || Platform.OS === 'web') return null;
  return {
    refreshing: refresh.refreshing,
    onRefresh: refresh.start,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.card,
  };
}
