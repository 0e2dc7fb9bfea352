import { reads, useRead } from '@/api';
import { POLL_MS } from '@/features/team/freshness';
import { countsOf, totalOf } from './sections';

export const useAttention = () => useRead(reads.attention(), { pollMs: POLL_MS });

/** For the tab's badge. */
export function useAttentionCount(): number {
  const { data } = useAttention();
  return data ? totalOf(countsOf(data)) : 0;
}
