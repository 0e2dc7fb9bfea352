import { distanceBetween, type Ping, type TimedPoint } from './geo';
import { hopBetween, isImplausible, isTooFast, isUnexplained, type Hop } from './hops';
import { SPEED, STAY, WRONG_FIX } from './thresholds';

/** Pings after an unexplained jump are held until later ones show whether the jump was real. */
export interface FixFilter {
  /** The newest usable ping. */
  last: Ping | null;
  /** The speed of the hop that led to it, in whole metres a second. */
  pace: number;
  held: Ping[];
  /** The first ping and how many have followed, while they could all still be a wrong start. */
  opening?: TimedPoint & { count: number };
  /** The time of the newest ping that was skipped since `last`, leaving out any after a silence. */
  skippedAt?: number;
}

export interface FixListener {
  keep(ping: Ping, previous: Ping | null): void;
  /** Every ping kept so far was wrong. */
  startOver(): void;
}

export function startFilter(): FixFilter {
  return { last: null, pace: 0, held: [] };
}

export function filterPing(filter: FixFilter, ping: Ping, listener: FixListener): void {
  const { last, held } = filter;
  if (!last) return keep(filter, ping, 0, listener);
  if (held.length === 0) {
    const hop = hopBetween(last, ping);
    if (!isUnexplained(hop, filter.pace)) return keep(filter, ping, hop.mps, listener);
  } else if (cameStraightBack(filter, last, ping)) {
    filter.held = [];
    return filterPing(filter, ping, listener);
  }
  held.push(ping);
  if (held.length > WRONG_FIX.mostInARow) judgeOldest(filter, listener);
}

/** Judges the held pings as if no more will come. */
export function flushFilter(filter: FixFilter, listener: FixListener): void {
  while (filter.held.length > 0) judgeOldest(filter, listener);
}

function keep(filter: FixFilter, ping: Ping, mps: number, listener: FixListener): void {
  const { last, opening } = filter;
  if (!last) filter.opening = { t: ping.t, lat: ping.lat, lng: ping.lng, count: 1 };
  else if (opening && isStillOpening(opening, ping)) opening.count += 1;
  else if (opening) delete filter.opening;
  if (filter.skippedAt !== undefined) delete filter.skippedAt;
  filter.last = ping;
  filter.pace = Math.round(mps);
  listener.keep(ping, last);
}

function isStillOpening(first: TimedPoint, ping: Ping): boolean {
  return ping.t - first.t < STAY.shortestMs && distanceBetween(first, ping) <= STAY.radiusM;
}

function cameStraightBack({ held, pace }: FixFilter, last: Ping, ping: Ping): boolean {
  const [first] = held;
  const final = held.at(-1);
  if (!first || !final) return false;
  const direct = distanceBetween(last, ping);
  const isDetour = (fix: Ping) =>
    direct <= WRONG_FIX.shortcutShare * (distanceBetween(last, fix) + distanceBetween(fix, ping));
  if (!held.every(isDetour)) return false;
  const hops = [hopBetween(last, first), hopBetween(final, ping)];
  if (held.length === 1 && direct <= STAY.radiusM && isLoneJump(hops, pace)) return true;
  // Pings that travel on among themselves are a drive; wrong fixes huddle, or scatter impossibly fast.
  const onward = onwardPace(held);
  const knownPace = Math.max(pace, onward <= SPEED.carMps ? onward : 0);
  return hops.some((hop) => isImplausible(hop, knownPace));
}

/** At rest, pings are far enough apart for a drive. But a phone that was not silent would have pinged on the way. */
function isLoneJump(hops: readonly Hop[], pace: number): boolean {
  if (pace > SPEED.onFootMps) return false;
  return hops.every((hop) => isUnexplained(hop, pace)) && hops.some(({ ms }) => ms <= WRONG_FIX.silenceMs);
}

/** The speed of the first hop among these pings. */
function onwardPace([first, second]: readonly Ping[]): number {
  return first && second ? hopBetween(first, second).mps : 0;
}

function judgeOldest(filter: FixFilter, listener: FixListener): void {
  const { last, held } = filter;
  const [oldest, ...rest] = held;
  if (!last || !oldest) return;
  const hop = hopBetween(last, oldest);
  const verdict = verdictOn(filter, hop);
  filter.held = [];
  if (verdict === 'real') keep(filter, oldest, hop.mps, listener);
  else if (verdict === 'wrong') {
    if (!followsSilence(filter, hop)) filter.skippedAt = oldest.t;
  } else {
    filter.last = null;
    listener.startOver();
    keep(filter, oldest, 0, listener);
  }
  for (const ping of rest) filterPing(filter, ping, listener);
}

/** Judges a jump from which the track has not come back. */
function verdictOn(filter: FixFilter, hop: Hop): 'real' | 'wrong' | 'wrongStart' {
  const { held, opening } = filter;
  const onward = onwardPace(held);
  const pace = Math.max(filter.pace, onward <= SPEED.airlinerMps ? onward : 0);
  const tooFast = isTooFast(hop, pace);
  const farOff = hop.metres > WRONG_FIX.farOffM && isImplausible(hop, pace);
  const confirmed = held.length > WRONG_FIX.mostInARow;

  if (farOff && opening && (opening.count < held.length || (confirmed && tooFast))) return 'wrongStart';
  if (tooFast) return confirmed && isUnseenJourney(filter, hop) ? 'real' : 'wrong';
  // Of only two pings, neither can be called the wrong one.
  return farOff && !confirmed && opening?.count !== 1 ? 'wrong' : 'real';
}

/** A flight, or a fast train with no signal. Skipping its far end would lose hours of the day. */
function isUnseenJourney(filter: FixFilter, hop: Hop): boolean {
  return followsSilence(filter, hop) && hop.mps <= SPEED.airlinerMps;
}

function followsSilence({ skippedAt }: FixFilter, { from, to }: Hop): boolean {
  return to.t - (skippedAt ?? from.t) > WRONG_FIX.silenceMs;
}
