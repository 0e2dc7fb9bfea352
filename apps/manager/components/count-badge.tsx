import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './text';

export const badgeText = (count: number) => (count > 99 ? '99+' : String(count));

/** The red count of things that wait. Its owner's label says the number to a screen reader. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="pill" color="onDanger" maxFontSizeMultiplier={1.2}>
        {badgeText(count)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));
