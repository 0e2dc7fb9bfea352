import {
  LIMITS,
  type Note,
  type PairedDevice,
  type PingReceipt,
  type ReportedNote,
  type ReportedPing,
  type Visit,
  type WorkDay,
} from '@field-team-tracker/core/contract';
import { toIso, toIsoOrNull } from '@field-team-tracker/core/time';
import { randomUUID } from 'node:crypto';
import { connect } from './call';

// Times are epoch milliseconds here, and become ISO text on the way out.
export type PhonePing = Omit<ReportedPing, 't'> & { t: number };
export interface PhoneVisit {
  id?: string;
  customerId: string;
  arriveAt: number;
  leaveAt: number | null;
}

/** An employee's phone: the calls that the companion app makes. */
export async function pairPhone(serverUrl: string, code: string) {
  const device = await connect(serverUrl)<PairedDevice>('POST', '/companion/pair', { code });
  const call = connect(serverUrl, device.token);

  return {
    ...device,
    call,
    startDay: (at: number) => call<WorkDay>('POST', '/companion/day/start', { at: toIso(at), consent: true }),
    endDay: (at: number) => call<WorkDay>('POST', '/companion/day/end', { at: toIso(at) }),

    /** Sends any number of pings, in as many requests as the limit asks for. */
    async sendPings(pings: PhonePing[]) {
      const total: PingReceipt = { accepted: 0, duplicates: 0, refused: [] };
      for (let first = 0; first < pings.length; first += LIMITS.pingsPerRequest) {
        const batch = pings.slice(first, first + LIMITS.pingsPerRequest);
        const receipt = await call<PingReceipt>('POST', '/companion/pings', {
          pings: batch.map((ping) => ({ ...ping, t: toIso(ping.t) })),
        });
        total.accepted += receipt.accepted;
        total.duplicates += receipt.duplicates;
        total.refused.push(...receipt.refused.map(({ index, reason }) => ({ index: first + index, reason })));
      }
      return total;
    },

    reportVisit: ({ id = randomUUID(), customerId, arriveAt, leaveAt }: PhoneVisit) =>
      call<Visit>('PUT', `/companion/visits/${id}`, {
        customerId,
        arriveAt: toIso(arriveAt),
        leaveAt: toIsoOrNull(leaveAt),
      }),

    writeNote: (note: ReportedNote) => call<Note>('PUT', `/companion/notes/${randomUUID()}`, note),
  };
}
export type Phone = Awaited<ReturnType<typeof pairPhone>>;
