import { withCommas, type Day, type WorkDay } from '@field-team-tracker/core/contract';
import { View } from 'react-native';
import { useWaitingEdits } from '@/api';
import { Icon, Text, type IconName } from '@/components';
import { t } from '@/i18n';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { timeOfDay } from './day-times';

function howHoursWereCounted(workDay: WorkDay): string {
  if (workDay.open) return t('day.marks.stillCounting');
  if (workDay.countedUntil === workDay.startAt) return t('day.marks.countedNothing');
  return t('day.marks.countedUntil', { time: timeOfDay(workDay.countedUntil, workDay) });
}

/** What a manager should know before trusting the day's figures. */
export function DayNotices({ workDay, pings }: { workDay: WorkDay; pings: Day['pings'] }) {
  const awaitsCorrection = useWaitingEdits().some(
    ({ edit, refusal }) => edit.kind === 'correctWorkDay' && edit.id === workDay.id && !refusal,
  );
  return (
    <>
      {awaitsCorrection && (
        <Notice
          icon="cloud-upload-outline"
          tone="info"
          title={t('day.marks.waiting')}
          text={t('day.marks.waitingWhy')}
        />
      )}
      {pings.mocked > 0 && (
        <Notice
          icon="warning-outline"
          tone="danger"
          title={t('day.marks.mocked')}
          text={t('day.marks.mockedWhy', { count: pings.mocked, total: withCommas(pings.mocked) })}
        />
      )}
      {workDay.notEnded && (
        <Notice
          icon="time-outline"
          tone="warning"
          title={t('day.marks.notEnded')}
          text={howHoursWereCounted(workDay)}
        />
      )}
      {workDay.veryLong && (
        <Notice
          icon="moon-outline"
          tone="warning"
          title={t('day.marks.veryLong')}
          text={t('day.marks.veryLongWhy')}
        />
      )}
    </>
  );
}

function Notice({ icon, tone, title, text }: { icon: IconName; tone: Tone; title: string; text: string }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View accessible style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        <Text color="textSecondary">{text}</Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  notice: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.card },
  words: { flex: 1, gap: 2 },
}));
