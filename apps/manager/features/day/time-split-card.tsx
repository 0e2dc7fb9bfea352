import { withCommas, type Day, type WorkDay } from '@field-team-tracker/core/contract';
import { formatHours, minutesBetween } from '@field-team-tracker/core/time';
import { useWindowDimensions, View } from 'react-native';
import { Card, Row, Text } from '@/components';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/units';
import { makeStyles, useTheme } from '@/theme';

const PARTS = [
  { part: 'travelling', tone: 'success' },
  { part: 'stopped', tone: 'info' },
  { part: 'gap', tone: 'danger' },
  { part: 'break', tone: 'warning' },
] as const;

const CAUSES = ['inaccurate', 'nullIsland', 'wrongFix', 'drift'] as const;

function whatWasLeftOut({ total, skipped }: Day['pings']): string {
  const causes = CAUSES.filter((cause) => skipped[cause] > 0).map((cause) =>
    t(`day.skipped.${cause}`, { count: skipped[cause], total: withCommas(skipped[cause]) }),
  );
  if (causes.length === 0) return t('day.skipped.none');
  return t('day.skipped.some', { causes: causes.join(', '), total: withCommas(total) });
}

/** The part of the bar's "No signal" that the timeline has no row for. */
const minutesWithoutPosition = ({ minutes, timeline }: Day) =>
  timeline
    .filter(({ kind }) => kind === 'gap')
    .reduce(
      (rest, { from, to }) => rest - minutesBetween(Date.parse(from), Date.parse(to ?? from)),
      minutes.gap,
    );

/** How the hours divide, and what the distance leaves out. */
export function TimeSplitCard({ day, workDay }: { day: Day; workDay: WorkDay }) {
  const { minutes, pings } = day;
  const unplaced = pings.skipped.inaccurate + pings.skipped.nullIsland > 0 ? minutesWithoutPosition(day) : 0;
  const styles = useStyles();
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Card title={t('day.split.title')}>
      <View aria-hidden style={styles.bar}>
        {PARTS.filter(({ part }) => minutes[part] > 0).map(({ part, tone }) => (
          <View
            key={part}
            style={[styles.share, { flexGrow: minutes[part], backgroundColor: tones[tone].text }]}
          />
        ))}
      </View>
      <Row wrap align="flex-start">
        {PARTS.map(({ part, tone }) => (
          <View key={part} accessible style={[styles.key, { minWidth: 100 * fontScale }]}>
            <View style={[styles.swatch, { backgroundColor: tones[tone].text }]} />
            <View>
              <Text variant="meta">{t(`day.split.${part}`)}</Text>
              <Text variant="label" tabular color={minutes[part] > 0 ? 'text' : 'textMeta'}>
                {formatDuration(minutes[part])}
              </Text>
            </View>
          </View>
        ))}
      </Row>
      {(workDay.breakMinutes > 0 || pings.total > 0) && (
        <View style={styles.notes}>
          {workDay.breakMinutes > 0 && (
            <Text variant="meta">
              {t('day.split.withoutBreaks', { hours: formatHours(workDay.activeMinutes) })}
            </Text>
          )}
          {unplaced > 0 && (
            <Text variant="meta">{t('day.split.noPosition', { duration: formatDuration(unplaced) })}</Text>
          )}
          {pings.total > 0 && <Text variant="meta">{whatWasLeftOut(pings)}</Text>}
        </View>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bar: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  share: { minWidth: 3 },
  key: { flexGrow: 1, flexBasis: '45%', flexDirection: 'row', gap: space.sm },
  swatch: { width: 4, marginVertical: 3, borderRadius: radius.round },
  notes: { gap: space.xs, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
