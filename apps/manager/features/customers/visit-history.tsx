import type { Visit } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useToday } from '@/api';
import { Card, StatusPill, Text, TimelineRow } from '@/components';
import { timeOfDay } from '@/features/day/day-times';
import { describeVisit } from '@/features/visits/describe-visit';
import { dateLabel } from '@/i18n/dates';
import { routes } from '@/navigation/routes';

/** Each visit opens the day of the employee who made it. */
export function VisitHistory({ visits }: { visits: Visit[] }) {
  const today = useToday();
  return (
    <Card testID="visit-history">
      <View>
        {visits.map((visit, index) => {
          const { label, tone, measures, reason } = describeVisit(visit);
          return (
            <TimelineRow
              key={visit.id}
              title={`${dateLabel(visit.date, today)}, ${timeOfDay(visit.arriveAt, visit)}`}
              detail={`${visit.employeeName} · ${measures}`}
              tone={tone}
              first={index === 0}
              last={index === visits.length - 1}
              pill={<StatusPill label={label} tone={tone} />}
              onPress={() => router.push(routes.employeeDay(visit.employeeId, visit.date))}
            >
              {reason ? (
                <Text variant="meta" tone="warning">
                  {reason}
                </Text>
              ) : null}
            </TimelineRow>
          );
        })}
      </View>
    </Card>
  );
}
