import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { t } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';
import { toggleState } from './toggle-state';
import { Touchable } from './touchable';

interface FilterChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  count?: number;
  /** Adds a chevron, for a chip that opens a sheet. */
  dropdown?: boolean;
}

export function FilterChip({ label, selected, onPress, count, dropdown }: FilterChipProps) {
  const styles = useStyles();
  const ink = selected ? 'card' : 'brand';
  return (
    <Touchable
      aria-label={count === undefined ? label : t('common.withCount', { label, total: count })}
      {...toggleState(selected)}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, count !== undefined && styles.counted, selected && styles.filled]}>
        <Text weight="bold" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <View style={[styles.bubble, !selected && styles.filled]}>
            <Text variant="pill" color={selected ? 'brand' : 'card'} tabular>
              {count}
            </Text>
          </View>
        )}
        {dropdown && <Icon name="chevron-down-outline" size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

/** Scrolls sideways to the screen's edges, out of its parent's gutter; or wraps, inside a card or a form. */
export function ChipRow({ children, wrap = false }: { children: ReactNode; wrap?: boolean }) {
  const styles = useStyles();
  // A wide window has the room, and often a mouse, which cannot drag a row sideways.
  const isWide = useWindowDimensions().width > useTheme().size.column;
  if (wrap || isWide) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  target: { minHeight: size.touch, maxWidth: 260, justifyContent: 'center', borderRadius: radius.round },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  counted: { paddingRight: 6 },
  filled: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
  bubble: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  row: { gap: space.sm, paddingHorizontal: space.gutter },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: 2 },
}));
