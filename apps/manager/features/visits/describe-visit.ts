import type { Visit } from '@field-team-tracker/core/contract';
import { t } from '@/i18n';
import { formatDuration, formatNearness } from '@/i18n/units';
import type { Tone } from '@/theme';

export interface VisitDescription {
  /** For a StatusPill: "Verified", "Unverified", "Ongoing" or "Location unknown". */
  label: string;
  tone: Tone;
  /** How long and how near: "10 min · 80 m", "ongoing · 80 m". */
  measures: string;
  /** Why the visit is not verified, or that little of it was spent at the customer. */
  reason: string | null;
}

const PILLS = {
  verified: { word: 'verified', tone: 'success' },
  ongoing: { word: 'ongoing', tone: 'info' },
  too_far: { word: 'unverified', tone: 'warning' },
  too_short: { word: 'unverified', tone: 'warning' },
  no_gps: { word: 'unverified', tone: 'warning' },
  location_unknown: { word: 'locationUnknown', tone: 'neutral' },
} as const;

function reasonFor(visit: Visit): string | null {
  const radius = t('units.metres', { value: visit.visitRadiusM });
  switch (visit.verdict) {
    case 'too_far':
      return t(visit.pinMoved ? 'visits.verdict.tooFarFromOldPin' : 'visits.verdict.tooFar', { radius });
    case 'too_short':
      return t('visits.verdict.tooShort', { minimum: formatDuration(visit.minVisitMinutes) });
    case 'no_gps':
      return t('visits.verdict.noGps');
    case 'location_unknown':
      return t(visit.customerId ? 'visits.verdict.noPin' : 'visits.verdict.customerDeleted');
    default:
      return visit.minutesInRadius === null
        ? null
        : t('visits.verdict.inRadius', { duration: formatDuration(visit.minutesInRadius), radius });
  }
}

/** The one wording of a visit's verdict, for every screen that lists visits. */
export function describeVisit(visit: Visit): VisitDescription {
  const { word, tone } = PILLS[visit.verdict];
  const length = visit.minutes === null ? t('visits.verdict.stillThere') : formatDuration(visit.minutes);
  const measures = visit.minDistanceM === null ? length : `${length} · ${formatNearness(visit.minDistanceM)}`;
  return { label: t(`visits.verdict.${word}`), tone, measures, reason: reasonFor(visit) };
}
