import { dateSchema } from '@field-team-tracker/core/contract';
import { addDays } from '@field-team-tracker/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { reads, useRead, useToday } from '@/api';
import { POLL_MS } from '@/features/team/freshness';

/** A day keeps its date when the company's zone moves west, and zones lie up to 26 hours apart. */
const MOST_DAYS_AHEAD = 2;

/** The day that the address names, or else today. One that can still change is kept up to date. */
export function useDay() {
  const params = useLocalSearchParams<{ employeeId: string; date?: string }>();
  const today = useToday();
  const asked = dateSchema.safeParse(params.date).data;
  const date = asked && asked <= addDays(today, MOST_DAYS_AHEAD) ? asked : today;

  const [open, setOpen] = useState(false);
  const onScreen = useIsFocused();
  const answer = useRead(reads.day(params.employeeId, date), {
    pollMs: onScreen && (open || date === today) && POLL_MS,
    keepPrevious: true,
  });
  // The previous date's answer may name the person, but must never pass for this date's figures.
  const query = answer.isPlaceholderData ? { ...answer, data: undefined } : answer;
  const isOpen = query.data?.workDay?.open ?? false;
  if (open !== isOpen) setOpen(isOpen);

  return { employeeId: params.employeeId, employee: answer.data?.employee, date, today, query };
}
