import type { DayFigures } from '@field-team-tracker/core/attendance';
import type { TimelineRow } from '@field-team-tracker/core/contract';
import type { LatLng, TimedPoint } from '@field-team-tracker/core/route';
import { toIso, toIsoOrNull } from '@field-team-tracker/core/time';
import { toVisit, type VisitRow } from '../visits/queries';
import type { TracedPeriod } from './traced-periods';

const row = (
  kind: TimelineRow['kind'],
  from: number,
  to: number | null,
  place?: LatLng | null,
): TimelineRow => ({
  kind,
  from: toIso(from),
  to: toIsoOrNull(to),
  place: place ? { lat: place.lat, lng: place.lng } : null,
});

/** `visits` come in the order of arrival. */
export function timelineOf(
  figures: DayFigures,
  periods: readonly TracedPeriod[],
  visits: readonly VisitRow[],
) {
  // Over thousands of points, flatMap is far slower.
  const path = periods.reduce<TimedPoint[]>((all, { route }) => all.concat(route.path), []);
  const placeAt = (instant: number) => path.findLast(({ t }) => t <= instant);

  const rows = [row('start', figures.startAt, null, path[0])];
  visits.forEach((visit, index) => {
    const { arriveAt, leaveAt, pinLat: lat, pinLng: lng } = visit;
    const place = lat !== null && lng !== null ? { lat, lng } : whereDuring(periods, visit);
    rows.push({ ...row('visit', arriveAt, leaveAt, place), number: index + 1, visit: toVisit(visit) });
  });
  periods.forEach((period, index) => {
    for (const { kind, from, to, place } of period.restsAndGaps)
      rows.push(row(kind, from, to, place ?? placeAt(from)));
    const next = periods[index + 1];
    if (next) rows.push(row('break', period.to, next.from, period.route.path.at(-1)));
  });
  if (figures.endAt !== null) rows.push(row('end', figures.endAt, null, path.at(-1)));
  // The sort is stable, which keeps the start first and the end last among rows of one instant.
  return rows.sort((a, b) => Date.parse(a.from) - Date.parse(b.from));
}

/** With no pin to mark, a visit is marked where the employee was in the middle of it. */
function whereDuring(periods: readonly TracedPeriod[], { arriveAt, leaveAt }: VisitRow): LatLng | undefined {
  const during = periods.flatMap(({ route }) =>
    route.usable.filter(({ t }) => t >= arriveAt && t <= (leaveAt ?? t)),
  );
  return during[during.length >> 1];
}
