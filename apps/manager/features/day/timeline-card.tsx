import type { WorkDay } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconButton, Row, Text, TimelineRow, type IconName } from '@/components';
import type { VisitDescription } from '@/features/visits/describe-visit';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import type { Tone } from '@/theme';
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
              {verdict && <Verdict {...verdict} />}
            </TimelineRow>
          );
        })}
      </View>
    </Card>
  );
}

/** Under the title, not beside it, so that a customer's name has the row's whole width. */
function Verdict({ label, tone, reason }: VisitDescription) {
  return (
    <View style={styles.verdict}>
      <Row gap={4}>
        <Icon name={VERDICT_ICONS[tone] ?? 'help-circle'} size={15} tone={tone} />
        <Text variant="pill" tone={tone}>
          {label}
        </Text>
      </Row>
      {reason ? <Text variant="meta">{reason}</Text> : null}
    </View>
  );
}

const VERDICT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  info: 'time',
};

const styles = StyleSheet.create({ verdict: { gap: 2, paddingTop: 2 } });
