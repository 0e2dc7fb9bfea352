import { selectionAsync } from 'expo-haptics';
import { Tabs } from 'expo-router';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { badgeText } from '@/components/count-badge';
import { Icon } from '@/components/icon';
import { useTranslation } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';

const TABS = [
  { key: 'team', route: '(team)', icon: 'people' },
  { key: 'attention', route: 'attention', icon: 'alert-circle' },
  { key: 'customers', route: 'customers', icon: 'storefront' },
  { key: 'reports', route: 'reports', icon: 'bar-chart' },
  { key: 'more', route: 'more', icon: 'grid' },
] as const;

export type TabBadges = Partial<Record<(typeof TABS)[number]['key'], number>>;

const BAR_HEIGHT = 60;

function tapFeedback() {
  // A phone without a haptic engine rejects; the tab still opens.
  if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
}

export function AppTabs({ badges = {} }: { badges?: TabBadges }) {
  const { t } = useTranslation();
  const { colors, size } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sideMargin = Math.max(insets.left, insets.right, (width - size.column) / 2);
  return (
    <Tabs
      screenListeners={{ tabPress: tapFeedback }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMeta,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: [styles.label, width < 360 && styles.narrowLabel],
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingHorizontal: sideMargin },
      }}
    >
      {TABS.map(({ key, route, icon }) => {
        const label = t(`common.tabs.${key}`);
        const total = badges[key];
        return (
          <Tabs.Screen
            key={key}
            name={route}
            options={{
              title: label,
              tabBarBadge: total ? badgeText(total) : undefined,
              tabBarAccessibilityLabel: total ? t('common.withCount', { label, total }) : label,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={25}
                  color={focused ? 'primary' : 'textMeta'}
                />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}

const useStyles = makeStyles(({ colors, fonts }) => ({
  label: { fontFamily: fonts.semibold, fontWeight: 'normal', fontSize: 12, lineHeight: 17 },
  narrowLabel: { fontSize: 10 },
  badge: {
    fontFamily: fonts.bold,
    fontWeight: 'normal',
    fontSize: 11,
    // Anchored at its start, so that a long count grows away from the icon.
    start: 19,
    end: 'auto',
    color: colors.onDanger,
    backgroundColor: colors.danger,
  },
}));
