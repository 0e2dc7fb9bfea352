import type { DayFigures, DayPing, Period } from '@field-team-tracker/core/attendance';
import {
  analyseRoute,
  restsAndGaps,
  type RestOrGap,
  type RouteAnalysis,
} from '@field-team-tracker/core/route';

/** One counted run of work, with what its pings show. */
export interface TracedPeriod extends Period {
  pings: DayPing[];
  route: RouteAnalysis<DayPing>;
  restsAndGaps: RestOrGap[];
}

export function tracePeriods(
  { periods, open }: DayFigures,
  dayPings: readonly DayPing[],
  visits: readonly Period[],
  offlineMinutes: number,
): TracedPeriod[] {
  return periods.map(({ from, to }, index) => {
    // A phone's clock may run a little ahead of now.
    const until = open && index === periods.length - 1 ? Infinity : to;
    const pings = dayPings.filter(({ t }) => t >= from && t <= until);
    const route = analyseRoute(pings);
    const pingTimes = pings.map(({ t }) => t);
    const found = restsAndGaps({ from, to, pingTimes, stays: route.stays, visits, offlineMinutes });
    return { from, to, pings, route, restsAndGaps: found };
  });
}
