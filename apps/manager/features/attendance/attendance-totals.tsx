import { withCommas, type AttendanceReport } from '@field-team-tracker/core/contract';
import { StyleSheet, View } from 'react-native';
import { ChipRow, FilterChip, StatBox, StatRow } from '@/components';
import { useTranslation } from '@/i18n';
import { formatDistance } from '@/i18n/units';
import { space } from '@/theme';

export type Grouping = 'byDay' | 'byPerson';

interface AttendanceTotalsProps {
  totals: NonNullable<AttendanceReport['totals']>;
  grouping: Grouping;
  onGroup: (grouping: Grouping) => void;
}

/** "11727:59" as "11,727:59". */
const inThousands = (figure: string) => figure.replace(/\d+/, (whole) => withCommas(Number(whole)));

/** The whole range's figures, and the choice of what the table under them lists. */
export function AttendanceTotals({ totals, grouping, onGroup }: AttendanceTotalsProps) {
  const { t } = useTranslation();
  const chip = (value: Grouping, count: number) => (
    <FilterChip
      label={t(`attendance.totals.${value}`)}
      count={count}
      selected={grouping === value}
      onPress={() => onGroup(value)}
    />
  );
  return (
    <View testID="attendance-totals" style={styles.totals}>
      <StatRow>
        <StatBox large label={t('attendance.totals.hours')} value={inThousands(totals.hours)} />
        <StatBox
          large
          label={t('attendance.totals.distance')}
          value={inThousands(formatDistance(totals.distanceM))}
        />
      </StatRow>
      <ChipRow wrap>
        {chip('byDay', totals.days)}
        {chip('byPerson', totals.byEmployee.length)}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ totals: { gap: space.sm, paddingBottom: space.sm } });
