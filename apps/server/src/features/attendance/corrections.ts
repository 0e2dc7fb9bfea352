import { randomUUID } from 'node:crypto';
import {
  correctionProblem,
  figuresOf,
  firstOf,
  followingShift,
  withCorrection,
} from '@field-team-tracker/core/attendance';
import type { Correction, NewCorrection, WorkDay } from '@field-team-tracker/core/contract';
import { toIso, toIsoOrNull } from '@field-team-tracker/core/time';
import type { CompanyDb } from '../../db/company-db';
import { invalid } from '../../http/errors';
import type { MemberCaller } from '../account/sessions';
import { keepApart, reworkDay } from '../day/rework-day';
import { loadDay, loadDayAfter, loadDaysBefore, type StoredDay } from '../day/stored-days';
import { readWorkDay } from './work-days';

const instantOf = (text: string | undefined) => (text === undefined ? undefined : Date.parse(text));

export const correctDay = (member: MemberCaller, workDayId: string, form: NewCorrection, now: number) =>
  member.db.transaction(async (db): Promise<WorkDay> => {
    const { id = randomUUID(), reason } = form;
    const { key, employeeKey } = await db.get('workDays', workDayId);
    await db.lock('employees', employeeKey);
    if (await db.find('corrections', id)) return readWorkDay(db, key, now);

    const day = await loadDay(db, key);
    const times = { startAt: instantOf(form.startAt), endAt: instantOf(form.endAt) };
    const { previous, ...bounds } = await neighboursOf(db, day, now);
    const problem = correctionProblem(day, times, bounds, now);
    if (problem) throw invalid(problem.field, problem.message);

    const { startAt: originalStartAt, endAt: originalEndAt } = figuresOf(day.record, day.progress, now);
    const correction = { id, reason, originalStartAt, originalEndAt, ...times, createdAt: now };
    await db.insert('corrections', { workDayKey: key, authorKey: member.memberKey, ...correction }).execute();
    const schedule = { ...(await db.company()), timeZone: day.timeZone };
    await reworkDay(db, day, followingShift(schedule, day.record, withCorrection(day.record, times)), now);
    if (previous) await keepApart(db, previous, day, now);
    return readWorkDay(db, key, now);
  });

async function neighboursOf(db: CompanyDb, { employeeKey, record }: StoredDay, now: number) {
  const { from } = firstOf(record.stretches);
  const [previous] = await loadDaysBefore(db, employeeKey, from - 1);
  const next = await loadDayAfter(db, employeeKey, from);
  return {
    previous,
    previousUntil: previous && figuresOf(previous.record, previous.progress, now).countedUntil,
    nextFrom: next && figuresOf(next.record, next.progress, now).startAt,
  };
}

/** Oldest first. */
export async function readCorrections(db: CompanyDb, workDayKey: number): Promise<Correction[]> {
  const rows = await db
    .select('corrections')
    .leftJoin('members', 'members.key', 'corrections.authorKey')
    .selectAll('corrections')
    .select('members.name as authorName')
    .where('workDayKey', '=', workDayKey)
    .orderBy('corrections.key')
    .execute();
  return rows.flatMap(({ reason, authorName, createdAt, ...row }) => {
    const change = (
      field: Correction['field'],
      original: number | null,
      corrected: number | null,
    ): Correction[] =>
      corrected === null
        ? []
        : [
            {
              field,
              originalAt: toIsoOrNull(original),
              correctedAt: toIso(corrected),
              reason,
              authorName,
              createdAt: toIso(createdAt),
            },
          ];
    return [
      ...change('start', row.originalStartAt, row.startAt),
      ...change('end', row.originalEndAt, row.endAt),
    ];
  });
}
