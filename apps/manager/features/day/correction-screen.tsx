import { LIMITS, type WorkDay } from '@field-team-tracker/core/contract';
import { localDate } from '@field-team-tracker/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { saveEdit, serverNow, showSaved, useSubmit } from '@/api';
import {
  Button,
  FormDateField,
  FormTextField,
  FormTimeField,
  InfoStrip,
  QueryView,
  Row,
  Screen,
  Text,
  useDiscardGuard,
} from '@/components';
import { useTranslation } from '@/i18n';
import { dateLabel } from '@/i18n/dates';
import { formatDuration } from '@/i18n/units';
import { space } from '@/theme';
import { correctionFormSchema, minutesAfter, recordedTimes } from './correction-form';
import { DayNotStarted } from './day-not-started';
import { zoneNote } from './day-times';
import { useDay } from './use-day';

export function CorrectionScreen() {
  const { t } = useTranslation();
  const { date, today, query } = useDay();
  const workDay = query.data?.workDay;
  if (workDay) return <CorrectionForm workDay={workDay} today={today} />;
  return (
    <Screen title={t('day.correct.title')}>
      <QueryView query={query}>
        {(day) => <DayNotStarted employeeId={day.employee.id} isToday={date === today} />}
      </QueryView>
    </Screen>
  );
}

function CorrectionForm({ workDay: latest, today }: { workDay: WorkDay; today: string }) {
  const { t } = useTranslation();
  // Changes are told from the times that the form opened with, whatever a poll brings meanwhile.
  const [workDay] = useState(latest);
  const form = useForm({
    resolver: zodResolver(correctionFormSchema(workDay, serverNow)),
    defaultValues: { ...recordedTimes(workDay), reason: '' },
  });
  const { control } = form;
  const leave = useDiscardGuard(form.formState.isDirty);
  const { submit, submitting, formError } = useSubmit(form, async (body) => {
    const subject = `${workDay.employeeName}, ${dateLabel(workDay.date, today)}`;
    showSaved(
      await saveEdit({ kind: 'correctWorkDay', id: workDay.id, subject, body }),
      t('day.correct.saved'),
    );
    leave();
  });
  const [startAt, endDate, endAt] = useWatch({ control, name: ['startAt', 'endDate', 'endAt'] });
  const minutes = minutesAfter({ startAt, endDate, endAt }, workDay);

  return (
    <Screen
      variant="form"
      title={t('day.correct.title')}
      subline={`${dateLabel(workDay.date, today)} · ${workDay.employeeName}`}
      footer={<Button label={t('day.correct.save')} onPress={submit} loading={submitting} />}
    >
      <Text color="textSecondary">{t('day.correct.explanation')}</Text>
      <FormTimeField
        control={control}
        name="startAt"
        label={t('day.correct.startTime')}
        hint={zoneNote(workDay)}
        required
      />
      <Row wrap align="flex-start" gap={space.md}>
        <FormDateField
          control={control}
          name="endDate"
          label={t('day.correct.endDate')}
          min={workDay.date}
          max={localDate(serverNow(), workDay.timeZone)}
          style={styles.half}
        />
        <FormTimeField
          control={control}
          name="endAt"
          label={t('day.correct.endTime')}
          required={workDay.endAt !== null}
          clearable={workDay.endAt === null}
          style={styles.half}
        />
      </Row>
      {workDay.open && endAt ? <InfoStrip tone="warning" text={t('day.correct.endsOpenDay')} /> : null}
      {minutes !== null && (
        <InfoStrip
          icon="time-outline"
          text={t('day.correct.preview', {
            from: formatDuration(workDay.minutes),
            to: formatDuration(minutes),
          })}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label={t('day.correct.reason')}
        placeholder={t('day.correct.reasonExample')}
        limit={LIMITS.noteLength}
        multiline
        required
      />
      {formError ? <InfoStrip tone="danger" text={formError} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 160 } });
