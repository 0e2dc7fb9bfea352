import { figuresOf, sightingOf, type DayRecord } from '@field-team-tracker/core/attendance';
import type { Company, Live, LiveTeam } from '@field-team-tracker/core/contract';
import { dueShiftDate, lateAfter, workingStatus } from '@field-team-tracker/core/status';
import { localDate, toIso } from '@field-team-tracker/core/time';
import type { CompanyDb } from '../../db/company-db';
import { IS_LATEST } from '../day/stored-days';

/** Every active employee, by name, each with their newest day if they have one. */
const loadTeam = (db: CompanyDb) =>
  db
    .select('employees')
    .leftJoin('workDays', (join) => join.onRef('workDays.employeeKey', '=', 'employees.key').on(IS_LATEST))
    .leftJoin('dayProgress', 'dayProgress.workDayKey', 'workDays.key')
    .select(['employees.id', 'name', 'phone', 'code', 'paired', 'date', 'record'])
    .select([
      'distanceM',
      'cappedM',
      'cappedAt',
      'seenAt',
      'lat',
      'lng',
      'speedMps',
      'movedAt',
      'batteryPct',
      'mocked',
    ])
    .where('active', '=', 1)
    .orderBy('sortName')
    .orderBy('employees.key')
    .execute();

type Person = Awaited<ReturnType<typeof loadTeam>>[number];
type PersonWithDay = Person & { date: string; record: string; distanceM: number; cappedM: number };

const hasDay = (person: Person): person is PersonWithDay => person.record !== null;

/** About a metre, which is finer than any phone knows. */
const rounded = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

export async function readLive(db: CompanyDb, company: Company, now: number): Promise<LiveTeam> {
  const { offlineMinutes } = company;
  const today = localDate(now, company.timeZone);
  const dueDate = dueShiftDate(company, now);
  const dueSince = dueDate && lateAfter(company, dueDate);

  function toLive(person: Person): Live {
    const live: Live = {
      employeeId: person.id,
      name: person.name,
      phone: person.phone,
      code: person.code,
      paired: person.paired === 1,
      status: 'not_started',
      overdue: dueDate !== null && (person.date ?? '') < dueDate,
      notEnded: false,
      date: today,
      lastSeenAt: null,
      distanceTodayM: 0,
      lastLat: null,
      lastLng: null,
      batteryPct: null,
      mocked: false,
    };
    if (!hasDay(person)) return live;
    const record = JSON.parse(person.record) as DayRecord;
    const figures = figuresOf(record, person, now);
    // An earlier date's day stands for this shift if it began early for it, or is really still being worked.
    if (record.lateAfter === dueSince || (figures.open && !figures.notEnded)) live.overdue = false;
    if (!figures.open && person.date < today) return live;

    const sighting = sightingOf(record, figures, person, now);
    live.status = figures.open ? workingStatus(sighting, now, offlineMinutes) : 'ended';
    live.notEnded = figures.notEnded;
    live.date = person.date;
    live.lastSeenAt = toIso(sighting.lastSeenAt);
    live.distanceTodayM = figures.distanceM;
    live.lastLat = sighting.place && rounded(sighting.place.lat);
    live.lastLng = sighting.place && rounded(sighting.place.lng);
    live.batteryPct = figures.open ? person.batteryPct : null;
    live.mocked = person.mocked === 1;
    return live;
  }

  return { now: toIso(now), offlineMinutes, items: (await loadTeam(db)).map(toLive) };
}
