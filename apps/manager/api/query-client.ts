import { DAY, SECOND } from '@field-team-tracker/core/time';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { ApiError } from './errors';

const READ_RETRIES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5 * SECOND,
      // What leaves memory is gone until the next start, even if it is still stored.
      gcTime: DAY,
      retry: (failures, error) => failures < READ_RETRIES && error instanceof ApiError && error.temporary,
    },
  },
});

/** The first part of every query key. */
export type Area =
  | 'account'
  | 'attendance'
  | 'attention'
  | 'customers'
  | 'day'
  | 'employees'
  | 'members'
  | 'notes'
  | 'server'
  | 'team'
  | 'visits';

export const inAreas = (areas: readonly Area[]) => ({
  predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => areas.includes(queryKey[0] as Area),
});

/** Reloads what is on screen from these areas, and the rest when it is next shown. */
export const refreshAreas = (...areas: Area[]) => queryClient.invalidateQueries(inAreas(areas));

/** A screen that throws on a cached answer never gets as far as reloading it. Offline, the answers are kept. */
export function forgetUnshownAnswers() {
  if (onlineManager.isOnline()) queryClient.removeQueries({ type: 'inactive' });
}
