import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Text } from './text';

interface StatBoxProps {
  label: string;
  value: string;
  tone?: Tone;
  /** For a report's totals. */
  large?: boolean;
}

export function StatBox({ label, value, tone = 'brand', large = false }: StatBoxProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={[styles.box, { flexBasis: 76 * fontScale, backgroundColor: tones[tone].tint }]}>
      <Text variant="meta" color="textSecondary" align="center">
        {label}
      </Text>
      <Text variant={large ? 'header' : 'title'} weight="bold" tone={tone} align="center" tabular>
        {value}
      </Text>
    </View>
  );
}

/** Three boxes to a row; fewer when the text is large. */
export function StatRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = makeStyles(({ radius, space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  box: { flexGrow: 1, gap: 2, paddingHorizontal: 2, paddingVertical: 10, borderRadius: radius.control },
}));
