import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedProps<Value extends string> {
  /** Names the choice for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of two or three: a screen's views, or a setting. */
export function Segmented<Value extends string>({ label, options, value, onChange }: SegmentedProps<Value>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? 'card' : 'brand';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.target, { flexBasis: 72 * fontScale }]}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={16} color={ink} />}
              <Text weight="bold" color={ink} align="center" style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: 23,
    backgroundColor: colors.card,
  },
  target: { flexGrow: 1, minHeight: size.touch, padding: 3, borderRadius: 22 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: 19,
  },
  selected: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));
