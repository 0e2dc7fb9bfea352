import { formatPhone } from '@field-team-tracker/core/phone';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { FormTextField } from '@/components';
import { t } from '@/i18n';
import { readPhone } from './typed-phone';

interface PhoneFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  required?: boolean;
}

function hintFor(typed: string) {
  const reading = readPhone(typed);
  if (!reading.ok) return t('employees.phone.hint');
  const phone = formatPhone(reading.phone);
  if (phone === typed) return t('employees.phone.hint');
  return t(reading.extension ? 'employees.phone.savedWithoutExtension' : 'employees.phone.savedAs', {
    phone,
  });
}

/** Shows the number that will be stored, so that a wrongly assumed country is seen before saving. */
export function PhoneField<Values extends FieldValues, Output>(props: PhoneFieldProps<Values, Output>) {
  const typed: string = useWatch({ control: props.control, name: props.name });
  return (
    <FormTextField
      {...props}
      label={t('employees.phone.label')}
      hint={hintFor(typed)}
      inputMode="tel"
      autoComplete="off"
    />
  );
}
