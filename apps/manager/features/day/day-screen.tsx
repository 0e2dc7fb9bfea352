import { router } from 'expo-router';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { QueryView, Screen, SkeletonRows } from '@/components';
import { useTranslation } from '@/i18n';
import { DateStepper } from './date-stepper';
import { DayIdentity } from './day-identity';
import { DayNotStarted } from './day-not-started';
import { zoneNote } from './day-times';
import { useDay } from './use-day';
import { WorkedDay } from './worked-day';

export function DayScreen() {
  const { t } = useTranslation();
  const { employee, date, today, query } = useDay();
  const page = useRef<ScrollView>(null);
  return (
    <Screen
      title={t('day.title')}
      subline={zoneNote(query.data?.workDay)}
      onRefresh={query.refetch}
      scrollRef={page}
    >
      {employee && <DayIdentity employee={employee} day={query.data} />}
      <DateStepper date={date} today={today} onChange={(chosen) => router.setParams({ date: chosen })} />
      <QueryView query={query} skeleton={<SkeletonRows rows={4} />}>
        {(day) =>
          day.workDay ? (
            <WorkedDay key={day.workDay.id} day={day} workDay={day.workDay} page={page} />
          ) : (
            <DayNotStarted employeeId={day.employee.id} isToday={date === today} />
          )
        }
      </QueryView>
    </Screen>
  );
}
