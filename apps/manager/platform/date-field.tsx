import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';
import type { DateInputProps } from './date-field.types';

const MODES = {
  date: {
    toDate: (text: string) => parseISO(`${text}T12:00`),
    stored: 'yyyy-MM-dd',
    shown: 'd MMM yyyy',
    icon: 'calendar-outline',
    placeholder: 'common.field.chooseDate',
  },
  time: {
    // On a fixed day, since today may skip the hour when the clocks change.
    toDate: (text: string) => parseISO(`2001-01-10T${text}`),
    stored: 'HH:mm',
    shown: 'HH:mm',
    icon: 'time-outline',
    placeholder: 'common.field.chooseTime',
  },
} as const;

export function DateInput({ mode, label, value, onChange, min, max, disabled, children }: DateInputProps) {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  const [draft, setDraft] = useState<Date | null>(null);
  const { toDate, stored, shown, icon, placeholder } = MODES[mode];
  const text = value ? format(toDate(value), shown) : t(placeholder);
  const bounds = {
    minimumDate: min ? parseISO(`${min}T00:00`) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59`) : undefined,
  };

  function open() {
    Keyboard.dismiss();
    const now = format(new Date(), stored);
    const nowInBounds = min && now < min ? min : max && now > max ? max : now;
    const start = toDate(value || nowInBounds);
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      ...bounds,
      mode,
      value: start,
      is24Hour: true,
      onChange: (event, picked) => {
        if (event.type === 'set' && picked) onChange(format(picked, stored));
      },
    });
  }

  function accept(picked: Date) {
    setDraft(null);
    onChange(format(picked, stored));
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        disabled={disabled}
        onPress={open}
        style={children ? styles.custom : styles.value}
      >
        {children ?? (
          <>
            <Text variant="input" tabular color={value ? 'text' : 'placeholder'} style={styles.text}>
              {text}
            </Text>
            <Icon name={icon} />
          </>
        )}
      </Touchable>
      {draft && (
        <Sheet
          visible
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('common.done')} onPress={() => accept(draft)} />}
        >
          <View style={styles.picker}>
            <DateTimePicker
              {...bounds}
              mode={mode}
              value={draft}
              display={mode === 'date' ? 'inline' : 'spinner'}
              themeVariant={scheme}
              accentColor={colors.primary}
              onChange={(_event, picked) => picked && setDraft(picked)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  value: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
  },
  custom: { minHeight: size.touch, justifyContent: 'center' },
  text: { flex: 1 },
  picker: { alignItems: 'center' },
}));
