import { passesFilter, reads, usePagedRead, type CustomerFilter } from '@/api';

/**
 * The customers that pass the filter. Offline, a search that was never made is answered from the cached
 * list, and `searchedOnly` counts that list if the company has more customers than it holds.
 */
export function useCustomerList(filter: CustomerFilter) {
  const list = usePagedRead(reads.customers(filter), { keepPrevious: true });
  const unanswered = !list.data && list.fetchStatus === 'paused';
  const cached = usePagedRead(reads.customers(unanswered ? {} : filter), { enabled: false }).data;
  if (!unanswered || !cached) return { ...list, searchedOnly: null };
  return {
    ...list,
    data: { items: cached.items.filter(passesFilter(filter)), nextCursor: null },
    hasNextPage: false,
    searchedOnly: cached.nextCursor ? cached.items.length : null,
  };
}
