import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';

export function NoEmployees() {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        icon="people-outline"
        title={t('team.empty.title')}
        message={t('team.empty.message')}
        action={{
          label: t('team.empty.add'),
          icon: 'person-add-outline',
          onPress: () => router.push(routes.addEmployee()),
        }}
        secondaryAction={{
          label: t('team.empty.import'),
          onPress: () => router.push(routes.importEmployees()),
        }}
      />
    </ScrollView>
  );
}

export function NobodyMatches({ cause, onClear }: { cause: 'search' | 'status'; onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={cause === 'search' ? 'search-outline' : 'people-outline'}
      title={t('team.noMatch.title')}
      message={t(`team.noMatch.${cause}`)}
      secondaryAction={{ label: t('team.noMatch.clear'), onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
