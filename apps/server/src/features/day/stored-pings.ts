import type { DayPing } from '@field-team-tracker/core/attendance';
import { UNITS_PER_DEGREE } from '@field-team-tracker/core/route';
import type { CompanyDb } from '../../db/company-db';
import { toFlag, type Row } from '../../db/schema';

const UNITS_PER_METRE = 10;
const UNITS_PER_MPS = 100;
const MOST_UNITS = 2 ** 31 - 1;

export const PING_COLUMNS = ['t', 'lat', 'lng', 'accuracy', 'speed', 'mocked'] as const;
export type PackedPing = Pick<Row<'pings'>, (typeof PING_COLUMNS)[number]>;

type Measured = number | null | undefined;

/** Rounded away from the thresholds, so that 100.04 m stays over 100 and 0.996 m/s stays under 1. */
const inUnits = (value: Measured, units: number, round: (value: number) => number) =>
  value === null || value === undefined || value < 0
    ? null
    : Math.min(MOST_UNITS, round(Math.round(value * units * 1e6) / 1e6));

export const packPing = (
  t: number,
  ping: { lat: number; lng: number; accuracyM?: Measured; speedMps?: Measured; mocked?: boolean | null },
): PackedPing => ({
  t,
  lat: Math.round(ping.lat * UNITS_PER_DEGREE) + 0,
  lng: Math.round(ping.lng * UNITS_PER_DEGREE) + 0,
  accuracy: inUnits(ping.accuracyM, UNITS_PER_METRE, Math.ceil),
  speed: inUnits(ping.speedMps, UNITS_PER_MPS, Math.floor),
  mocked: toFlag(ping.mocked === true),
});

export const unpackPing = ({ t, lat, lng, accuracy, speed, mocked }: PackedPing): DayPing => ({
  t,
  lat: lat / UNITS_PER_DEGREE,
  lng: lng / UNITS_PER_DEGREE,
  accuracyM: accuracy === null ? null : accuracy / UNITS_PER_METRE,
  speedMps: speed === null ? null : speed / UNITS_PER_MPS,
  mocked: mocked === 1,
});

export const selectPings = (db: CompanyDb, workDayKey: number) =>
  db.select('pings').select(PING_COLUMNS).where('workDayKey', '=', workDayKey);

/** In time order, both ends included. Read a column at a time, which is twice as quick as thousands of rows. */
export async function loadPings(db: CompanyDb, workDayKey: number, from = 0, to = Number.MAX_SAFE_INTEGER) {
  const lists = await selectPings(db, workDayKey)
    .clearSelect()
    .select(PING_COLUMNS.map((name) => db.jsonListOf(name).as(name)))
    .where('t', '>=', from)
    .where('t', '<=', to)
    .executeTakeFirstOrThrow();
  const [times, lat, lng, accuracy, speed, mocked] = PING_COLUMNS.map((name) => JSON.parse(lists[name]));
  return (times as number[])
    .map((t, at) =>
      unpackPing({
        t,
        lat: lat[at],
        lng: lng[at],
        accuracy: accuracy[at],
        speed: speed[at],
        mocked: mocked[at],
      }),
    )
    .sort((a, b) => a.t - b.t);
}
