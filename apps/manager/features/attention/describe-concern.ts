import { daysBetween } from '@field-team-tracker/core/time';
import type { Href } from 'expo-router';
import type { IconName } from '@/components';
import { describeLastSeen, type Freshness } from '@/features/team/freshness';
import { t } from '@/i18n';
import { routes } from '@/navigation/routes';
import type { Concern } from './sections';

export interface ConcernContext {
  freshness: Freshness;
  today: string;
  dayStart: string;
}

interface ConcernDescription {
  icon: IconName;
  /** Why it is listed. */
  cause: string;
  assignee?: string;
  opens: Href;
}

const CAUSE_ICONS = { added_today: 'person-add-outline', not_paired: 'phone-portrait-outline' } as const;

export function describeConcern({ kind, item }: Concern, context: ConcernContext): ConcernDescription {
  switch (kind) {
    case 'offline':
      return {
        icon: 'cloud-offline-outline',
        cause: describeLastSeen(item.lastSeenAt, context.freshness),
        opens: routes.employeeDay(item.employeeId, item.date),
      };
    case 'notStarted':
      return {
        icon: item.cause ? CAUSE_ICONS[item.cause] : 'alarm-outline',
        cause: item.cause
          ? t(`attention.causes.${item.cause}`)
          : t('team.overdue', { time: context.dayStart }),
        opens: routes.employeeDay(item.employeeId, item.date),
      };
    case 'followUps': {
      const daysLate = daysBetween(item.followUpDate, context.today);
      return {
        icon: 'calendar-outline',
        cause: daysLate > 0 ? t('attention.overdue', { count: daysLate }) : t('attention.dueToday'),
        assignee: item.assigneeName ?? t('attention.unassigned'),
        opens: routes.customer(item.customerId),
      };
    }
  }
}
