import { figuresOf, sightingOf } from '@field-team-tracker/core/attendance';
import type { Day } from '@field-team-tracker/core/contract';
import { workingStatus } from '@field-team-tracker/core/status';
import { toIso } from '@field-team-tracker/core/time';
import type { CompanyDb } from '../../db/company-db';
import { readCorrections } from '../attendance/corrections';
import { readWorkDay } from '../attendance/work-days';
import { selectVisits } from '../visits/queries';
import { splitMinutes } from './minute-split';
import { routeLines } from './route-lines';
import { loadDays } from './stored-days';
import { loadPings } from './stored-pings';
import { timelineOf } from './timeline';
import { tracePeriods, type TracedPeriod } from './traced-periods';

export async function readEmployeeDay(
  db: CompanyDb,
  employeeId: string,
  date: string,
  now: number,
): Promise<Day> {
  const { id, name, phone, code, active } = await db.get('employees', employeeId);
  const heading = { now: toIso(now), date, employee: { id, name, phone, code, active: active === 1 } };
  const [day] = await loadDays(db, (days) => days.where('workDays.id', '=', `${id}_${date}`));
  if (!day) {
    const minutes = { travelling: 0, stopped: 0, gap: 0, break: 0 };
    return {
      ...heading,
      workDay: null,
      live: null,
      timeline: [],
      route: [],
      minutes,
      pings: countPings([]),
      corrections: [],
    };
  }

  const { offlineMinutes } = await db.company();
  const visits = await selectVisits(db).where('visits.workDayKey', '=', day.key).execute();
  visits.sort((a, b) => a.arriveAt - b.arriveAt || a.key - b.key);
  const visitPeriods = visits.map(({ arriveAt, leaveAt }) => ({ from: arriveAt, to: leaveAt ?? Infinity }));
  const figures = figuresOf(day.record, day.progress, now);
  const periods = tracePeriods(figures, await loadPings(db, day.key), visitPeriods, offlineMinutes);
  const sighting = sightingOf(day.record, figures, day.progress, now);
  const status = workingStatus(sighting, now, offlineMinutes);

  return {
    ...heading,
    workDay: await readWorkDay(db, day.key, now),
    live: figures.open ? { status, lastSeenAt: toIso(sighting.lastSeenAt), place: sighting.place } : null,
    timeline: timelineOf(figures, periods, visits),
    route: routeLines(periods, offlineMinutes),
    minutes: splitMinutes(figures, periods, visitPeriods, offlineMinutes),
    pings: countPings(periods),
    corrections: await readCorrections(db, day.key),
  };
}

function countPings(periods: readonly TracedPeriod[]): Day['pings'] {
  const sum = (count: (period: TracedPeriod) => number) =>
    periods.reduce((all, period) => all + count(period), 0);
  return {
    total: sum(({ pings }) => pings.length),
    mocked: sum(({ pings }) => pings.filter(({ mocked }) => mocked).length),
    skipped: {
      inaccurate: sum(({ route }) => route.skipped.inaccurate),
      nullIsland: sum(({ route }) => route.skipped.nullIsland),
      wrongFix: sum(({ route }) => route.skipped.wrongFix + route.leaps.size),
      drift: sum(({ route }) => route.skipped.drift),
    },
  };
}
