import type { z } from 'zod';
import type { ImportField } from '../contract';
import { readDegrees } from '../coordinates';
import { CellProblem, quoted } from './errors';
import type { SheetRow } from './sheet';

const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  phone: 'Phone',
  address: 'Address',
  tag: 'Tag',
  assignee_code: 'Assignee code',
  follow_up: 'Follow-up',
  lat: 'Latitude',
  lng: 'Longitude',
  code: 'Code',
};

// What Excel, Google Sheets and LibreOffice save for a formula that failed.
const FORMULA_ERROR = /^(#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|ERROR!|N\/A)|Err:\d{3})$/;
const FAILED_FORMULA = new CellProblem(
  'The spreadsheet saved an error in place of the value. Mend the cell.',
);

type CellRule<Value> = (text: string) => Value | CellProblem;

/** Holds a cell to the rule that the API has for the same field. */
export function bySchema<Value>(schema: z.ZodType<Value>, value: unknown): Value | CellProblem {
  const { success, data, error } = schema.safeParse(value);
  return success ? data : new CellProblem(error.issues[0]?.message ?? error.message);
}

/** Reads one row's cells, and keeps every problem so that the row needs mending only once. */
export class RowReader {
  readonly problems: string[] = [];
  readonly warnings: string[] = [];

  constructor(readonly source: SheetRow) {}

  required<Value>(field: ImportField, rule: CellRule<Value>): Value | null {
    const text = this.source.cell(field);
    const label = FIELD_LABELS[field];
    if (!text) {
      this.problems.push(`${label} is missing.`);
      return null;
    }
    const value = FORMULA_ERROR.test(text) ? FAILED_FORMULA : rule(text);
    if (!(value instanceof CellProblem)) return value;
    this.problems.push(`${label} ${quoted(text)}: ${value.reason}`);
    return null;
  }

  optional<Value>(field: ImportField, rule: CellRule<Value>): Value | null {
    return this.has(field) ? this.required(field, rule) : null;
  }

  has(field: ImportField) {
    return this.source.cell(field) !== '';
  }
}

export const degreesRule = (schema: z.ZodType<number>, compass: 'NS' | 'EW') => (text: string) => {
  const degrees = readDegrees(text, compass);
  return degrees === null
    ? new CellProblem('Write it in decimal degrees, such as 51.5072.')
    : bySchema(schema, degrees);
};
