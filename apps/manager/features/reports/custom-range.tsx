import { rangeProblem } from '@field-team-tracker/core/contract';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, DateField } from '@/components';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';
import type { DateRange } from './period';

interface CustomRangeProps {
  initial: DateRange;
  today: string;
  onApply: (range: DateRange) => void;
}

export function CustomRange({ initial, today, onApply }: CustomRangeProps) {
  const { t } = useTranslation();
  const [from, setFrom] = useState<string | null>(initial.from);
  const [to, setTo] = useState<string | null>(initial.to);
  const missing = t('attendance.period.missing');
  const problem = from && to ? rangeProblem(from, to) : null;
  const range = from && to && !problem ? { from, to } : null;
  return (
    <ScrollView contentContainerStyle={styles.form}>
      <DateField
        label={t('attendance.period.from')}
        value={from}
        onChange={setFrom}
        max={today}
        error={from ? undefined : missing}
      />
      <DateField
        label={t('attendance.period.to')}
        value={to}
        onChange={setTo}
        error={to ? (problem ?? undefined) : missing}
      />
      <Button
        label={t('attendance.period.apply')}
        disabled={!range}
        onPress={() => range && onApply(range)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ form: { gap: space.gutter } });
