import type { LatLng } from './geo';
import type { Stay } from './stays';
import { STAY } from './thresholds';

interface Period {
  from: number;
  to: number;
}

/** One unbroken stretch of work. While it is open, `to` is now. */
export interface StretchRecord extends Period {
  /** Of every stored ping, usable or not, in time order. */
  pingTimes: readonly number[];
  stays: readonly Stay[];
  visits: readonly Period[];
  offlineMinutes: number;
}

export interface RestOrGap extends Period {
  kind: 'idle' | 'gap';
  /** Where the person was idle. Nobody knows where they were during a gap. */
  place: LatLng | null;
}

/** Gaps are long silences. Idle periods are what remains of stays outside gaps and visits. In time order. */
export function restsAndGaps(stretch: StretchRecord): RestOrGap[] {
  const gaps = gapsOf(stretch);
  const taken = [...gaps, ...stretch.visits];
  const rests = stretch.stays.flatMap(({ lat, lng, from, to }) =>
    taken
      .filter((cut) => cut.from < to && cut.to > from)
      .reduce(without, [{ from: Math.max(from, stretch.from), to: Math.min(to, stretch.to) }])
      .filter((rest) => rest.to - rest.from >= STAY.shortestMs)
      .map((rest): RestOrGap => ({ kind: 'idle', ...rest, place: { lat, lng } })),
  );
  return [...gaps, ...rests].sort((a, b) => a.from - b.from);
}

function gapsOf({ from, to, pingTimes, offlineMinutes }: StretchRecord): RestOrGap[] {
  const gaps: RestOrGap[] = [];
  let heardAt = from;
  for (const t of [...pingTimes.filter((time) => time > from && time < to), to]) {
    if (t - heardAt > offlineMinutes * 60_000) gaps.push({ kind: 'gap', from: heardAt, to: t, place: null });
    heardAt = t;
  }
  return gaps;
}

function without(periods: Period[], cut: Period): Period[] {
  return periods
    .flatMap(({ from, to }) => [
      { from, to: Math.min(to, cut.from) },
      { from: Math.max(from, cut.to), to },
    ])
    .filter(({ from, to }) => to > from);
}
