import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { reads, refreshAreas, usePagedRead, useRead } from '@/api';
import { QueryView, Screen, type HeaderAction } from '@/components';
import { useZoneNote } from '@/features/company/company-time';
import { DeleteButton } from '@/features/deletion/delete-button';
import { NoteCard } from '@/features/notes/note-card';
import { useCustomerNotes } from '@/features/notes/use-customer-notes';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { useGoBack } from '@/navigation/use-go-back';
import { space } from '@/theme';
import { CustomerSummary } from './customer-summary';
import { PagedSection } from './paged-section';
import { useScrollToNote } from './use-scroll-to-note';
import { VisitHistory } from './visit-history';

const VISITS_AT_A_TIME = 10;

export function CustomerScreen() {
  const { t } = useTranslation();
  const { customerId, noteId } = useLocalSearchParams<{ customerId: string; noteId?: string }>();
  const goBack = useGoBack();
  const zone = useZoneNote();
  const query = useRead(reads.customer(customerId));
  const visits = usePagedRead(reads.visits({ customerId, limit: VISITS_AT_A_TIME }));
  const notes = useCustomerNotes(customerId, noteId);
  const { page, content, note, follow } = useScrollToNote(
    [visits, notes].every(({ data, fetchStatus }) => data || fetchStatus !== 'fetching'),
  );
  // The notes go first, or an unsent reply would ask to keep the screen open.
  const [deleted, setDeleted] = useState(false);
  useEffect(() => {
    if (deleted) goBack();
  }, [deleted, goBack]);
  const edit: HeaderAction = {
    icon: 'create-outline',
    label: t('customers.edit'),
    onPress: () => router.push(routes.editCustomer(customerId)),
  };

  return (
    <Screen
      variant="form"
      // Opened at a note, the card with the name is scrolled out of sight.
      title={noteId && query.data ? query.data.name : t('customers.detail.title')}
      subline={zone}
      actions={query.data ? [edit] : []}
      onRefresh={() => refreshAreas('customers', 'visits', 'notes')}
      scrollRef={page}
    >
      <QueryView query={query}>
        {(customer) => (
          <View ref={content} onLayout={follow} style={styles.content}>
            <CustomerSummary customer={customer} />
            <PagedSection
              title={t('customers.detail.visits')}
              query={visits}
              emptyMessage={t('customers.detail.noVisits')}
              moreLabel={t('customers.detail.moreVisits')}
            >
              {(items) => <VisitHistory visits={items} />}
            </PagedSection>
            <PagedSection
              title={t('notes.title')}
              query={notes}
              emptyMessage={t('notes.none')}
              moreLabel={t('notes.more')}
            >
              {(items) =>
                !deleted &&
                items.map((item) => (
                  <View key={item.id} ref={item.id === noteId ? note : undefined} collapsable={false}>
                    <NoteCard note={item} highlighted={item.id === noteId} />
                  </View>
                ))
              }
            </PagedSection>
            <View style={styles.apart}>
              <DeleteButton kind="customers" record={customer} onDeleted={() => setDeleted(true)} />
            </View>
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md }, apart: { marginTop: space.md } });
