import { MOVEMENT, addPing, readRoute, startRoute, type Ping, type RouteFold } from '../route';
import { countedRuns, lapsesAt, lastOf, type DayRecord } from './record';

export interface DayPing extends Ping {
  mocked: boolean;
  batteryPct?: number | null;
}

/** All that Team and the reports need to know of a day's pings. */
export interface DayProgress {
  /** Of every stored ping. The rest are of those in the counted hours. */
  pingCount: number;
  lastPingAt: number | null;
  distanceM: number;
  /** The distance and the last ping that stand if nobody ever ends the day. */
  cappedM: number;
  cappedAt: number | null;
  seenAt: number | null;
  lat: number | null;
  lng: number | null;
  speedMps: number | null;
  movedAt: number | null;
  batteryPct: number | null;
  mocked: boolean;
  /** Where to go on from. An ended day keeps none. */
  checkpoint: { runFrom: number; earlierM: number; fold: RouteFold } | null;
}

export const startProgress = (): DayProgress => ({
  pingCount: 0,
  lastPingAt: null,
  distanceM: 0,
  cappedM: 0,
  cappedAt: null,
  seenAt: null,
  lat: null,
  lng: null,
  speedMps: null,
  movedAt: null,
  batteryPct: null,
  mocked: false,
  checkpoint: null,
});

/** Whether pings from this time on can be added without going over the day again. */
export const canAdvance = ({ lastPingAt, seenAt, checkpoint }: DayProgress, t: number) =>
  t > (lastPingAt ?? -Infinity) && (checkpoint !== null || seenAt === null);

/** Adds pings, in time order and all later than those before, to `progress`. */
export function advanceProgress(progress: DayProgress, record: DayRecord, pings: readonly DayPing[]): void {
  const runs = countedRuns(record);
  const cutOff = Math.min(record.notEndedAfter, lapsesAt(record));
  for (const ping of pings) {
    progress.pingCount += 1;
    progress.lastPingAt = ping.t;
    const run = runs.find(
      ({ from, to }) => ping.t >= from && ping.t <= (to ?? record.nextStartAt ?? Infinity),
    );
    if (!run) continue;

    const standsUnended = run.to !== null || ping.t <= cutOff;
    if (!standsUnended && progress.cappedAt === progress.seenAt) readFigures(progress);
    if (progress.checkpoint?.runFrom !== run.from) {
      progress.checkpoint = { runFrom: run.from, earlierM: readFigures(progress), fold: startRoute() };
    }
    addPing(progress.checkpoint.fold, ping);
    if (standsUnended) progress.cappedAt = ping.t;
    progress.seenAt = ping.t;
    progress.batteryPct = ping.batteryPct ?? progress.batteryPct;
    progress.mocked ||= ping.mocked;
  }
  readFigures(progress);
  if (lastOf(runs).to !== null) progress.checkpoint = null;
}

/** Brings the figures up to the fold, and gives the distance unrounded. */
function readFigures(progress: DayProgress): number {
  if (!progress.checkpoint) return 0;
  const { distanceM, position, speedMps, movedAt } = readRoute(progress.checkpoint.fold);
  const metres = progress.checkpoint.earlierM + distanceM;
  progress.distanceM = Math.round(metres);
  if (progress.cappedAt === progress.seenAt) progress.cappedM = progress.distanceM;
  progress.lat = position?.lat ?? null;
  progress.lng = position?.lng ?? null;
  // A phone that drove into a garage goes on pinging, with no usable fix to say that it has stopped.
  const isRecent = position && (progress.seenAt ?? 0) - position.t <= MOVEMENT.withinMs;
  progress.speedMps = isRecent ? speedMps : null;
  progress.movedAt = movedAt;
  return metres;
}

/** The earliest time at which a later ping may still change which pings are usable. */
export function unsettledFrom({ checkpoint, lastPingAt }: DayProgress): number {
  const filter = checkpoint?.fold.filter;
  return filter?.opening?.t ?? filter?.held[0]?.t ?? (lastPingAt ?? 0) + 1;
}
