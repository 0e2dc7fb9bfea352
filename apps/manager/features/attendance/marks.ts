import type { WorkDay } from '@field-team-tracker/core/contract';
import { zoneLabel } from '@/features/day/day-times';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/units';
import type { Tone } from '@/theme';

export interface Mark {
  label: string;
  tone: Tone;
}

/** What to know about a day before paying for it. */
export function marksOf(workDay: WorkDay, companyZone: string): Mark[] {
  const { lateStart, notEnded, veryLong, breakMinutes, corrected, timeZone } = workDay;
  const marks: (Mark | false)[] = [
    lateStart && { label: t('day.marks.lateStart'), tone: 'warning' },
    notEnded && { label: t('day.marks.notEnded'), tone: 'warning' },
    veryLong && { label: t('day.marks.veryLong'), tone: 'warning' },
    breakMinutes > 0 && {
      label: t('attendance.break', { duration: formatDuration(breakMinutes) }),
      tone: 'neutral',
    },
    corrected && { label: t('day.marks.corrected'), tone: 'info' },
    timeZone !== companyZone && { label: zoneLabel(timeZone), tone: 'neutral' },
  ];
  return marks.filter((mark) => mark !== false);
}
