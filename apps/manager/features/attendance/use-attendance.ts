import { reads, usePagedRead } from '@/api';
import type { DateRange } from '@/features/reports/period';

export interface AttendanceChoices extends DateRange {
  /** Empty for everyone. */
  employeeIds: string[];
}

export const useAttendance = (filter: AttendanceChoices) =>
  usePagedRead(reads.attendance(filter), { keepPrevious: true });
