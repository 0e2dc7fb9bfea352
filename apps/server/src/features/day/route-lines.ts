import type { RouteLine } from '@field-team-tracker/core/contract';
import { simplifyPath, type TimedPoint } from '@field-team-tracker/core/route';
import { MINUTE } from '@field-team-tracker/core/time';
import type { TracedPeriod } from './traced-periods';

const MOST_POINTS = 1500;

/** About a metre. */
const toPair = ({ lat, lng }: TimedPoint): [number, number] => [
  Math.round(lat * 1e5) / 1e5,
  Math.round(lng * 1e5) / 1e5,
];

/** The counted path, cut where it crosses a silence or leaps. Nothing is drawn across a break. */
export function routeLines(periods: readonly TracedPeriod[], offlineMinutes: number): RouteLine[] {
  const pieces: { kind: RouteLine['kind']; points: TimedPoint[] }[] = [];
  for (const { route } of periods) {
    let tracked: TimedPoint[] = [];
    for (const [index, point] of route.path.entries()) {
      const before = tracked.at(-1);
      const hasMoved = before && (before.lat !== point.lat || before.lng !== point.lng);
      const isGap = hasMoved && (point.t - before.t > offlineMinutes * MINUTE || route.leaps.has(index));
      if (isGap) pieces.push({ kind: 'gap', points: [before, point] });
      if (isGap || !before) pieces.push({ kind: 'tracked', points: (tracked = []) });
      tracked.push(point);
    }
  }
  const total = pieces.reduce((sum, { points }) => sum + points.length, 0);
  return pieces.map(({ kind, points }) => ({
    kind,
    points: simplifyPath(points, Math.ceil((MOST_POINTS * points.length) / total)).map(toPair),
  }));
}
