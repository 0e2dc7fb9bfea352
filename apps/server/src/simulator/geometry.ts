import { METRES_PER_DEGREE, parallelScale, type LatLng } from '@field-team-tracker/core/route';

/** Metres from an origin. */
export interface Offset {
  east: number;
  north: number;
}

export const placeAt = (origin: LatLng, { east, north }: Offset): LatLng => ({
  lat: origin.lat + north / METRES_PER_DEGREE,
  lng: origin.lng + east / (METRES_PER_DEGREE * parallelScale(origin.lat)),
});
