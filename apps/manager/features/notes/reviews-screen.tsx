import type { Note } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card, EmptyState, List, QueryView, Row, Screen, StatusPill, Text } from '@/components';
import { useDateAndTime, useZoneNote } from '@/features/company/company-time';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { space } from '@/theme';
import { useReviews } from './use-review-count';

function ReviewRow({ note }: { note: Note }) {
  const { t } = useTranslation();
  const writtenAt = useDateAndTime(note.createdAt);
  return (
    <Card
      edge="brand"
      onPress={() => router.push(routes.customer(note.customerId, note.id))}
      contentStyle={styles.content}
    >
      <Row align="flex-start">
        <Text variant="title" numberOfLines={2} style={styles.name}>
          {note.customerName}
        </Text>
        {note.reply ? <StatusPill label={t('notes.reviews.replied')} tone="info" /> : null}
      </Row>
      <Text color="textSecondary" numberOfLines={3}>
        {note.text}
      </Text>
      <Text variant="meta" tabular>
        {note.employeeName} · {writtenAt}
      </Text>
    </Card>
  );
}

export function ReviewsScreen() {
  const { t } = useTranslation();
  const reviews = useReviews();
  const count = reviews.data?.total;
  const zone = useZoneNote();
  return (
    <Screen
      variant="plain"
      title={t('notes.reviews.title')}
      subline={count ? [t('notes.reviews.waiting', { count }), zone].filter(Boolean).join(' · ') : undefined}
      onRefresh={reviews.refetch}
    >
      <QueryView query={reviews} padded>
        {({ items }) => (
          <List
            data={items}
            paging={reviews}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ReviewRow note={item} />}
            ListHeaderComponent={<View style={styles.top} />}
            empty={
              <EmptyState
                icon="checkmark-done-outline"
                tone="success"
                title={t('notes.reviews.emptyTitle')}
                message={t('notes.reviews.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { height: space.sm },
  content: { gap: space.xs },
  name: { flex: 1 },
});
