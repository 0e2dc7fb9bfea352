import { reads, usePagedRead, useToday } from '@/api';
import { EmptyState, List } from '@/components';
import type { DateRange } from '@/features/reports/period';
import { ReportView } from '@/features/reports/report-view';
import { ZoneNote } from '@/features/reports/zone-note';
import { useTranslation } from '@/i18n';
import { VisitCard } from './visit-card';
import type { VisitChoices } from './visit-chips';

export function VisitsReport({ range, choices }: { range: DateRange; choices: VisitChoices }) {
  const { t } = useTranslation();
  const today = useToday();
  const filter = { ...range, ...choices };
  const query = usePagedRead(reads.visits(filter), { keepPrevious: true });
  const isFiltered = choices.employeeId !== undefined || choices.verified !== undefined;
  return (
    <ReportView query={query}>
      {({ items }) => (
        <List
          key={JSON.stringify(filter)}
          data={items}
          paging={query}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <VisitCard visit={item} today={today} />}
          ListHeaderComponent={items[0] && <ZoneNote at={items[0].arriveAt} timeZone={items[0].timeZone} />}
          empty={
            <EmptyState
              icon="storefront-outline"
              title={t('visits.list.empty')}
              message={t(isFiltered ? 'visits.list.emptyFiltered' : 'visits.list.emptyDates')}
            />
          }
        />
      )}
    </ReportView>
  );
}
