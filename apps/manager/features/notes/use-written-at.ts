import type { Note } from '@field-team-tracker/core/contract';
import { localDate, localTime } from '@field-team-tracker/core/time';
import { useCompany, useToday } from '@/api';
import { dateLabel } from '@/features/day/day-times';

/** "Wed 6 Jan, 10:42" in the company's zone. */
export function useWrittenAt({ createdAt }: Note): string {
  const { timeZone } = useCompany();
  const today = useToday();
  const at = Date.parse(createdAt);
  return `${dateLabel(localDate(at, timeZone), today)}, ${localTime(at, timeZone)}`;
}
