import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { MenuGroup, MenuRow } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { useReviews } from './use-review-count';

/** Leads the customer list. */
export function ReviewsLink() {
  const { t } = useTranslation();
  const count = useReviews().data?.total;
  return (
    <View style={styles.above}>
      <MenuGroup>
        <MenuRow
          icon="flag-outline"
          tone={count ? 'warning' : 'brand'}
          label={t('notes.reviews.title')}
          description={
            count
              ? t('notes.reviews.waiting', { count })
              : count === 0
                ? t('notes.reviews.emptyTitle')
                : undefined
          }
          badge={count}
          onPress={() => router.push(routes.reviews())}
        />
      </MenuGroup>
    </View>
  );
}

const styles = StyleSheet.create({ above: { marginBottom: 10 } });
