import {
  UNITS_PER_DEGREE,
  distanceBetween,
  wrapLongitude,
  type LatLng,
  type Ping,
  type TimedPoint,
} from './geo';
import { hopBetween } from './hops';
import { SPEED, STAY } from './thresholds';

export interface Stay extends LatLng {
  from: number;
  to: number;
}

/** Where the route has got to, and its length up to there. */
interface Tip extends LatLng {
  m: number;
}

/** Pings around a running centre. Once they span long enough they are a stay, and count as that one point. */
interface Cluster extends Stay {
  count: number;
  /** The route as it was before the first of them. */
  entry: Tip | null;
}

export interface Track {
  /** The length up to the last leap. */
  earlierM?: number;
  tip: Tip | null;
  here: Cluster | null;
  /** The cluster that was just left, while coming back to it would be forgiven. */
  left: (Cluster & { surely?: true }) | null;
}

export interface TrackListener {
  pass(point: TimedPoint): void;
  /** The way to the next point is not counted. */
  leap(): void;
  /** The stay replaces everything reported since its `from`, and is reported again as it grows. */
  stay(stay: Stay): void;
}

export function startTrack(): Track {
  return { tip: null, here: null, left: null };
}

export const lengthOf = ({ earlierM = 0, tip }: Track) => earlierM + (tip?.m ?? 0);

export function extendTrack(track: Track, ping: Ping, previous: Ping | null, listener?: TrackListener): void {
  if (previous && hopBetween(previous, ping).mps > SPEED.limitMps) {
    // A fast train or a flight: the person is there, but the jump adds no distance.
    Object.assign(track, startTrack(), { earlierM: lengthOf(track) });
    listener?.leap();
  }
  const here = clusterFor(track, ping);
  track.here = here;
  if (here.to - here.from >= STAY.shortestMs) {
    track.left = null;
    track.tip = advance(here.entry, here);
    listener?.stay(here);
  } else {
    track.tip = advance(track.tip, ping);
    listener?.pass(ping);
  }
}

function advance(tip: Tip | null, to: LatLng): Tip {
  return { lat: to.lat, lng: to.lng, m: tip ? tip.m + distanceBetween(tip, to) : 0 };
}

/** How far from a centre this ping may lie and be at it. Indoors, a resting phone's vague fixes scatter widely. */
function reachOf({ accuracyM, speedMps }: Ping): number {
  const atRest = (speedMps ?? 0) < SPEED.knownFromMps;
  return Math.max(STAY.radiusM, atRest ? STAY.scatterFactor * (accuracyM ?? 0) : 0);
}

function clusterFor(track: Track, ping: Ping): Cluster {
  const { here, left } = track;
  if (left) {
    const metres = distanceBetween(left, ping);
    track.left = stillOpen(left, ping, metres);
    if (track.left && metres <= reachOf(ping)) {
      track.left = null;
      const { lat, lng, from, to, count, entry } = left;
      return join({ lat, lng, from, to, count, entry }, ping);
    }
  }
  if (here) {
    const metres = distanceBetween(here, ping);
    if (metres <= reachOf(ping)) return join(here, ping);
    track.left ??= stillOpen(here, ping, metres);
  }
  return { lat: ping.lat, lng: ping.lng, from: ping.t, to: ping.t, count: 1, entry: track.tip };
}

/**
 * The cluster, if a return to it would still be forgiven. While every ping is within its own accuracy of
 * the cluster, the person may never have left. Otherwise only a short excursion from a longer halt is
 * forgiven, so that laps on foot are not taken for one, and never one that the phone says was driven.
 */
function stillOpen(left: NonNullable<Track['left']>, ping: Ping, metres: number): Track['left'] {
  if (!left.surely && metres <= reachOf(ping) + (ping.accuracyM ?? 0)) return left;
  if (metres > STAY.droveOffM && (ping.speedMps ?? 0) > SPEED.onFootMps) return null;
  if (ping.t - left.to > STAY.excursionMs || left.to - left.from < STAY.excursionMs) return null;
  return { ...left, surely: true };
}

function join(cluster: Cluster, ping: Ping): Cluster {
  cluster.count += 1;
  cluster.to = ping.t;
  cluster.lat = rounded(cluster.lat + (ping.lat - cluster.lat) / cluster.count);
  cluster.lng = rounded(wrapLongitude(cluster.lng + wrapLongitude(ping.lng - cluster.lng) / cluster.count));
  return cluster;
}

/** Short decimals keep the checkpoint small; adding 0 turns -0, which JSON cannot hold, into 0. */
function rounded(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE + 0;
}
