import { useEmployeeOptions } from '@/features/employees/use-employee-options';
import { t } from '@/i18n';

export function usePeopleOptions() {
  const options = useEmployeeOptions();
  /** "Everyone", a name, or "3 people". */
  function labelOf(ids: readonly string[]): string {
    if (ids.length === 0) return t('attendance.people.everyone');
    const name = ids.length === 1 ? options.find(({ value }) => value === ids[0])?.label : undefined;
    return name ?? t('attendance.people.chosen', { count: ids.length });
  }
  return { options, labelOf };
}
