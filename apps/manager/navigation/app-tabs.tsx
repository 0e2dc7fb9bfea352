import { selectionAsync } from 'expo-haptics';
import { Tabs } from 'expo-router';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { badgeText, CountBadge } from '@/components/count-badge';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/i18n';
import { useTheme } from '@/theme';

const TABS = [
  { key: 'team', route: '(team)', icon: 'people-outline', activeIcon: 'people' },
  { key: 'attention', route: 'attention', icon: 'alert-circle-outline', activeIcon: 'alert-circle' },
  { key: 'customers', route: 'customers', icon: 'storefront-outline', activeIcon: 'storefront' },
  { key: 'reports', route: 'reports', icon: 'bar-chart-outline', activeIcon: 'bar-chart' },
  { key: 'more', route: 'more', icon: 'grid-outline', activeIcon: 'grid' },
] as const;

export type TabBadges = Partial<Record<(typeof TABS)[number]['key'], number>>;

const BAR_HEIGHT = 60;

function tapFeedback() {
  // A phone without a haptic engine rejects; the tab still opens.
  if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
}

export function AppTabs({ badges = {} }: { badges?: TabBadges }) {
  const { t } = useTranslation();
  const { size } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sideMargin = Math.max(insets.left, insets.right, (width - size.column) / 2);
  return (
    <Tabs
      screenListeners={{ tabPress: tapFeedback }}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingHorizontal: sideMargin },
      }}
    >
      {TABS.map(({ key, route, icon, activeIcon }) => {
        const label = t(`common.tabs.${key}`);
        const total = badges[key] ?? 0;
        return (
          <Tabs.Screen
            key={key}
            name={route}
            options={{
              title: label,
              // The bar's own badge comes before the label, and voice control would not match the name.
              tabBarLabel: ({ focused }) => (
                <>
                  <Text
                    variant="meta"
                    weight="semibold"
                    color={focused ? 'primary' : 'textMeta'}
                    allowFontScaling={false}
                    numberOfLines={1}
                    style={width < 360 && styles.narrowLabel}
                  >
                    {label}
                  </Text>
                  <CountBadge count={total} style={styles.badge} />
                </>
              ),
              tabBarAccessibilityLabel: total
                ? t('common.withCount', { label, total: badgeText(total) })
                : label,
              tabBarIcon: ({ focused }) => (
                <Icon name={focused ? activeIcon : icon} size={25} color={focused ? 'primary' : 'textMeta'} />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  narrowLabel: { fontSize: 10 },
  // Anchored at its start, so that a long count grows away from the icon.
  badge: { position: 'absolute', top: 2, start: '50%', marginStart: 4 },
});
