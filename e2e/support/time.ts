import { MINUTE } from '@field-team-tracker/core/time';

export const minutesAgo = (minutes: number) => Date.now() - minutes * MINUTE;

/** A zone whose clocks now show this hour, so that a test never depends on when it runs. */
export function zoneAtHour(hour: number) {
  const ahead = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  // These names carry the opposite sign.
  return ahead === 0 ? 'Etc/UTC' : `Etc/GMT${ahead > 0 ? '-' : '+'}${Math.abs(ahead)}`;
}
