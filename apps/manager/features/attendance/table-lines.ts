import type { AttendanceReport, WorkDay } from '@field-team-tracker/core/contract';
import { t } from '@/i18n';
import { dateLabel } from '@/i18n/dates';

export type PersonTotal = NonNullable<AttendanceReport['totals']>['byEmployee'][number];

export type TableLine = { key: string; label: string } & (
  | { kind: 'dayHeading' }
  | { kind: 'personHeading' }
  | { kind: 'day'; workDay: WorkDay }
  | { kind: 'person'; total: PersonTotal }
);

export const isHeading = ({ kind }: TableLine) => kind === 'dayHeading' || kind === 'personHeading';

/** People under each date; or, when the report is of one person, dates under their name. */
export function linesByDay({ items, totals }: AttendanceReport, today: string): TableLine[] {
  const onePerson = totals?.byEmployee.length === 1;
  return items.flatMap((workDay, index): TableLine[] => {
    const { id, date, employeeName } = workDay;
    const label = onePerson ? dateLabel(date, today) : employeeName;
    const line = { kind: 'day', key: id, label, workDay } as const;
    if (onePerson ? index > 0 : items[index - 1]?.date === date) return [line];
    const heading = onePerson ? employeeName : dateLabel(date, today);
    return [{ kind: 'dayHeading', key: `heading ${id}`, label: heading }, line];
  });
}

export const linesByPerson = (people: PersonTotal[]): TableLine[] => [
  { kind: 'personHeading', key: 'heading', label: t('attendance.columns.person') },
  ...people.map((total): TableLine => ({
    kind: 'person',
    key: total.employeeId,
    label: total.employeeName,
    total,
  })),
];
