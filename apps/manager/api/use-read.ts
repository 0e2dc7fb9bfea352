import type { Employee, Page } from '@field-team-tracker/core/contract';
import { keepPreviousData, useInfiniteQuery, useQuery, type FetchStatus } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { withEdits } from './edits/overlay';
import { usePendingEdits } from './edits/queue-state';
import { meansGone } from './errors';
import { http } from './http';
import { joinPages } from './pages';
import { reads, type PagedRead, type Params, type Read, type ReadKey } from './reads';
import { useReportAge } from './screen-age';
import { useSessionStatus } from './use-session';

interface ReadOptions {
  enabled?: boolean;
  /** Reloads this often, while the app is in the foreground. */
  pollMs?: number | false;
  /** Keeps the last answer on screen while that of a new search or filter loads. */
  keepPrevious?: boolean;
}

export interface ReadResult<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  /** When the server gave `data`, by this device's clock; 0 if it has not. */
  dataUpdatedAt: number;
  /** `data` answers the previous search or filter. */
  isPlaceholderData: boolean;
  refetch: () => Promise<unknown>;
}

const get = async <Data>([, path, params]: ReadKey, signal: AbortSignal, more?: Params) =>
  (await http.get<Data>(path, { params: { ...params, ...more }, signal })).data;

function useQueryOptions(queryKey: ReadKey, { enabled = true, pollMs, keepPrevious }: ReadOptions) {
  const allowed = useSessionStatus() === 'signedIn' || queryKey[0] === 'server';
  const placeholderData = keepPrevious ? keepPreviousData : undefined;
  return { queryKey, enabled: enabled && allowed, refetchInterval: pollMs, placeholderData };
}

function useResult<Data>(
  queryKey: ReadKey,
  query: ReadResult<unknown>,
  answer: Data | undefined,
): ReadResult<Data> {
  const { error, fetchStatus, dataUpdatedAt, isPlaceholderData, refetch } = query;
  useReportAge(queryKey[0], dataUpdatedAt);
  const edits = usePendingEdits();
  const key = JSON.stringify(queryKey);
  const data = useMemo(() => withEdits<Data>(JSON.parse(key), answer, edits), [key, answer, edits]);
  const awaitsCreation = edits.some(({ body }) => 'id' in body && queryKey[1].endsWith(`/${body.id}`));
  const isGone = meansGone(error) && !awaitsCreation;
  // With no connection the previous answer would stay for good, and pass for this one.
  const isStuck = isPlaceholderData && fetchStatus === 'paused';
  return {
    data: isGone || isStuck ? undefined : data,
    error,
    fetchStatus,
    dataUpdatedAt,
    isPlaceholderData,
    refetch,
  };
}

/** One answer, with waiting edits shown in it. The result goes to `QueryView`. */
export function useRead<Data>({ queryKey }: Read<Data>, options: ReadOptions = {}): ReadResult<Data> {
  const query = useQuery({
    ...useQueryOptions(queryKey, options),
    queryFn: ({ signal }) => get<unknown>(queryKey, signal),
  });
  return useResult(queryKey, query, query.data as Data | undefined);
}

/** A list whose `data.items` holds every page loaded so far. The result also goes to `List`, as `paging`. */
export function usePagedRead<Answer extends Page<unknown>>(
  { queryKey }: PagedRead<Answer>,
  options: ReadOptions = {},
) {
  const query = useInfiniteQuery({
    ...useQueryOptions(queryKey, options),
    queryFn: ({ signal, pageParam }) => get<Answer & { asOf?: string }>(queryKey, signal, pageParam),
    initialPageParam: {} as Params,
    // A report's later pages are read as of its first, so that the rows add up to its totals.
    getNextPageParam: ({ nextCursor, asOf }) =>
      nextCursor ? { cursor: nextCursor, ...(asOf && { asOf }) } : null,
  });
  const { data: pages, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const joined = useMemo(() => pages && joinPages<Answer>(pages), [pages]);
  return { ...useResult(queryKey, query, joined), hasNextPage, isFetchingNextPage, fetchNextPage };
}

/** Every employee, the deactivated ones too. */
export function useEmployees(): ReadResult<Employee[]> & { isPartial: boolean } {
  const list = usePagedRead(reads.employees());
  const { hasNextPage, fetchStatus, error, fetchNextPage, data } = list;
  useEffect(() => {
    if (hasNextPage && fetchStatus === 'idle' && !error) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchStatus, error, fetchNextPage, data]);
  const isPartial = hasNextPage && (fetchStatus === 'paused' || error !== null);
  return { ...list, data: data?.items, isPartial };
}

export const useServerInfo = () => useRead(reads.serverInfo());
