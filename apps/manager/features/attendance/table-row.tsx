import { useWindowDimensions, View } from 'react-native';
import { Row, StatusPill, Text, Touchable } from '@/components';
import { useIsNarrow } from '@/components/use-is-narrow';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import type { Mark } from './marks';

export interface Cell {
  column: 'start' | 'end' | 'days' | 'hours' | 'km';
  width: number;
  text: string;
}

interface CellsProps {
  label: string;
  cells: Cell[];
  heading?: boolean;
  /** Says to a screen reader what the heading above says to the eye. */
  spokenName?: string;
}

/** On a narrow screen the label takes a line of its own, and the figures share the next. */
function Cells({ label, cells, heading = false, spokenName }: CellsProps) {
  const styles = useStyles();
  const narrow = useIsNarrow();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={!narrow && styles.inline}>
      <Text
        aria-label={spokenName}
        variant="label"
        weight={heading ? 'bold' : 'medium'}
        color={heading ? 'brand' : 'text'}
        numberOfLines={heading ? 1 : 2}
        style={!narrow && styles.grow}
      >
        {label}
      </Text>
      <View style={[styles.inline, narrow && styles.wrapped]}>
        {cells.map(({ column, width, text }, index) => (
          <Text
            key={column}
            aria-label={heading ? undefined : `${t(`attendance.columns.${column}`)} ${text}`}
            tabular
            variant={heading ? 'meta' : 'body'}
            weight={heading || column === 'hours' ? 'semibold' : 'regular'}
            color={heading ? 'brand' : column === 'hours' ? 'text' : 'textSecondary'}
            align={narrow && index === 0 ? 'left' : 'right'}
            style={{ width: width * fontScale, flexGrow: narrow ? width : 0 }}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function TableHeading({ label, cells, first }: CellsProps & { first: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.heading, first && styles.first]}>
      <Cells heading label={label} cells={cells} />
    </View>
  );
}

interface TableRowProps extends CellsProps {
  marks?: Mark[];
  last: boolean;
  onPress: () => void;
}

export function TableRow({ label, cells, spokenName, marks = [], last, onPress }: TableRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      testID="attendance-row"
      onPress={onPress}
      style={[styles.row, styles.body, last && styles.last]}
    >
      <Cells label={label} cells={cells} spokenName={spokenName} />
      {marks.length > 0 && (
        <Row wrap gap={4}>
          {marks.map((mark) => (
            <StatusPill key={mark.label} {...mark} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, size, space }) => ({
  row: { paddingHorizontal: space.md, borderWidth: 1, borderTopWidth: 0, borderColor: colors.hairline },
  heading: { paddingVertical: space.sm, backgroundColor: tones.brand.tint },
  body: {
    minHeight: size.touch + 2,
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: 10,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrapped: { flexWrap: 'wrap' },
  grow: { flex: 1, paddingRight: space.xs },
}));
