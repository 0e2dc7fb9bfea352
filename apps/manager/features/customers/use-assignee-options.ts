import type { Customer } from '@field-team-tracker/core/contract';
import { useMemo } from 'react';
import { useEmployees } from '@/api';
import type { Option } from '@/components';
import { t } from '@/i18n';

/** The active employees, and the present assignee even if deactivated or not loaded. */
export function useAssigneeOptions(customer?: Customer): Option[] {
  const { data: employees } = useEmployees();
  return useMemo(() => {
    const active = (employees ?? [])
      .filter((employee) => employee.active)
      .map(({ id, name, code }) => ({ value: id, label: name, detail: code }));
    const { assigneeId, assigneeName } = customer ?? {};
    if (!assigneeId || active.some(({ value }) => value === assigneeId)) return active;
    return [{ value: assigneeId, label: assigneeName ?? t('employees.one') }, ...active];
  }, [employees, customer]);
}
