import type { WorkDay } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Card, IconButton, StatusPill, Text, TimelineRow } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { daysAfter } from './day-times';
import type { Entry } from './entries';

interface TimelineCardProps {
  workDay: WorkDay;
  entries: Entry[];
  selectedId?: string;
  /** Absent when there is no map. */
  onShow?: (entry: Entry) => void;
}

export function TimelineCard({ workDay, entries, selectedId, onShow }: TimelineCardProps) {
  const { t } = useTranslation();
  const passesMidnight = daysAfter(workDay.countedUntil, workDay) > 0;
  return (
    <Card
      testID="timeline"
      title={t('day.timeline.title')}
      description={passesMidnight ? t('day.otherDayKey') : undefined}
    >
      <View>
        {entries.map((entry, index) => {
          const { id, title, detail, tone, icon, number, place, verdict, customerId } = entry;
          const show = onShow && place ? () => onShow(entry) : undefined;
          const open = customerId ? () => router.push(routes.customer(customerId)) : undefined;
          return (
            <TimelineRow
              key={id}
              {...{ title, detail, tone, icon, number }}
              first={index === 0}
              last={index === entries.length - 1}
              selected={show && id === selectedId}
              onPress={show ?? open}
              pill={verdict && <StatusPill label={verdict.label} tone={verdict.tone} />}
              trailing={
                open && (
                  <IconButton
                    icon="chevron-forward"
                    label={t('day.timeline.openCustomer', { name: title })}
                    onPress={open}
                  />
                )
              }
            >
              {verdict?.reason ? (
                <Text variant="meta" tone="warning">
                  {verdict.reason}
                </Text>
              ) : null}
            </TimelineRow>
          );
        })}
      </View>
    </Card>
  );
}
