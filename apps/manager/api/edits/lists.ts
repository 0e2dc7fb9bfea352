import type * as Api from '@field-team-tracker/core/contract';
import { foldText } from '@field-team-tracker/core/text';
import { isDue, passesFilter, today } from '../customer-filter';
import type { CustomerFilter, NoteFilter } from '../reads';
import { currentSession } from '../session-state';
import { recordIdOf, type Edit } from './edit';
import { customerAfter, employeeAfter } from './records';

const idsIn = (edits: Edit[], record: 'Customer' | 'Employee') => [
  ...new Set(edits.filter(({ kind }) => kind.endsWith(record)).map(recordIdOf)),
];

/** Rebuilds the row of each id: in its place if it had one, by name if it is new, and gone if undefined. */
function redo<Row extends { name: string }>(
  rows: Row[],
  ids: string[],
  idOf: (row: Row) => string,
  rebuild: (id: string, row: Row | undefined) => Row | false | undefined,
): Row[] {
  return ids.reduce((before, id) => {
    const index = before.findIndex((row) => idOf(row) === id);
    const row = rebuild(id, before[index]);
    const others = before.filter((_, at) => at !== index);
    if (!row) return others;
    const name = foldText(row.name);
    const place = index >= 0 ? index : others.findIndex((other) => foldText(other.name) > name);
    others.splice(place < 0 ? others.length : place, 0, row);
    return others;
  }, rows);
}

export const employeesAfter = (page: Api.Page<Api.Employee>, edits: Edit[]) => ({
  ...page,
  items: redo(
    page.items,
    idsIn(edits, 'Employee'),
    (row) => row.id,
    (id, row) => employeeAfter(id, edits, row),
  ),
});

export function customersAfter(page: Api.Page<Api.Customer>, edits: Edit[], filter: CustomerFilter) {
  const items = redo(
    page.items,
    idsIn(edits, 'Customer'),
    (row) => row.id,
    (id, row) => {
      const customer = customerAfter(id, edits, row);
      // The server matched a listed row to the search, by rules that are its own.
      return customer && passesFilter(row ? { ...filter, q: '' } : filter)(customer) && customer;
    },
  );
  return { ...page, items };
}

export function notesAfter(page: Api.NotePage, edits: Edit[], { status }: NoteFilter): Api.NotePage {
  const author = currentSession()?.member;
  const change = (note: Api.Note, edit: Edit): Api.Note => {
    if (edit.kind !== 'changeNote' || edit.id !== note.id) return note;
    const replied = edit.body.reply && author && { repliedBy: author.uid, repliedByName: author.name };
    return { ...note, ...edit.body, ...replied };
  };
  const items = page.items
    .map((note) => edits.reduce(change, note))
    .filter((note) => !status || note.status === status);
  return { ...page, items, total: page.total - (page.items.length - items.length) };
}

/** A row that shows a person, after the edits; undefined once they are deactivated. */
export function personAfter<Row extends { name: string }>(id: string, row: Row, edits: Edit[]) {
  const after = edits.reduce(
    (before, edit) =>
      edit.kind === 'changeEmployee' && edit.id === id ? { ...before, ...edit.body } : before,
    row,
  );
  return 'active' in after && !after.active ? undefined : after;
}

const NOT_STARTED = {
  status: 'not_started',
  overdue: false,
  notEnded: false,
  lastSeenAt: null,
  distanceTodayM: 0,
  lastLat: null,
  lastLng: null,
  batteryPct: null,
  mocked: false,
} as const;

export function liveAfter(team: Api.LiveTeam, edits: Edit[]): Api.LiveTeam {
  const items = redo(
    team.items,
    idsIn(edits, 'Employee'),
    (row) => row.employeeId,
    (id, row) => {
      if (row) return personAfter(id, row, edits);
      const employee = employeeAfter(id, edits);
      return employee?.active && { ...employee, ...NOT_STARTED, employeeId: id, date: today() };
    },
  );
  return { ...team, items };
}

export function attentionAfter(attention: Api.Attention, edits: Edit[]): Api.Attention {
  const people = <Row extends { employeeId: string; name: string }>(rows: Row[]) =>
    rows.flatMap((row) => personAfter(row.employeeId, row, edits) ?? []);
  const followUps = redo(
    attention.followUps,
    idsIn(edits, 'Customer'),
    (row) => row.customerId,
    (id, row) => {
      const customer = customerAfter(id, edits);
      if (!customer) return row;
      return isDue(customer) && { ...customer, customerId: id, followUpDate: customer.followUpDate ?? '' };
    },
  );
  return {
    ...attention,
    offline: people(attention.offline),
    notStarted: people(attention.notStarted),
    followUps: [...followUps].sort((a, b) => a.followUpDate.localeCompare(b.followUpDate)),
    followUpCount: attention.followUpCount + followUps.length - attention.followUps.length,
  };
}
