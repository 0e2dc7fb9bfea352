import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Card } from './card';
import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export function MenuGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" aria-level={2} variant="label" color="textMeta" style={styles.groupTitle}>
          {title}
        </Text>
      ) : null}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <View key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

interface MenuRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  description?: string;
  /** The current setting, at the right. */
  value?: string;
  /** For the eye alone, so `description` must say the number too. */
  badge?: number;
  /** `danger` marks an action, such as Sign out, and drops the chevron. */
  tone?: Tone;
}

export function MenuRow({
  icon,
  label,
  onPress,
  description,
  value,
  badge = 0,
  tone = 'brand',
}: MenuRowProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const isDanger = tone === 'danger';
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={[styles.well, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} tone={tone} />
      </View>
      <View style={styles.words}>
        <Text variant="title" weight="medium" tone={isDanger ? tone : undefined}>
          {label}
        </Text>
        {description ? <Text variant="meta">{description}</Text> : null}
      </View>
      {value ? (
        <Text color="textMeta" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      <CountBadge count={badge} />
      {!isDanger && <Icon name="chevron-forward-outline" size={18} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  group: { gap: 6 },
  groupTitle: { paddingLeft: space.xs },
  divider: { height: 1, marginLeft: 62, backgroundColor: colors.hairline },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  well: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  words: { flex: 1 },
  value: { maxWidth: '35%' },
}));
