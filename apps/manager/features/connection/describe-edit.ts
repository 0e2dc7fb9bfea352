import type { Employee } from '@field-team-tracker/core/contract';
import type { Edit } from '@/api';
import { t } from '@/i18n';
import { connection } from '@/i18n/en/connection';
import { weekdayLabel } from '@/i18n/dates';
import { describeMoment } from './moment';

type FieldName = keyof typeof connection.fields;

const CHOICES: FieldName[] = ['tag', 'status', 'theme'];

export interface Surroundings {
  timeZone: string;
  employees: Employee[];
}

export function subjectOf(edit: Edit): string {
  if ('subject' in edit) return edit.subject;
  return edit.kind === 'addCustomer' || edit.kind === 'addEmployee'
    ? edit.body.name
    : t(`connection.kinds.${edit.kind}`);
}

function describeValue(name: FieldName, value: unknown, around: Surroundings): string {
  if (value === null || value === '') return t('connection.values.none');
  if (typeof value === 'boolean') return t(value ? 'connection.values.yes' : 'connection.values.no');
  if (Array.isArray(value)) {
    return value.map((item) => describeValue(name, item, around)).join(', ') || t('connection.values.none');
  }
  if (name === 'workingDays') return weekdayLabel(Number(value));
  if (name === 'startAt' || name === 'endAt')
    return describeMoment(Date.parse(String(value)), around.timeZone);
  if (name === 'assigneeId')
    return around.employees.find(({ id }) => id === value)?.name ?? t('connection.kinds.changeEmployee');
  const text = String(value);
  return CHOICES.includes(name) ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

/** What was entered, field by field, so that nothing typed is lost if the edit is refused. */
export function fieldsOf({ kind, body }: Edit, around: Surroundings) {
  const entered = Object.entries({ ...body, ...('alerts' in body && body.alerts) });
  return entered
    .filter((entry): entry is [FieldName, (typeof entry)[1]] => entry[0] in connection.fields)
    .filter(([, value]) => value !== null || !kind.startsWith('add'))
    .map(([name, value]) => ({
      label: t(`connection.fields.${name}`),
      value: describeValue(name, value, around),
    }));
}
