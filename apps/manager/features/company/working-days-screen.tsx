import type { Company } from '@field-team-tracker/core/contract';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { http, useCompany, useOnlineAction } from '@/api';
import { Button, Card, ChipRow, FilterChip, FormTimeField, InfoStrip, Row, Screen } from '@/components';
import { useSettingsForm } from '@/features/more/use-settings-form';
import { useTranslation } from '@/i18n';
import { weekdayLabel } from '@/i18n/dates';
import { space } from '@/theme';
import { HolidaysCard } from './holidays-card';
import { scheduleChanges, scheduleFormSchema, scheduleOf, sortedSet, type Schedule } from './schedule-form';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

interface CardProps {
  control: Control<Schedule, unknown, Schedule>;
}

export function WorkingDaysScreen() {
  const { t } = useTranslation();
  const company = useCompany();
  const reload = useOnlineAction(async () => (await http.get<Company>('/company')).data);
  const { form, submit, submitting, formError } = useSettingsForm({
    schema: scheduleFormSchema,
    saved: scheduleOf(company),
    async toEdit(changes, before) {
      const latest = reload.online ? await reload.run().catch(() => company) : company;
      return { kind: 'changeCompany', body: scheduleChanges(changes, before, latest) };
    },
    closeWhenSaved: true,
  });
  return (
    <Screen
      variant="form"
      title={t('company.days.title')}
      footer={
        <>
          {formError ? <InfoStrip tone="danger" text={formError} /> : null}
          <Button label={t('common.save')} onPress={submit} loading={submitting} />
        </>
      }
    >
      <DaysCard control={form.control} />
      <HoursCard control={form.control} />
      <HolidaysCard control={form.control} />
    </Screen>
  );
}

function DaysCard({ control }: CardProps) {
  const { t } = useTranslation();
  const { value: days, onChange } = useController({ control, name: 'workingDays' }).field;
  const toggle = (day: number) =>
    onChange(days.includes(day) ? days.filter((other) => other !== day) : sortedSet([...days, day]));
  return (
    <Card title={t('company.days.days')} description={t('company.days.daysExplanation')}>
      <ChipRow wrap>
        {MONDAY_FIRST.map((day) => (
          <FilterChip
            key={day}
            label={weekdayLabel(day)}
            selected={days.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </ChipRow>
      {days.length === 0 && (
        <InfoStrip tone="warning" icon="warning-outline" text={t('company.days.noDays')} />
      )}
    </Card>
  );
}

function HoursCard({ control }: CardProps) {
  const { t } = useTranslation();
  const zone = useCompany().timeZone.replaceAll('_', ' ');
  const [start, end] = useWatch({ control, name: ['dayStart', 'dayEnd'] });
  return (
    <Card title={t('company.days.hours')} description={t('company.days.hoursExplanation', { zone })}>
      <Row wrap align="flex-start" gap={space.md}>
        <FormTimeField
          control={control}
          name="dayStart"
          label={t('company.days.start')}
          style={styles.half}
        />
        <FormTimeField control={control} name="dayEnd" label={t('company.days.end')} style={styles.half} />
      </Row>
      {start && end && end <= start ? (
        <InfoStrip
          icon="moon-outline"
          text={t(end === start ? 'company.days.roundTheClock' : 'company.days.overnight', { time: end })}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 136 } });
