import type { Bounds } from '@field-team-tracker/core/route';
import type { Colors } from '@/theme';
import { longitudeNear } from '../framing';
import type { MapLine } from '../types';
import { toCoordinates } from './camera';

const DASHES_ACROSS_FRAME = 25;
const DASHES = { fewest: 2, most: 30 };

/** expo-maps has no dashed line, so a gap is drawn as short lines from its first point to its last. */
function dashesOf({ points }: MapLine, frame: Bounds) {
  const [from, to] = [points[0], points.at(-1)];
  if (!from || !to) return [];
  const north = to[0] - from[0];
  const east = longitudeNear(to[1], from[1]) - from[1];
  const share = Math.hypot(north, east) / Math.hypot(frame.north - frame.south, frame.east - frame.west);
  const count = Math.min(Math.max(Math.round(share * DASHES_ACROSS_FRAME), DASHES.fewest), DASHES.most);
  const steps = 2 * count - 1;
  const at = (step: number) =>
    toCoordinates(from[0] + (north * step) / steps, from[1] + (east * step) / steps);
  return Array.from({ length: count }, (_, dash) => [at(2 * dash), at(2 * dash + 1)]);
}

/** `unit` is the length of one dp in the map's own measure of width. */
export function toPolylines(lines: MapLine[], frame: Bounds, colors: Colors, unit: number) {
  return lines.flatMap((line, index) =>
    line.dashed
      ? dashesOf(line, frame).map((coordinates, dash) => ({
          id: `gap-${index}-${dash}`,
          coordinates,
          color: colors.textMeta,
          width: 3 * unit,
        }))
      : {
          id: `line-${index}`,
          coordinates: line.points.map(([lat, lng]) => toCoordinates(lat, lng)),
          color: colors.primary,
          width: 4 * unit,
        },
  );
}
