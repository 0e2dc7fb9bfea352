import type { MapMarker } from '../types';

// Google Maps takes only pictures as markers. scripts/draw-assets.mjs draws these.
const IMAGES = {
  start: require('@/assets/markers/start.png'),
  end: require('@/assets/markers/end.png'),
  current: require('@/assets/markers/current.png'),
  focus: require('@/assets/markers/focus.png'),
  pin: require('@/assets/markers/pin.png'),
  stop: require('@/assets/markers/stop.png'),
  moving: require('@/assets/markers/moving.png'),
  stationary: require('@/assets/markers/stationary.png'),
  offline: require('@/assets/markers/offline.png'),
  not_started: require('@/assets/markers/not-started.png'),
  ended: require('@/assets/markers/ended.png'),
} satisfies Record<string, number>;

const NUMBERED_STOPS: number[] = [
  require('@/assets/markers/stop-1.png'),
  require('@/assets/markers/stop-2.png'),
  require('@/assets/markers/stop-3.png'),
  require('@/assets/markers/stop-4.png'),
  require('@/assets/markers/stop-5.png'),
  require('@/assets/markers/stop-6.png'),
  require('@/assets/markers/stop-7.png'),
  require('@/assets/markers/stop-8.png'),
  require('@/assets/markers/stop-9.png'),
  require('@/assets/markers/stop-10.png'),
  require('@/assets/markers/stop-11.png'),
  require('@/assets/markers/stop-12.png'),
  require('@/assets/markers/stop-13.png'),
  require('@/assets/markers/stop-14.png'),
  require('@/assets/markers/stop-15.png'),
  require('@/assets/markers/stop-16.png'),
  require('@/assets/markers/stop-17.png'),
  require('@/assets/markers/stop-18.png'),
  require('@/assets/markers/stop-19.png'),
  require('@/assets/markers/stop-20.png'),
  require('@/assets/markers/stop-21.png'),
  require('@/assets/markers/stop-22.png'),
  require('@/assets/markers/stop-23.png'),
  require('@/assets/markers/stop-24.png'),
  require('@/assets/markers/stop-25.png'),
  require('@/assets/markers/stop-26.png'),
  require('@/assets/markers/stop-27.png'),
  require('@/assets/markers/stop-28.png'),
  require('@/assets/markers/stop-29.png'),
  require('@/assets/markers/stop-30.png'),
];

/** A stop past the last numbered picture is a plain dot; its title still has the number. */
export function imageOf(marker: MapMarker): number {
  if (marker.kind === 'stop') return NUMBERED_STOPS[marker.number - 1] ?? IMAGES.stop;
  return IMAGES[marker.kind === 'person' ? marker.status : marker.kind];
}
