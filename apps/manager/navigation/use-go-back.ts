import { NavigationRouteContext } from '@react-navigation/native';
import { router, type Href } from 'expo-router';
import { useCallback, useContext } from 'react';
import { routes } from './routes';

/** The tab that a screen above the tabs belongs to, by the first part of its route name. */
const HOME_TAB: Record<string, () => Href> = {
  customer: routes.customers,
  employee: routes.more,
  'waiting-edits': routes.more,
};

/** Returns to the previous screen or, when a link or a reload left none, to the screen's tab. */
export function useGoBack(): () => void {
  const area = useContext(NavigationRouteContext)?.name.split('/')[0] ?? '';
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace((HOME_TAB[area] ?? routes.team)());
  }, [area]);
}
