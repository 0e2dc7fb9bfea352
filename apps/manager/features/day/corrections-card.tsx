import type { Correction, WorkDay } from '@field-team-tracker/core/contract';
import { localDate, localTime } from '@field-team-tracker/core/time';
import { View } from 'react-native';
import { Card, Text } from '@/components';
import { t } from '@/i18n';
import { dateLabel } from '@/i18n/dates';
import { makeStyles } from '@/theme';
import { timeOfDay } from './day-times';

function change({ field, originalAt, correctedAt }: Correction, workDay: WorkDay): string {
  const to = timeOfDay(correctedAt, workDay);
  if (!originalAt) return t('day.corrections.added', { to });
  return t(`day.corrections.${field}`, { from: timeOfDay(originalAt, workDay), to });
}

function signature({ authorName, createdAt }: Correction, { date, timeZone }: WorkDay): string {
  const at = Date.parse(createdAt);
  const when = `${dateLabel(localDate(at, timeZone), date)}, ${localTime(at, timeZone)}`;
  return t('day.corrections.by', { author: authorName ?? t('day.corrections.formerMember'), when });
}

export function CorrectionsCard({ corrections, workDay }: { corrections: Correction[]; workDay: WorkDay }) {
  const styles = useStyles();
  if (corrections.length === 0) return null;
  return (
    <Card title={t('day.corrections.title')}>
      {corrections.map((correction, index) => (
        <View key={index} accessible style={styles.correction}>
          <Text variant="label" tabular>
            {change(correction, workDay)}
          </Text>
          <Text color="textSecondary">{correction.reason}</Text>
          <Text variant="meta">{signature(correction, workDay)}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  correction: { gap: 2, padding: space.md, borderRadius: radius.control, backgroundColor: colors.inset },
}));
