import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { toggleState } from './toggle-state';
import { Touchable } from './touchable';

interface TimelineRowProps {
  title: string;
  /** The time, and whatever else is measured. */
  detail?: string;
  tone?: Tone;
  /** A stop's number, the same as on its map marker. */
  number?: number;
  icon?: IconName;
  first?: boolean;
  last?: boolean;
  selected?: boolean;
  onPress?: () => void;
  /** A StatusPill beside the title. */
  pill?: ReactNode;
  /** A control at the right, kept outside the row's own press target. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** Rows must touch for the rail to join: put them in one View with no gap. */
export function TimelineRow(props: TimelineRowProps) {
  const { title, detail, tone = 'brand', number, icon, first, last, selected, onPress } = props;
  const styles = useStyles();
  const { tones } = useTheme();
  const { text: ink, tint } = tones[tone];
  const content = (
    <>
      <View style={styles.rail}>
        <View style={[styles.lineAbove, !first && styles.line]} />
        <View style={[styles.dot, { backgroundColor: number === undefined ? tint : ink }]}>
          {number !== undefined ? (
            <Text variant="pill" color="card" allowFontScaling={false}>
              {number}
            </Text>
          ) : icon ? (
            <Icon name={icon} size={14} tone={tone} />
          ) : (
            <View style={[styles.core, { backgroundColor: ink }]} />
          )}
        </View>
        <View style={[styles.lineBelow, !last && styles.line]} />
      </View>
      <View style={styles.words}>
        <View style={styles.titleRow}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          {props.pill}
        </View>
        {detail ? (
          <Text variant="meta" tabular>
            {detail}
          </Text>
        ) : null}
        {props.children}
      </View>
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {onPress ? (
        <Touchable {...toggleState(selected)} onPress={() => onPress()} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {props.trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -6,
    paddingHorizontal: 6,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: tones.brand.tint },
  main: { flex: 1, minHeight: size.touch, flexDirection: 'row', gap: space.sm },
  rail: { width: 30, alignItems: 'center' },
  lineAbove: { width: 2, height: 8 },
  lineBelow: { width: 2, flex: 1 },
  line: { backgroundColor: colors.skeleton },
  dot: {
    minWidth: 24,
    height: 24,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  core: { width: 10, height: 10, borderRadius: radius.round },
  words: { flex: 1, gap: 2, paddingVertical: 9 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexGrow: 1, flexBasis: 110, minWidth: 0 },
}));
