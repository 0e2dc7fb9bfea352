import { advanceProgress, canAdvance, unsettledFrom } from '@field-team-tracker/core/attendance';
import { LIMITS, withCommas } from '@field-team-tracker/core/contract';
import type { CompanyDb } from '../../db/company-db';
import { refold } from '../day/rework-day';
import type { StoredDay } from '../day/stored-days';
import { loadPings, unpackPing } from '../day/stored-pings';
import type { ArrivedPing } from './read-pings';

const TOO_MANY = `A day holds at most ${withCommas(LIMITS.pingsPerDay)} pings.`;

export interface AddedPings {
  /** The pings to store, in time order. */
  fresh: ArrivedPing[];
  /** Visits that lasted until this time may now be judged differently. */
  changedFrom: number;
}

/** Counts each ping on its receipt, and brings the day's progress up to the new ones. Writes nothing. */
export async function addPings(db: CompanyDb, day: StoredDay, arrived: ArrivedPing[]): Promise<AddedPings> {
  // The sort is stable, so of two pings with one time, the first to come wins.
  arrived.sort((a, b) => a.packed.t - b.packed.t);
  const earliest = arrived[0]?.packed.t ?? Infinity;
  const { lastPingAt, pingCount } = day.progress;
  const stored =
    earliest > (lastPingAt ?? 0) ? [] : await loadPings(db, day.key, earliest, arrived.at(-1)?.packed.t);

  const taken = new Set(stored.map(({ t }) => t));
  const fresh = arrived.filter(({ packed: { t }, index, receipt }) => {
    if (taken.has(t)) receipt.duplicates += 1;
    else if (pingCount + taken.size - stored.length >= LIMITS.pingsPerDay)
      receipt.refused.push({ index, reason: TOO_MANY });
    else {
      receipt.accepted += 1;
      return taken.add(t);
    }
    return false;
  });

  const pings = fresh.map(({ packed, batteryPct }) => {
    const ping = unpackPing(packed);
    if (packed.t > (lastPingAt ?? 0)) ping.batteryPct = batteryPct;
    return ping;
  });
  const [first] = pings;
  if (!first) return { fresh, changedFrom: Infinity };
  if (!canAdvance(day.progress, first.t)) {
    refold(
      day,
      [...(await loadPings(db, day.key)), ...pings].sort((a, b) => a.t - b.t),
    );
    return { fresh, changedFrom: 0 };
  }
  const changedFrom = unsettledFrom(day.progress);
  advanceProgress(day.progress, day.record, pings);
  return { fresh, changedFrom };
}
