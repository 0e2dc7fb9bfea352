import { View } from 'react-native';
import { makeStyles, type Tone } from '@/theme';
import { StatusPill } from './status-pill';
import { Text } from './text';

interface SectionTitleProps {
  title: string;
  count?: number;
  /** The colour of the count. */
  tone?: Tone;
}

export function SectionTitle({ title, count, tone = 'brand' }: SectionTitleProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="section" color="brand" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <View>
          <StatusPill label={String(count)} tone={tone} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  title: { flexShrink: 1 },
}));
