import type { Employee } from '@field-team-tracker/core/contract';
import { foldText, searchFor } from '@field-team-tracker/core/text';
import { useMemo } from 'react';

/** Those whose name or code holds every word typed, or whose number holds the digits. */
export function useEmployeeSearch(employees: Employee[] | undefined, search: string): Employee[] {
  const index = useMemo(
    () =>
      (employees ?? []).map((employee) => ({
        employee,
        text: foldText(`${employee.name} ${employee.code}`),
      })),
    [employees],
  );
  return useMemo(() => {
    const matches = searchFor(search);
    return index
      .filter(({ employee, text }) => matches(text, employee.phone))
      .map(({ employee }) => employee);
  }, [index, search]);
}
