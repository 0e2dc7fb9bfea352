import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useSyncExternalStore } from 'react';
import { queryClient, type Area } from './query-client';
import { SESSION_QUERY_KEY } from './reads';
import { createStore } from './store';

interface ShownAnswer {
  screen: string | undefined;
  area: Area;
  updatedAt: number;
}

const shown = createStore<ShownAnswer[]>([]);
const useScreenKey = () => useContext(NavigationRouteContext)?.key;

export function useReportAge(area: Area, updatedAt: number) {
  const screen = useScreenKey();
  useEffect(() => {
    if (updatedAt === 0 || area === 'server') return;
    const answer = { screen, area, updatedAt };
    shown.set([...shown.get(), answer]);
    return () => shown.set(shown.get().filter((other) => other !== answer));
  }, [screen, area, updatedAt]);
}

function ageOf(screen: string | undefined): number | undefined {
  const answers = shown.get().filter((answer) => answer.screen === screen);
  // Beside other data, the employee list only fills a picker.
  const main = answers.filter(({ area }) => area !== 'employees');
  const times = (main.length > 0 ? main : answers).map(({ updatedAt }) => updatedAt);
  return times.length > 0
    ? Math.min(...times)
    : queryClient.getQueryState(SESSION_QUERY_KEY)?.dataUpdatedAt || undefined;
}

/** When the server gave the oldest thing that this screen shows, by this device's clock. */
export function useScreenUpdatedAt(): number | undefined {
  const screen = useScreenKey();
  return useSyncExternalStore(shown.subscribe, () => ageOf(screen));
}
