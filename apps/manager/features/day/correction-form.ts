import { correctionReasonSchema, type NewCorrection, type WorkDay } from '@field-team-tracker/core/contract';
import { instantAt, localDate, localTime, minutesBetween, toIso } from '@field-team-tracker/core/time';
import { z } from 'zod';
import { t } from '@/i18n';

// The time fields bear the API's names, so that the server's refusals land beside them.
const timesSchema = z.object({
  startAt: z.string().nullable(),
  endDate: z.string().nullable(),
  endAt: z.string().nullable(),
});
export type Times = z.infer<typeof timesSchema>;

export function recordedTimes({ startAt, endAt, countedUntil, timeZone }: WorkDay): Times {
  return {
    startAt: localTime(Date.parse(startAt), timeZone),
    endDate: localDate(Date.parse(countedUntil), timeZone),
    endAt: endAt && localTime(Date.parse(endAt), timeZone),
  };
}

/** Only what was changed, since the form shows no seconds and sending a time back would lose them. */
function changedInstants(times: Times, workDay: WorkDay): { start?: number; end?: number } {
  const { startAt, endDate, endAt } = times;
  const recorded = recordedTimes(workDay);
  const movesEnd = endAt !== recorded.endAt || endDate !== recorded.endDate;
  return {
    start:
      startAt && startAt !== recorded.startAt
        ? instantAt(workDay.date, startAt, workDay.timeZone)
        : undefined,
    end: endAt && endDate && movesEnd ? instantAt(endDate, endAt, workDay.timeZone) : undefined,
  };
}

/** The day's minutes if these times were saved; null while they change nothing or cannot be told. */
export function minutesAfter(times: Times, workDay: WorkDay): number | null {
  const { start, end } = changedInstants(times, workDay);
  if (start === undefined && end === undefined) return null;
  const minutes = minutesBetween(
    start ?? Date.parse(workDay.startAt),
    end ?? Date.parse(workDay.countedUntil),
  );
  return minutes > 0 ? minutes : null;
}

function problemWith(times: Times, workDay: WorkDay, now: number): [keyof Times, string] | null {
  if (!times.startAt) return ['startAt', t('day.correct.errors.time')];
  if (!times.endAt && workDay.endAt) return ['endAt', t('day.correct.errors.time')];
  if (times.endAt && !times.endDate) return ['endDate', t('day.correct.errors.date')];

  const { start, end } = changedInstants(times, workDay);
  if (start === undefined && end === undefined) return ['endAt', t('day.correct.errors.unchanged')];
  if (start !== undefined && start > now) return ['startAt', t('day.correct.errors.future')];
  if (end !== undefined && end > now) return ['endAt', t('day.correct.errors.future')];
  if (end !== undefined && end <= (start ?? Date.parse(workDay.startAt))) {
    return ['endAt', t('day.correct.errors.endBeforeStart')];
  }
  if (start !== undefined && end === undefined && workDay.endAt && start >= Date.parse(workDay.endAt)) {
    return ['startAt', t('day.correct.errors.startAfterEnd')];
  }
  return null;
}

export const correctionFormSchema = (workDay: WorkDay, now: () => number) =>
  timesSchema
    .extend({ reason: correctionReasonSchema })
    .superRefine((times, context) => {
      const problem = problemWith(times, workDay, now());
      if (problem) context.addIssue({ code: 'custom', path: [problem[0]], message: problem[1] });
    })
    .transform(({ reason, ...times }): NewCorrection => {
      const { start, end } = changedInstants(times, workDay);
      return {
        reason,
        ...(start !== undefined && { startAt: toIso(start) }),
        ...(end !== undefined && { endAt: toIso(end) }),
      };
    });
