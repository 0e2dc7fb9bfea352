import { addDays } from '@field-team-tracker/core/time';
import { StyleSheet, View } from 'react-native';
import { DateButton, Icon, IconButton, Row, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { dateLabel } from '@/i18n/dates';

interface DateStepperProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

const FIRST_DATE = '2000-01-01';

export function DateStepper({ date, today, onChange }: DateStepperProps) {
  const { t } = useTranslation();
  const name = date === today ? 'today' : date === addDays(today, -1) ? 'yesterday' : null;
  const label = dateLabel(date, today);
  return (
    <Row gap={0}>
      <IconButton
        icon="chevron-back"
        label={t('day.stepper.previous')}
        variant="tinted"
        onPress={() => onChange(addDays(date, -1))}
      />
      <View style={styles.middle}>
        <DateButton
          label={t('day.stepper.choose')}
          value={date}
          min={FIRST_DATE}
          max={date > today ? date : today}
          onChange={onChange}
        >
          <Row justify="center">
            <Icon name="calendar-outline" size={18} color="brand" />
            <Text variant="title" color="brand" align="center" style={styles.label}>
              {name ? t('day.stepper.named', { name: t(`day.stepper.${name}`), date: label }) : label}
            </Text>
          </Row>
        </DateButton>
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('day.stepper.next')}
        variant="tinted"
        disabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ middle: { flex: 1 }, label: { flexShrink: 1 } });
