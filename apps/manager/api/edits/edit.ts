import type * as Api from '@field-team-tracker/core/contract';
import type { Area } from '../query-client';

/** `subject` names the record on the Waiting edits screen: a customer's or an employee's name. */
type Change<Kind, Body> = { kind: Kind; id: string; subject: string; body: Body };

/** What a screen asks to save. These are stored, so a kind keeps its name and its meaning for good. */
export type Edit =
  | { kind: 'addCustomer'; body: Api.NewCustomer }
  | { kind: 'addEmployee'; body: Api.NewEmployee }
  | Change<'changeCustomer', Api.CustomerChanges>
  | Change<'changeEmployee', Api.EmployeeChanges>
  | Change<'changeNote', Api.NoteChanges>
  | Change<'correctWorkDay', Api.NewCorrection>
  | { kind: 'changeCompany'; body: Api.CompanyChanges }
  | { kind: 'changeAccount'; body: Api.AccountChanges };

interface Route {
  /** A POST carries a UUID made here, so that sending it twice makes one record. */
  method: 'POST' | 'PATCH';
  path: string;
  /** Whose answers the edit can change. */
  areas: Area[];
}

const OF_CUSTOMERS: Area[] = ['customers', 'attention', 'visits', 'notes', 'day'];
const OF_WORK_DAYS: Area[] = ['team', 'attention', 'day', 'attendance', 'visits'];

export const EDIT_ROUTES: Record<Edit['kind'], Route> = {
  addCustomer: { method: 'POST', path: '/customers', areas: ['customers', 'attention'] },
  addEmployee: { method: 'POST', path: '/employees', areas: ['employees', 'team', 'attention'] },
  changeCustomer: { method: 'PATCH', path: '/customers/:id', areas: OF_CUSTOMERS },
  changeEmployee: {
    method: 'PATCH',
    path: '/employees/:id',
    areas: ['employees', ...OF_WORK_DAYS, ...OF_CUSTOMERS],
  },
  changeNote: { method: 'PATCH', path: '/notes/:id', areas: ['notes'] },
  correctWorkDay: { method: 'POST', path: '/work-days/:id/corrections', areas: OF_WORK_DAYS },
  changeCompany: { method: 'PATCH', path: '/company', areas: ['account', 'customers', ...OF_WORK_DAYS] },
  changeAccount: { method: 'PATCH', path: '/account', areas: ['account', 'members', 'notes'] },
};

/** The id of the record that the edit adds or changes. */
export function recordIdOf(edit: Edit): string {
  if ('id' in edit) return edit.id;
  return ('id' in edit.body && edit.body.id) || '';
}

/** Whether `edit` changes the record that `addition` adds. */
export const changesNewRecord = (edit: Edit, addition: Edit) =>
  'id' in edit && !('id' in addition) && edit.id === recordIdOf(addition);
