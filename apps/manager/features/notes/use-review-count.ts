import { SECOND } from '@field-team-tracker/core/time';
import { reads, usePagedRead } from '@/api';

const POLL_MS = 30 * SECOND;

/** The flagged notes that nobody has reviewed yet. */
export const useReviews = (pollMs?: number) =>
  usePagedRead(reads.notes({ flagged: true, status: 'open' }), { pollMs });

/** For the Customers tab's badge, which keeps the list fresh for every other screen. */
export const useReviewCount = () => useReviews(POLL_MS).data?.total ?? 0;
