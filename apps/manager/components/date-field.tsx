import { useTranslation } from '@/i18n';
import { DateInput } from '@/platform/date-field';
import type { DateInputProps } from '@/platform/date-field.types';
import { FieldFrame, type FieldProps } from './field';
import { IconButton } from './icon-button';

export interface DateFieldProps
  extends FieldProps, Pick<DateInputProps, 'value' | 'onChange' | 'min' | 'max'> {
  clearable?: boolean;
}

function PickerField({
  mode,
  value,
  onChange,
  min,
  max,
  clearable,
  ...field
}: DateFieldProps & Pick<DateInputProps, 'mode'>) {
  const { t } = useTranslation();
  const { label, disabled } = field;
  return (
    <FieldFrame {...field}>
      <DateInput {...{ mode, label, value, onChange, min, max, disabled }} />
      {clearable && value && !disabled ? (
        <IconButton
          icon="close-circle"
          label={t('common.field.clear', { label })}
          onPress={() => onChange(null)}
        />
      ) : null}
    </FieldFrame>
  );
}

/** The value is 'YYYY-MM-DD'. A browser lets the user empty any field, so `onChange` can always give null. */
export function DateField(props: DateFieldProps) {
  return <PickerField {...props} mode="date" />;
}

/** The value is 'HH:mm'. */
export function TimeField(props: Omit<DateFieldProps, 'min' | 'max'>) {
  return <PickerField {...props} mode="time" />;
}

interface DateButtonProps extends Pick<DateInputProps, 'label' | 'min' | 'max' | 'children'> {
  value: string;
  onChange: (date: string) => void;
}

/** Opens the date picker from content of your own, such as the middle of a day stepper. */
export function DateButton({ onChange, ...input }: DateButtonProps) {
  return <DateInput {...input} mode="date" onChange={(date) => date && onChange(date)} />;
}
