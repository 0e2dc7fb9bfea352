import { formatKm } from '@field-team-tracker/core/text';
import { t } from './index';

/** "10 min", "2 h", "2 h 5 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('units.minutes', { minutes });
  return minutes === 0 ? t('units.hours', { hours }) : t('units.hoursAndMinutes', { hours, minutes });
}

/** A day's distance: "14.2 km". */
export const formatDistance = (metres: number) => t('units.kilometres', { value: formatKm(metres, 1) });

/** How near something was: "80 m", or "1.2 km". */
export const formatNearness = (metres: number) =>
  Math.round(metres) < 1000 ? t('units.metres', { value: Math.round(metres) }) : formatDistance(metres);
