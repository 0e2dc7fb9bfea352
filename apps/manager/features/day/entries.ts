import type { Day, TimelineRow, WorkDay } from '@field-team-tracker/core/contract';
import type { LatLng } from '@field-team-tracker/core/route';
import { minutesBetween } from '@field-team-tracker/core/time';
import type { IconName } from '@/components';
import { describeVisit, type VisitDescription } from '@/features/visits/describe-visit';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/units';
import type { Tone } from '@/theme';
import { periodOfDay, timeOfDay } from './day-times';

/** One moment or period of a day, as the timeline and the map both show it. */
export interface Entry {
  /** Stays the same while the day grows. */
  id: string;
  kind: TimelineRow['kind'] | 'current';
  title: string;
  detail: string;
  tone: Tone;
  icon?: IconName;
  place: LatLng | null;
  number?: number;
  verdict?: VisitDescription;
  customerId?: string | null;
}

const LOOKS = {
  start: { tone: 'success', icon: 'play' },
  visit: { tone: 'brand' },
  idle: { tone: 'neutral', icon: 'hourglass-outline' },
  gap: { tone: 'danger', icon: 'cloud-offline-outline' },
  break: { tone: 'warning', icon: 'cafe-outline' },
  end: { tone: 'neutral', icon: 'stop' },
  current: { tone: 'info' },
} as const;

function entryOf({ kind, from, to, place, number, visit }: TimelineRow, workDay: WorkDay): Entry {
  const when = to ? periodOfDay(from, to, workDay) : timeOfDay(from, workDay);
  const common = { kind, place, ...LOOKS[kind] };
  if (visit) {
    const verdict = describeVisit(visit);
    const { id, customerName: title, customerId } = visit;
    return { ...common, id, title, detail: `${when} · ${verdict.measures}`, number, verdict, customerId };
  }
  const length = to && formatDuration(minutesBetween(Date.parse(from), Date.parse(to)));
  const title = kind === 'visit' ? '' : t(`day.timeline.${kind}`);
  return { ...common, id: `${kind} ${from}`, title, detail: length ? `${when} · ${length}` : when };
}

export function entriesOf({ workDay, timeline, live }: Day): Entry[] {
  if (!workDay) return [];
  const entries = timeline.map((row) => entryOf(row, workDay));
  if (live?.place) {
    entries.push({
      ...LOOKS.current,
      id: 'current',
      kind: 'current',
      title: t('day.timeline.current'),
      detail: timeOfDay(live.lastSeenAt, workDay),
      place: live.place,
    });
  }
  return entries;
}
