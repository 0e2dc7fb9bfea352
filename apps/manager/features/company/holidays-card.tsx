import { useController, type Control } from 'react-hook-form';
import { useToday } from '@/api';
import { Button, Card, FormDateField, IconButton, InfoStrip, Row, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { fullDateLabel } from '@/i18n/dates';
import { makeStyles } from '@/theme';
import { sortedSet, type Schedule } from './schedule-form';

export function HolidaysCard({ control }: { control: Control<Schedule, unknown, Schedule> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { field: holidays, fieldState } = useController({ control, name: 'holidays' });
  const { field: picked } = useController({ control, name: 'newHoliday' });

  function add() {
    if (picked.value) holidays.onChange(sortedSet([...holidays.value, picked.value]));
    picked.onChange(null);
  }

  const isPast = (date: string) => date < today;
  const comingFirst = [
    ...holidays.value.filter((date) => !isPast(date)),
    ...holidays.value.filter(isPast).reverse(),
  ];
  return (
    <Card title={t('company.days.holidays')} description={t('company.days.holidaysExplanation')}>
      <Row align="flex-end">
        <FormDateField
          control={control}
          name="newHoliday"
          label={t('company.days.newHoliday')}
          min="2000-01-01"
          max="2999-12-31"
          style={styles.fill}
        />
        <Button
          label={t('common.add')}
          accessibilityLabel={t('company.days.addHoliday')}
          variant="outline"
          disabled={!picked.value}
          onPress={add}
        />
      </Row>
      {fieldState.error?.message ? <InfoStrip tone="danger" text={fieldState.error.message} /> : null}
      {comingFirst.map((date) => {
        const label = fullDateLabel(date);
        return (
          <Row key={date} style={styles.holiday}>
            <Text variant="label" color={isPast(date) ? 'textMeta' : 'text'} tabular style={styles.fill}>
              {label}
            </Text>
            <IconButton
              icon="trash-outline"
              label={t('company.days.removeHoliday', { date: label })}
              onPress={() => holidays.onChange(holidays.value.filter((other) => other !== date))}
            />
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  fill: { flex: 1 },
  holiday: { paddingLeft: space.md, borderRadius: radius.control, backgroundColor: colors.inset },
}));
