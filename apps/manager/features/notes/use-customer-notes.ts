import { useEffect } from 'react';
import { reads, usePagedRead } from '@/api';
import { useReviews } from './use-review-count';

const NOTES_AT_A_TIME = 20;

/** A customer's notes, loaded at least as far back as the one that the screen was opened at. */
export function useCustomerNotes(customerId: string, wantedId?: string) {
  const notes = usePagedRead(reads.notes({ customerId, limit: NOTES_AT_A_TIME }));
  const reviews = useReviews().data;
  const { data, hasNextPage, fetchStatus, error, fetchNextPage } = notes;
  const lacksWanted = wantedId !== undefined && !data?.items.some(({ id }) => id === wantedId);
  useEffect(() => {
    if (lacksWanted && hasNextPage && fetchStatus === 'idle' && !error) void fetchNextPage();
  }, [lacksWanted, hasNextPage, fetchStatus, error, fetchNextPage, data]);

  if (fetchStatus !== 'paused') return notes;
  // Offline, a note that Reviews holds can still be answered.
  const known = data?.items ?? [];
  const waiting = (reviews?.items ?? []).filter(
    (note) => note.customerId === customerId && !known.some(({ id }) => id === note.id),
  );
  if (waiting.length === 0) return notes;
  const items = [...known, ...waiting].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  return { ...notes, data: { items, nextCursor: null } };
}
