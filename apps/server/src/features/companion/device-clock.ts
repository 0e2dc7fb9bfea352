import { LIMITS } from '@field-team-tracker/core/contract';
import { DAY, MINUTE } from '@field-team-tracker/core/time';
import type { Config } from '../../config';
import { invalid } from '../../http/errors';

/** The server's time, and how far back it believes a device. */
export interface DeviceClock {
  now: number;
  lateDataDays: number;
}

export const deviceClock = (config: Config): DeviceClock => ({
  now: Date.now(),
  lateDataDays: config.LATE_DATA_DAYS,
});

export function timeProblem(instant: number, { now, lateDataDays }: DeviceClock): string | null {
  if (instant > now + LIMITS.clockAheadMinutes * MINUTE) {
    return `This time is over ${LIMITS.clockAheadMinutes} minutes ahead of the server's clock.`;
  }
  return instant < now - lateDataDays * DAY ? `This time is over ${lateDataDays} days ago.` : null;
}

export function believableTime(field: string, text: string, clock: DeviceClock): number {
  const instant = Date.parse(text);
  const problem = timeProblem(instant, clock);
  if (problem) throw invalid(field, problem);
  return instant;
}
