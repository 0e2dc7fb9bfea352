import { t } from '@/i18n';
import { dateLabel } from '@/i18n/dates';
import type { Tone } from '@/theme';

export function describeFollowUp(followUpDate: string, today: string): { text: string; tone?: Tone } {
  const date = dateLabel(followUpDate, today);
  if (followUpDate > today) return { text: t('customers.followUp.on', { date }) };
  return followUpDate === today
    ? { text: t('customers.followUp.today'), tone: 'warning' }
    : { text: t('customers.followUp.overdue', { date }), tone: 'danger' };
}
