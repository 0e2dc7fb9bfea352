import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';
import { EmptyState, ErrorState } from './empty-state';
import { SkeletonRows } from './skeleton';

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Gives the waiting and failed states a gutter and a scroll, as a `plain` Screen needs. */
  padded?: boolean;
  children: (data: Data) => ReactNode;
}

/** Data wins over an error, so a failed refresh never takes away what was on screen. */
export function QueryView<Data>({ query, skeleton, padded = false, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  const state = <MissingData query={query} skeleton={skeleton} />;
  return padded ? <ScrollView contentContainerStyle={styles.padded}>{state}</ScrollView> : state;
}

function MissingData({ query, skeleton }: Pick<QueryViewProps<unknown>, 'query' | 'skeleton'>) {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.connectionNeeded.title')}
        message={t('common.connectionNeeded.message')}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState message={query.error.message} onRetry={() => void query.refetch()} />;
  }
  return skeleton ?? <SkeletonRows />;
}

const styles = StyleSheet.create({
  padded: { flexGrow: 1, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
