import type { Company, Customer, Employee, Member, Session } from '@field-team-tracker/core/contract';
import { toIso } from '@field-team-tracker/core/time';
import { serverNow } from '../clock';
import { isPaged, joinPages } from '../pages';
import { queryClient } from '../query-client';
import { recordIdOf, type Edit } from './edit';

/** The newest copy of a record in any cached list or detail. */
function findCached<Item extends { id: string }>(area: 'customers' | 'employees', id: string) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [area] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(
      ({ state: { data } }) => (isPaged(data) ? joinPages(data).items : [data]) as (Item | undefined)[],
    )
    .find((item) => item?.id === id);
}

/** The employee as they will be once the edits are saved; undefined if nothing is known of them. */
export function employeeAfter(id: string, edits: Edit[], known = findCached<Employee>('employees', id)) {
  return edits.reduce<Employee | undefined>((employee, edit) => {
    if (recordIdOf(edit) !== id) return employee;
    if (edit.kind === 'changeEmployee') return employee && { ...employee, ...edit.body };
    if (edit.kind !== 'addEmployee' || employee) return employee;
    const createdAt = toIso(serverNow());
    return { companyId: '', active: true, paired: false, hasHistory: false, createdAt, ...edit.body, id };
  }, known);
}

const BLANK_CUSTOMER: Omit<Customer, 'id' | 'name'> = {
  companyId: '',
  phone: null,
  address: null,
  lat: null,
  lng: null,
  placeId: null,
  tag: 'lead',
  assigneeId: null,
  assigneeName: null,
  followUpDate: null,
  lastVisitAt: null,
};

export function customerAfter(id: string, edits: Edit[], known = findCached<Customer>('customers', id)) {
  const after = edits.reduce<Customer | undefined>((customer, edit) => {
    if (recordIdOf(edit) !== id) return customer;
    if (edit.kind === 'changeCustomer') return customer && { ...customer, ...edit.body };
    return edit.kind === 'addCustomer' && !customer ? { ...BLANK_CUSTOMER, ...edit.body, id } : customer;
  }, known);
  if (!after || after.assigneeId === (known?.assigneeId ?? null)) return after;
  const assignee = after.assigneeId ? employeeAfter(after.assigneeId, edits) : undefined;
  return { ...after, assigneeName: assignee?.name ?? null };
}

const memberAfter = (member: Member, edits: Edit[]) =>
  edits.reduce<Member>(
    (before, { kind, body }) =>
      kind === 'changeAccount'
        ? { ...before, ...body, alerts: { ...before.alerts, ...body.alerts } }
        : before,
    member,
  );

const companyAfter = (company: Company, edits: Edit[]) =>
  edits.reduce<Company>(
    (before, { kind, body }) => (kind === 'changeCompany' ? { ...before, ...body } : before),
    company,
  );

export const sessionAfter = ({ token, member, company }: Session, edits: Edit[]): Session => ({
  token,
  member: memberAfter(member, edits),
  company: companyAfter(company, edits),
});
