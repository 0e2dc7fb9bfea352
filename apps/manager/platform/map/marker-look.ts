import markerColors from '@/theme/markers.json';
import type { MapMarker } from './types';

export const colorOf = (marker: MapMarker) =>
  markerColors[marker.kind === 'person' ? marker.status : marker.kind];

/** Where markers overlap, the higher one shows. */
export const LAYER: Record<MapMarker['kind'], number> = {
  focus: 0,
  end: 1,
  start: 2,
  pin: 3,
  person: 3,
  current: 4,
  stop: 5,
};
