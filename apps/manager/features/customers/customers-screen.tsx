import { withCommas } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { refreshAreas, useToday } from '@/api';
import { EmptyState, InfoStrip, List, QueryView, Screen, SearchBox } from '@/components';
import { ReviewsLink } from '@/features/notes/reviews-link';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { CustomerCard } from './customer-card';
import { CustomerFilters, type Filters } from './customer-filters';
import { useCustomerList } from './use-customer-list';

const TYPING_PAUSE_MS = 250;
/** The server refuses a longer search. */
const SEARCH_LENGTH = 200;

export function CustomersScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [q] = useDebounce([...search.trim()].slice(0, SEARCH_LENGTH).join(''), TYPING_PAUSE_MS);
  const list = useCustomerList({ q, ...filters });
  const narrowed = q !== '' || Object.values(filters).some(Boolean);
  const hasNone = !narrowed && !search && !list.isPlaceholderData && list.data?.items.length === 0;

  const add = { label: t('customers.add'), onPress: () => router.push(routes.addCustomer()) };
  const importCsv = { label: t('imports.open'), onPress: () => router.push(routes.importCustomers()) };
  const clear = () => {
    setSearch('');
    setFilters({});
  };

  const empty = hasNone ? (
    <EmptyState
      icon="storefront-outline"
      title={t('customers.empty.title')}
      message={t('customers.empty.message')}
      action={{ ...add, icon: 'add-outline' }}
      secondaryAction={importCsv}
    />
  ) : (
    <EmptyState
      icon="search-outline"
      title={t('customers.noMatches.title')}
      message={t('customers.noMatches.message')}
      secondaryAction={{ label: t('customers.filter.clear'), onPress: clear }}
    />
  );

  return (
    <Screen
      root
      variant="plain"
      title={t('common.tabs.customers')}
      onRefresh={() => refreshAreas('customers', 'notes')}
      actions={[
        { ...importCsv, icon: 'cloud-upload-outline' },
        { ...add, icon: 'add-outline' },
      ]}
      toolbar={
        !hasNone && (
          <>
            <SearchBox value={search} onChangeText={setSearch} placeholder={t('customers.search')} />
            <CustomerFilters value={filters} onChange={setFilters} />
            {list.searchedOnly !== null && (
              <InfoStrip text={t('customers.searchedOnly', { total: withCommas(list.searchedOnly) })} />
            )}
          </>
        )
      }
    >
      <QueryView query={list} padded>
        {({ items }) => (
          <List
            // A new search starts at the top.
            key={JSON.stringify([q, filters])}
            data={items}
            paging={list}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <CustomerCard customer={item} today={today} />}
            ListHeaderComponent={narrowed || hasNone ? null : <ReviewsLink />}
            empty={empty}
          />
        )}
      </QueryView>
    </Screen>
  );
}
