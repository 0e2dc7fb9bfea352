import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView } from 'react-native';
import { forgetUnshownAnswers } from '@/api/query-client';
import { useTranslation } from '@/i18n';
import { makeStyles } from '@/theme';
import { EmptyState } from './empty-state';

/** Layouts export this. It needs no provider, since a provider may be what threw. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  function tryAgain() {
    forgetUnshownAnswers();
    void retry();
  }
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon="warning-outline"
        tone="danger"
        title={t('common.crashed.title')}
        message={t('common.crashed.message')}
        action={{ label: t('common.retry'), icon: 'refresh-outline', onPress: tryAgain }}
      />
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
}));
