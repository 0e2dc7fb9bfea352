import type { WorkDay } from '@field-team-tracker/core/contract';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/units';
import type { Tone } from '@/theme';

export interface Mark {
  label: string;
  tone: Tone;
}

/** What to know about a day before paying for it. */
export function marksOf({ lateStart, notEnded, veryLong, breakMinutes, corrected }: WorkDay): Mark[] {
  const marks: (Mark | false)[] = [
    lateStart && { label: t('day.marks.lateStart'), tone: 'warning' },
    notEnded && { label: t('day.marks.notEnded'), tone: 'warning' },
    veryLong && { label: t('day.marks.veryLong'), tone: 'warning' },
    breakMinutes > 0 && {
      label: t('attendance.break', { duration: formatDuration(breakMinutes) }),
      tone: 'neutral',
    },
    corrected && { label: t('day.marks.corrected'), tone: 'info' },
  ];
  return marks.filter((mark) => mark !== false);
}
