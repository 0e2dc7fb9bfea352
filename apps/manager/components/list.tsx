import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, useContext, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { space, useTheme } from '@/theme';
import { RefreshContext, usePullProps } from './refresh';
import { useBottomInset } from './use-bottom-inset';

interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface ListProps<Item> extends FlashListProps<Item> {
  /** An infinite query, whose next page loads as the end comes near. */
  paging?: Paging;
  empty?: ReactElement;
  /** Rows touch, as in a table or a timeline. */
  joined?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

// Holding a row in place would hide rows that are sorted or filtered in above it.
const KEEP_SCROLL_OFFSET = { disabled: true };

const Gap = () => <View style={styles.gap} />;

/** A browser gives a covered screen no size. There a list would find that every row fits, and load every page. */
const UnlessCovered = memo(
  function UnlessCovered({ covered, children }: { covered: boolean; children: ReactElement }) {
    return covered ? null : children;
  },
  // A list that has been drawn stays as it is, scrolled to its place.
  (_, next) => next.covered,
);

/** Goes in a `plain` Screen, and pulls to run that screen's `onRefresh`. */
export function List<Item>({ paging, empty, joined = false, ...rest }: ListProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const pull = usePullProps(useContext(RefreshContext));
  const covered = !useIsFocused() && Platform.OS === 'web';
  const list = (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // In a browser any scroll, even one caused by filtering, would take the focus from the search box.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      refreshControl={pull ? <RefreshControl {...pull} /> : undefined}
      ItemSeparatorComponent={joined ? undefined : Gap}
      ListEmptyComponent={empty}
      ListFooterComponent={
        paging?.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.spinner} />
        ) : null
      }
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (paging?.hasNextPage && !paging.isFetchingNextPage) void paging.fetchNextPage();
      }}
      contentContainerStyle={{
        // An empty state sits in the middle, as it does on a screen with no list.
        flexGrow: rest.data?.length ? 0 : 1,
        paddingHorizontal: space.gutter,
        paddingTop: space.sm,
        paddingBottom: space.gutter + bottomInset,
      }}
      {...rest}
    />
  );
  return <UnlessCovered covered={covered}>{list}</UnlessCovered>;
}

const styles = StyleSheet.create({ gap: { height: 10 }, spinner: { padding: space.gutter } });
