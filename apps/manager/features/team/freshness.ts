import { MINUTE, SECOND } from '@field-team-tracker/core/time';
import { useMemo } from 'react';
import { useCompany, useIsOnline, useNow } from '@/api';
import { describeMoment } from '@/features/connection/moment';
import { zoneNote } from '@/features/day/day-times';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/units';

export const POLL_MS = 15 * SECOND;
const TICK_MS = 5 * SECOND;
/** Three polls missed: the app was closed or in the background, or the server is failing. */
const STALE_AFTER_MS = 4 * POLL_MS;

export interface Freshness {
  /** By the server's clock. */
  now: number;
  /** The answer is no longer being renewed, so silence since then says nothing about anyone's phone. */
  stale: boolean;
  timeZone: string;
}

/** How far a polled answer, given at `answeredAt`, can be trusted as time passes. */
export function useFreshness(answeredAt: string | undefined): Freshness {
  const now = useNow(TICK_MS);
  const online = useIsOnline();
  const { timeZone } = useCompany();
  const age = answeredAt ? Math.abs(now - Date.parse(answeredAt)) : 0;
  const stale = !online || age > STALE_AFTER_MS;
  return useMemo(() => ({ now, stale, timeZone }), [now, stale, timeZone]);
}

/** "last seen 20 min". A stale answer gives the time of day, since the person may have been seen since. */
export function describeLastSeen(lastSeenAt: string, { now, stale, timeZone }: Freshness): string {
  const seen = Date.parse(lastSeenAt);
  if (stale) return t('team.lastSeen', { when: describeMoment(seen, timeZone) });
  const minutes = Math.floor((now - seen) / MINUTE);
  return t('team.lastSeen', { when: minutes < 1 ? t('team.justNow') : formatDuration(minutes) });
}

/** A header's subline: "Updated 10:42 · Acme". The time leads, since a long name is cut short. */
export function useUpdatedLine(answeredAt: string | undefined): string {
  const { name, timeZone } = useCompany();
  if (!answeredAt) return name;
  const time = describeMoment(Date.parse(answeredAt), timeZone);
  // Read against another zone's clock, a fresh answer would look hours old.
  const zone = zoneNote({ startAt: answeredAt, timeZone });
  return zone ? t('team.updatedInZone', { time, zone }) : t('team.updated', { company: name, time });
}
