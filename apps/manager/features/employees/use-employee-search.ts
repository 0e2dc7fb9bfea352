import type { Employee } from '@field-team-tracker/core/contract';
import { foldText } from '@field-team-tracker/core/text';
import { useMemo } from 'react';

const LOOKS_LIKE_PHONE = /^[\d\s()+.-]+$/;
const SHORTEST_PHONE_SEARCH = 4;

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
    const words = foldText(search).split(' ');
    // A national number's leading 0 is not part of the stored one.
    const digits = LOOKS_LIKE_PHONE.test(search) ? search.replace(/\D/g, '').replace(/^0+/, '') : '';
    const byPhone = digits.length >= SHORTEST_PHONE_SEARCH;
    return index
      .filter(
        ({ employee, text }) =>
          words.every((word) => text.includes(word)) || (byPhone && employee.phone.includes(digits)),
      )
      .map(({ employee }) => employee);
  }, [index, search]);
}
