import { employeeFieldsSchema, type EmployeeFields } from '@field-team-tracker/core/contract';
import { formatPhone } from '@field-team-tracker/core/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { FormTextField } from '@/components';
import { PhoneField } from '@/features/phone/phone-field';
import { typedPhoneSchema } from '@/features/phone/typed-phone';
import { useTranslation } from '@/i18n';

export function useEmployeeForm(employee?: EmployeeFields) {
  return useForm({
    resolver: zodResolver(employeeFieldsSchema.extend({ phone: typedPhoneSchema(employee?.phone) })),
    values: {
      name: employee?.name ?? '',
      phone: employee ? formatPhone(employee.phone) : '',
      code: employee?.code ?? '',
    },
  });
}

interface EmployeeFormProps {
  control: Control<EmployeeFields, unknown, EmployeeFields>;
  onSubmit: () => void;
}

export function EmployeeForm({ control, onSubmit }: EmployeeFormProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('employees.fields.name')}
        autoCapitalize="words"
        autoComplete="off"
        required
      />
      <PhoneField control={control} name="phone" required />
      <FormTextField
        control={control}
        name="code"
        label={t('employees.fields.code')}
        hint={t('employees.fields.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
        required
      />
    </>
  );
}
