import { useMemo } from 'react';
import { useEmployees } from '@/api';
import type { Option } from '@/components';
import { t } from '@/i18n';

/** Everyone to filter by. Deactivated people are offered too: they keep their history and their customers. */
export function useEmployeeOptions(): Option[] {
  const employees = useEmployees().data;
  return useMemo(
    () =>
      (employees ?? []).map(({ id, name, code, active }) => ({
        value: id,
        label: name,
        detail: active ? code : t('employees.deactivatedCode', { code }),
      })),
    [employees],
  );
}
