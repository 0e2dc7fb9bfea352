import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface InfoStripProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
}

/** A danger strip is announced when it appears, so it also serves as a form's error. */
export function InfoStrip({ text, icon, tone = 'brand', trailing }: InfoStripProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const isError = tone === 'danger';
  return (
    <View role={isError ? 'alert' : undefined} style={[styles.strip, { backgroundColor: tones[tone].tint }]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')}
        size={16}
        tone={tone}
      />
      <Text variant="label" tone={tone} style={styles.text}>
        {text}
      </Text>
      {trailing}
    </View>
  );
}

interface MetaLineProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  numberOfLines?: number;
}

/** An icon-led line of detail, such as a phone number or an address. */
export function MetaLine({ icon, text, tone, numberOfLines }: MetaLineProps) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.lineIcon}>
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <Text color="textSecondary" tone={tone} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
  line: { flexDirection: 'row', gap: space.sm },
  lineIcon: { paddingTop: 2 },
}));
