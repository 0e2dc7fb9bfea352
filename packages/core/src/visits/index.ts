import type { Verdict } from '../contract';
import { analyseRoute, distanceBetween, type LatLng, type Ping, type TimedPoint } from '../route';
import { MINUTE, minutesBetween } from '../time';

/** A wrong fix is told by its neighbours, so a visit is measured with the pings this far either side of it. */
export const VISIT_MARGIN = 15 * MINUTE;

/** Time near the customer is worth showing when it is under this share of the visit. */
const WELL_SHORT = 0.5;
/** How far either side of its time a ping vouches for where someone was. */
const PING_REACH = 15 * MINUTE;

export interface VisitTerms {
  arriveAt: number;
  leaveAt: number | null;
  visitRadiusM: number;
  minVisitMinutes: number;
}

export interface VisitMeasure {
  /** Whole metres, so that the figure shown is the figure judged. */
  minDistanceM: number | null;
  minutesInRadius: number | null;
}

/** The difference of the two times as shown, but never the minimum for a visit that fell short of it. */
export function visitMinutes({ arriveAt, leaveAt, minVisitMinutes }: VisitTerms): number | null {
  if (leaveAt === null) return null;
  const shown = minutesBetween(arriveAt, leaveAt);
  return leaveAt - arriveAt < minVisitMinutes * MINUTE ? Math.min(shown, minVisitMinutes - 1) : shown;
}

/** `pings` are those of one run of work, in time order. */
export function measureVisit(
  { arriveAt, leaveAt, visitRadiusM }: VisitTerms,
  pin: LatLng,
  pings: readonly (Ping & { mocked: boolean })[],
): VisitMeasure {
  const during = analyseRoute(pings).usable.filter(
    ({ t, mocked }) => !mocked && t >= arriveAt && t <= (leaveAt ?? Infinity),
  );
  if (during.length === 0) return { minDistanceM: null, minutesInRadius: null };
  const metresAway = (ping: TimedPoint) => Math.round(distanceBetween(pin, ping));
  const minDistanceM = during.reduce((least, ping) => Math.min(least, metresAway(ping)), Infinity);
  if (leaveAt === null || minDistanceM > visitRadiusM) return { minDistanceM, minutesInRadius: null };

  // Each ping speaks for the time that is nearer to it than to any other.
  const inRadiusMs = during.reduce((sum, ping, index) => {
    const [before, after] = [during[index - 1], during[index + 1]];
    const from = Math.max(before ? (before.t + ping.t) / 2 : arriveAt, ping.t - PING_REACH);
    const to = Math.min(after ? (ping.t + after.t) / 2 : leaveAt, ping.t + PING_REACH);
    return metresAway(ping) <= visitRadiusM ? sum + to - from : sum;
  }, 0);
  const fallsShort = inRadiusMs < WELL_SHORT * (leaveAt - arriveAt);
  return { minDistanceM, minutesInRadius: fallsShort ? Math.floor(inRadiusMs / MINUTE) : null };
}

/** `measure` is null for a customer with no pin. */
export function verdictOf(terms: VisitTerms, measure: VisitMeasure | null): Verdict {
  if (terms.leaveAt === null) return 'ongoing';
  if (!measure) return 'location_unknown';
  if (measure.minDistanceM === null) return 'no_gps';
  if (measure.minDistanceM > terms.visitRadiusM) return 'too_far';
  return terms.leaveAt - terms.arriveAt < terms.minVisitMinutes * MINUTE ? 'too_short' : 'verified';
}
