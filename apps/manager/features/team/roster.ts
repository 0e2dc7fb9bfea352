import type { Live, LiveTeam, Status } from '@field-team-tracker/core/contract';
import { isOffline } from '@field-team-tracker/core/status';
import { foldText, searchFor } from '@field-team-tracker/core/text';

export type Order = 'attention' | 'name';

export interface TeamView {
  search: string;
  status: Status | null;
  order: Order;
  onMap: boolean;
}

const LOW_BATTERY_PCT = 20;

const isReporting = ({ status }: Live) => status === 'moving' || status === 'stationary';

/** Only during a day: afterwards the reading is old, and nothing depends on the phone. */
export const hasLowBattery = (person: Live) =>
  (isReporting(person) || person.status === 'offline') && (person.batteryPct ?? 100) <= LOW_BATTERY_PCT;

/** The team as the next poll would show it, if no phone is heard from before `now`. */
export const agedTo = (now: number, { items, offlineMinutes }: LiveTeam): Live[] =>
  items.map((person) =>
    isReporting(person) && person.lastSeenAt && isOffline(Date.parse(person.lastSeenAt), now, offlineMinutes)
      ? { ...person, status: 'offline' }
      : person,
  );

// A poll keeps the object of a person who has not changed, so few names are folded twice.
const searchTexts = new WeakMap<Live, string>();

function searchTextOf(person: Live): string {
  const text = searchTexts.get(person) ?? foldText(`${person.name} ${person.code}`);
  searchTexts.set(person, text);
  return text;
}

export function matching(search: string, people: Live[]): Live[] {
  if (!search) return people;
  const matches = searchFor(search);
  return people.filter((person) => matches(searchTextOf(person), null));
}

export function countByStatus(people: Live[]): Record<Status, number> {
  const counts = { not_started: 0, moving: 0, stationary: 0, offline: 0, ended: 0 };
  for (const { status } of people) counts[status] += 1;
  return counts;
}

/** Moving and stationary share a rank, or rows would swap places at every stop. */
function urgencyRank(person: Live): number {
  if (person.status === 'offline') return 0;
  if (person.overdue) return 1;
  if (person.mocked || person.notEnded || hasLowBattery(person)) return 2;
  if (isReporting(person)) return 3;
  return person.status === 'not_started' ? 4 : 5;
}

/** The server lists people by name, and the sort keeps that order within a rank. */
export function arrange(people: Live[], { status, order }: TeamView): Live[] {
  const shown = people.filter((person) => status === null || person.status === status);
  return order === 'name' ? shown : shown.sort((a, b) => urgencyRank(a) - urgencyRank(b));
}

/** The rows of `heldIds` in their places with the latest facts, and any newcomer to `wanted` after them. */
export function inHeldOrder(heldIds: Set<string>, everyone: Live[], wanted: Live[]): Live[] {
  const byId = new Map(everyone.map((person) => [person.employeeId, person]));
  return [
    ...[...heldIds].flatMap((id) => byId.get(id) ?? []),
    ...wanted.filter(({ employeeId }) => !heldIds.has(employeeId)),
  ];
}
