import type { Employee } from '@field-team-tracker/core/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useEmployees } from '@/api';
import { ChipRow, EmptyState, FilterChip, InfoStrip, List, QueryView, Screen, SearchBox } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { EmployeeRow } from './employee-row';
import { stateOf } from './pairing-state';
import { useEmployeeSearch } from './use-employee-search';

const GROUPS = ['all', 'unpaired', 'deactivated'] as const;
type Group = (typeof GROUPS)[number];

export function EmployeesScreen() {
  const { t } = useTranslation();
  const query = useEmployees();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState<Group>('all');
  const found = useEmployeeSearch(query.data, search);
  const inGroup = (group: Group) => (group === 'all' ? found : found.filter((one) => stateOf(one) === group));
  const hasAny = Boolean(query.data?.length);
  const list = useRef<FlashListRef<Employee>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search, shown]);

  const add = { label: t('employees.add'), onPress: () => router.push(routes.addEmployee()) };
  const importCsv = { label: t('imports.open'), onPress: () => router.push(routes.importEmployees()) };
  const empty = hasAny ? (
    <EmptyState
      icon="search-outline"
      title={t('employees.noMatches.title')}
      message={t('employees.noMatches.message')}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('employees.empty.title')}
      message={t('employees.empty.message')}
      action={{ ...add, icon: 'add-outline' }}
      secondaryAction={importCsv}
    />
  );

  return (
    <Screen
      variant="plain"
      title={t('employees.title')}
      actions={[
        { ...importCsv, icon: 'cloud-upload-outline' },
        { ...add, icon: 'add-outline' },
      ]}
      toolbar={
        hasAny && (
          <>
            <SearchBox value={search} onChangeText={setSearch} placeholder={t('employees.search')} />
            <ChipRow>
              {GROUPS.map((group) => (
                <FilterChip
                  key={group}
                  label={t(group === 'all' ? 'common.all' : `employees.states.${group}`)}
                  count={inGroup(group).length}
                  selected={group === shown}
                  onPress={() => setShown(group)}
                />
              ))}
            </ChipRow>
            {query.isPartial && <InfoStrip text={t('employees.partial')} />}
          </>
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} padded>
        {() => (
          <List
            ref={list}
            data={inGroup(shown)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <EmployeeRow employee={item} />}
            empty={empty}
          />
        )}
      </QueryView>
    </Screen>
  );
}
