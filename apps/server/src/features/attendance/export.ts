import { Readable } from 'node:stream';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { AttendanceFilter } from '@field-team-tracker/core/contract';
import { formatKm } from '@field-team-tracker/core/text';
import { formatHours, localTime } from '@field-team-tracker/core/time';
import Papa from 'papaparse';
import type { CompanyDb } from '../../db/company-db';
import { reportScope, type ReportScope } from './scope';
import { figuresOfRow, withFigures, type FiguresRow } from './work-days';

const COLUMNS = ['employee', 'code', 'date', 'start', 'end', 'hours', 'distance_km'];

/** A spreadsheet would run these as formulas. */
const asText = (text: string) => (/^[=+\-@\t\r]/.test(text) ? `'${text}` : text);

/** Some spreadsheets also split at semicolons and tabs. */
const textCells = (cells: string[]) =>
  Papa.unparse([cells.map(asText)], { quotes: (cell: string) => /[;\t]/.test(cell) });

/** These hold only digits, colons and a point, so none needs quoting. */
function figureCells(row: FiguresRow & { timeZone: string }, asOf: number): string {
  const { startAt, endAt, minutes, distanceM } = figuresOfRow(row, asOf).figures;
  const end = endAt === null ? '' : localTime(endAt, row.timeZone);
  return `${localTime(startAt, row.timeZone)},${end},${formatHours(minutes)},${formatKm(distanceM, 2)}`;
}

/** A date at a time, so that memory stays small and other requests get their turn. */
async function* chunksOf({ days, asOf }: ReportScope, dates: string[]) {
  yield `${Papa.BYTE_ORDER_MARK}${textCells(COLUMNS)}\r\n`;
  const personCells: Record<number, string> = {};
  for (const date of dates) {
    const rows = await withFigures(days, asOf)
      .select(['employeeKey', 'name', 'code', 'timeZone'])
      .where('date', '=', date)
      .orderBy('sortName')
      .orderBy('workDays.key')
      .execute();
    const lines = rows.map((row) => {
      const person = (personCells[row.employeeKey] ??= textCells([row.name, row.code]));
      return `${person},${date},${figureCells(row, asOf)}\r\n`;
    });
    if (lines.length > 0) yield lines.join('');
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
