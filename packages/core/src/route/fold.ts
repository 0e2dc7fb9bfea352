import type { Ping, TimedPoint } from './geo';
import { extendTrail, lastMovedAt, type Trail } from './movement';
import { extendTrack, lengthOf, startTrack, type Track } from './stays';
import { flawOf } from './unusable';
import { filterPing, flushFilter, startFilter, type FixFilter, type FixListener } from './wrong-fixes';

/** One unbroken stretch of work so far: plain JSON data of bounded size. */
export interface RouteFold {
  filter: FixFilter;
  track: Track;
  trail: Trail;
}

export interface RouteReading {
  distanceM: number;
  /** The newest usable ping. */
  position: TimedPoint | null;
  /** As that ping reported it. */
  speedMps: number | null;
  /** The time of the newest usable ping, of the 5 minutes before `position`, that lies over 50 m from it. */
  movedAt: number | null;
}

export function startRoute(): RouteFold {
  return { filter: startFilter(), track: startTrack(), trail: [] };
}

/** Pings must come in strictly increasing time. */
export function addPing(fold: RouteFold, ping: Ping): void {
  if (flawOf(ping)) return;
  const { t, lat, lng, accuracyM, speedMps } = ping;
  filterPing(fold.filter, { t, lat, lng, accuracyM, speedMps }, feeding(fold));
}

/** The figures as if the stretch ended here. Later pings may still settle its last minutes differently. */
export function readRoute(fold: RouteFold): RouteReading {
  const { filter, track, trail } = fold.filter.held.length > 0 ? flushed(fold) : fold;
  const { last } = filter;
  return {
    distanceM: lengthOf(track),
    position: last && { lat: last.lat, lng: last.lng, t: last.t },
    speedMps: last && last.speedMps,
    movedAt: last && lastMovedAt(trail, last),
  };
}

function flushed(fold: RouteFold): RouteFold {
  const copy = structuredClone(fold);
  flushFilter(copy.filter, feeding(copy));
  return copy;
}

function feeding(fold: RouteFold): FixListener {
  return {
    keep(ping, previous) {
      extendTrack(fold.track, ping, previous);
      fold.trail = previous ? extendTrail(fold.trail, previous, ping) : [];
    },
    startOver() {
      fold.track = startTrack();
    },
  };
}
