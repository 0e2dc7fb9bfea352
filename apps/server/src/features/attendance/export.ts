import { Readable } from 'node:stream';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { AttendanceFilter } from '@field-team-tracker/core/contract';
import { formatKm } from '@field-team-tracker/core/text';
import { formatHours, localTime } from '@field-team-tracker/core/time';
import Papa from 'papaparse';
import type { CompanyDb } from '../../db/company-db';
import { reportScope, type ReportScope } from './scope';
import { figuresOfRow, withFigures, type FiguresRow, type WorkDayRow } from './work-days';

const COLUMNS = ['employee', 'code', 'date', 'start', 'end', 'hours', 'distance_km'];

/** A spreadsheet would run these as formulas. */
const asText = (text: string) => (/^[=+\-@\t\r]/.test(text) ? `'${text}` : text);

/** Some spreadsheets also split at semicolons and tabs. */
const lines = (rows: string[][]) =>
  `${Papa.unparse(rows, { quotes: (cell: string) => /[;\t]/.test(cell) })}\r\n`;

function cellsOf(
  row: FiguresRow & Pick<WorkDayRow, 'name' | 'code' | 'timeZone'>,
  date: string,
  asOf: number,
): string[] {
  const { startAt, endAt, minutes, distanceM } = figuresOfRow(row, asOf).figures;
  const end = endAt === null ? '' : localTime(endAt, row.timeZone);
  const start = localTime(startAt, row.timeZone);
  return [asText(row.name), asText(row.code), date, start, end, formatHours(minutes), formatKm(distanceM, 2)];
}

/** A date at a time, so that memory stays small and other requests get their turn. */
async function* chunksOf({ days, asOf }: ReportScope, dates: string[]) {
  yield Papa.BYTE_ORDER_MARK + lines([COLUMNS]);
  for (const date of dates) {
    const rows = await withFigures(days, asOf)
      .select(['name', 'code', 'timeZone'])
      .where('date', '=', date)
      .orderBy('sortName')
      .orderBy('workDays.key')
      .execute();
    if (rows.length > 0) yield lines(rows.map((row) => cellsOf(row, date, asOf)));
    await yieldToOthers();
  }
}

export async function exportAttendance(
  db: CompanyDb,
  filter: AttendanceFilter,
  now: number,
): Promise<Readable> {
  const scope = await reportScope(db, filter, now);
  const worked = await db
    .select('workDays')
    .select('date')
    .distinct()
    .where('date', '>=', filter.from)
    .where('date', '<=', filter.to)
    .orderBy('date')
    .execute();
  return Readable.from(
    chunksOf(
      scope,
      worked.map(({ date }) => date),
    ),
    { objectMode: false },
  );
}
