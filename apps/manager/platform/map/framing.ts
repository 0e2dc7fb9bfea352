import {
  boundsOf,
  METRES_PER_DEGREE,
  parallelScale,
  wrapLongitude,
  type Bounds,
  type LatLng,
} from '@field-team-tracker/core/route';

/** A single place is shown with the streets around it. */
const SMALLEST_SPAN_M = 300;
/** How far past its frame a route may grow, as a share of the frame, and still lie in the padding. */
const SLACK = 0.05;

/** Keeps markers at the edge of a frame whole, in dp. */
export const FRAME_PADDING = 36;

const WORLD: Bounds = { south: -50, north: 65, west: -120, east: 140 };

export const centreOf = ({ south, north, west, east }: Bounds): LatLng => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

/** The same meridian, written so that it lies beside `near` even across the date line. */
export const longitudeNear = (lng: number, near: number) => near + wrapLongitude(lng - near);

/** Always a new object, so that the map moves even when it was given the same places before. */
export function frameAround(places: readonly LatLng[]): Bounds {
  const bounds = boundsOf(places);
  if (!bounds) return { ...WORLD };
  const { lat, lng } = centreOf(bounds);
  const halfHeight = SMALLEST_SPAN_M / 2 / METRES_PER_DEGREE;
  const halfWidth = halfHeight / Math.max(parallelScale(lat), 0.05);
  return {
    south: Math.min(bounds.south, lat - halfHeight),
    north: Math.max(bounds.north, lat + halfHeight),
    west: Math.min(bounds.west, lng - halfWidth),
    east: Math.max(bounds.east, lng + halfWidth),
  };
}

export function holdsAll(frame: Bounds, places: readonly LatLng[]): boolean {
  const centre = centreOf(frame);
  const reachNorth = (frame.north - frame.south) * (0.5 + SLACK);
  const reachEast = (frame.east - frame.west) * (0.5 + SLACK);
  return places.every(
    ({ lat, lng }) =>
      Math.abs(lat - centre.lat) <= reachNorth && Math.abs(wrapLongitude(lng - centre.lng)) <= reachEast,
  );
}
