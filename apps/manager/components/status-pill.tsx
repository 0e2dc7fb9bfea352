import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** Hollow and grey, for a status that may be out of date. */
  stale?: boolean;
}

export function StatusPill({ label, tone, icon, stale = false }: StatusPillProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const ink = stale ? 'neutral' : tone;
  return (
    <View style={[styles.pill, stale ? styles.stale : { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} tone={ink} />}
      <Text variant="pill" tone={ink} tabular style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.round,
  },
  stale: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
