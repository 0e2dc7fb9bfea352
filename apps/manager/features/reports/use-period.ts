import { useState } from 'react';
import { useCompany, useToday } from '@/api';
import { rangeOf, type Period } from './period';

/** The dates that both reports cover. */
export function usePeriod() {
  const [period, choose] = useState<Period>('thisWeek');
  const today = useToday();
  const { workingDays } = useCompany();
  const datesOf = (other: Period) => rangeOf(other, today, workingDays);
  return { period, choose, today, range: datesOf(period), datesOf };
}
export type PeriodChoice = ReturnType<typeof usePeriod>;
