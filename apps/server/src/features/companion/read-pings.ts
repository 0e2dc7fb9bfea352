import { reportedPingSchema, type PingReceipt } from '@field-team-tracker/core/contract';
import { packPing, type PackedPing } from '../day/stored-pings';
import { timeProblem, type DeviceClock } from './device-clock';

export interface ArrivedPing {
  /** Its place in its request, and that request's answer. */
  index: number;
  receipt: PingReceipt;
  packed: PackedPing;
  batteryPct: number | null;
}

export interface ReadPings {
  pings: Omit<ArrivedPing, 'receipt'>[];
  refused: PingReceipt['refused'];
}

/** Checks each ping alone, so that a bad one does not take the others with it. */
export function readPings(reported: readonly unknown[], clock: DeviceClock): ReadPings {
  const read: ReadPings = { pings: [], refused: [] };
  reported.forEach((candidate, index) => {
    const { data: ping, error } = reportedPingSchema.safeParse(candidate);
    if (!ping) {
      const [field] = error.issues[0]?.path ?? [];
      const reason = field ? `${String(field)}: ${error.issues[0]?.message}` : 'A ping is a JSON object.';
      return read.refused.push({ index, reason });
    }
    const t = Date.parse(ping.t);
    const reason = timeProblem(t, clock);
    if (reason) return read.refused.push({ index, reason });
    const battery = ping.batteryPct ?? -1;
    const batteryPct = battery >= 0 && battery <= 100 ? Math.round(battery) : null;
    return read.pings.push({ index, packed: packPing(t, ping), batteryPct });
  });
  return read;
}
