import type { PingReceipt, WorkDay } from '@field-team-tracker/core/contract';
import type { Ping } from '@field-team-tracker/core/route';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Phone } from './phone';

export interface ReplayOptions {
  /** Begin now and send each ping at its time, instead of ending now. */
  live?: boolean;
  end?: boolean;
  /** Stops a live replay early. */
  signal?: AbortSignal;
}

export const lengthOf = (recording: Ping[]) => (recording.at(-1)?.t ?? 0) - (recording[0]?.t ?? 0);

/** Plays a recording, whose pings are in time order, as one work day of this phone's employee. */
export async function replay(phone: Phone, recording: Ping[], { live, end, signal }: ReplayOptions) {
  const startAt = Date.now() - (live ? 0 : lengthOf(recording));
  const shift = startAt - (recording[0]?.t ?? 0);
  const waiting = recording.map((ping) => ({ ...ping, t: ping.t + shift }));
  const receipts: PingReceipt[] = [];
  let lastAt = startAt;

  await phone.startDay(startAt);
  while (waiting[0]) {
    await sleep(Math.max(0, waiting[0].t - Date.now()), null, { signal }).catch(() => null);
    if (signal?.aborted) break;
    const due = waiting.splice(0, waiting.findLastIndex(({ t }) => t <= Date.now()) + 1);
    receipts.push(await phone.sendPings(due));
    lastAt = due.at(-1)?.t ?? lastAt;
  }

  // A repeated start changes nothing, and answers with the day as it now stands.
  const workDay: WorkDay = await (end ? phone.endDay(lastAt) : phone.startDay(startAt));
  return {
    workDay,
    accepted: receipts.reduce((sum, { accepted }) => sum + accepted, 0),
    refused: receipts.flatMap(({ refused }) => refused),
  };
}
