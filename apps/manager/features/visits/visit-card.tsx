import type { Visit } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, MetaLine, Row, StatusPill, Text } from '@/components';
import { timeOfDay } from '@/features/day/day-times';
import { t } from '@/i18n';
import { dateLabel } from '@/i18n/dates';
import { routes } from '@/navigation/routes';
import { space } from '@/theme';
import { describeVisit } from './describe-visit';

/** Opens the customer, unless that has been deleted. */
export const VisitCard = memo(function VisitCard({ visit, today }: { visit: Visit; today: string }) {
  const { customerId, customerName, employeeName } = visit;
  const { label, tone, measures, reason } = describeVisit(visit);
  const when = t('visits.list.when', {
    date: dateLabel(visit.date, today),
    time: timeOfDay(visit.arriveAt, visit),
    measures,
  });
  return (
    <Card
      testID="visit"
      accessibilityLabel={[customerName, label, employeeName, when, reason].filter(Boolean).join(', ')}
      onPress={customerId ? () => router.push(routes.customer(customerId)) : undefined}
      contentStyle={styles.card}
    >
      <Row>
        <Text variant="title" color={customerId ? 'text' : 'textMeta'} numberOfLines={2} style={styles.name}>
          {customerName}
        </Text>
        <StatusPill label={label} tone={tone} />
      </Row>
      <MetaLine icon="person-outline" text={employeeName} numberOfLines={1} />
      <MetaLine icon="time-outline" text={when} />
      {reason ? (
        <MetaLine
          icon="information-circle-outline"
          text={reason}
          tone={tone === 'neutral' ? tone : 'warning'}
        />
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: space.xs, paddingVertical: space.md }, name: { flex: 1 } });
