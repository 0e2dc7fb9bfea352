import type { Ping, TimedPoint } from './geo';
import { extendTrack, lengthOf, startTrack, type Stay, type TrackListener } from './stays';
import { flawOf } from './unusable';
import { filterPing, flushFilter, startFilter, type FixListener } from './wrong-fixes';

export interface RouteAnalysis<P extends Ping> {
  distanceM: number;
  /** The points whose haversine sum is the distance. A stay appears twice, at its `from` and its `to`. */
  path: TimedPoint[];
  /** The indexes in `path` that were reached over the speed limit. The sum leaves those hops out. */
  leaps: Set<number>;
  stays: Stay[];
  /** All but the inaccurate, the 0,0 and the wrong. Drift is usable. */
  usable: P[];
  skipped: { inaccurate: number; nullIsland: number; wrongFix: number; drift: number };
}

/** Runs the fold's stages over one unbroken stretch, in strictly increasing time, and keeps the detail. */
export function analyseRoute<P extends Ping>(pings: readonly P[]): RouteAnalysis<P> {
  const flawed = { inaccurate: 0, nullIsland: 0 };
  const sound = pings.filter((ping) => {
    const flaw = flawOf(ping);
    if (flaw) flawed[flaw] += 1;
    return !flaw;
  });
  const usable = withoutWrongFixes(sound);
  const { distanceM, path, stays, leaps } = trace(usable);
  const counted = path.length - stays.length;
  const skipped = { ...flawed, wrongFix: sound.length - usable.length, drift: usable.length - counted };
  return { distanceM, path, leaps, stays, usable, skipped };
}

function withoutWrongFixes<P extends Ping>(pings: readonly P[]): P[] {
  const filter = startFilter();
  let kept: Ping[] = [];
  const listener: FixListener = {
    keep: (ping) => kept.push(ping),
    startOver: () => (kept = []),
  };
  for (const ping of pings) filterPing(filter, ping, listener);
  flushFilter(filter, listener);
  let next = 0;
  return pings.filter((ping) => {
    const isKept = ping === kept[next];
    if (isKept) next += 1;
    return isKept;
  });
}

function trace(pings: readonly Ping[]) {
  const track = startTrack();
  const path: TimedPoint[] = [];
  const stays: Stay[] = [];
  const leaps = new Set<number>();
  const listener: TrackListener = {
    leap: () => leaps.add(path.length),
    pass: ({ lat, lng, t }) => path.push({ lat, lng, t }),
    stay({ lat, lng, from, to }) {
      path.length = path.findLastIndex((point) => point.t < from) + 1;
      path.push({ lat, lng, t: from }, { lat, lng, t: to });
      if (stays.at(-1)?.from === from) stays.pop();
      stays.push({ lat, lng, from, to });
    },
  };
  pings.forEach((ping, index) => extendTrack(track, ping, pings[index - 1] ?? null, listener));
  return { distanceM: lengthOf(track), path, stays, leaps };
}
