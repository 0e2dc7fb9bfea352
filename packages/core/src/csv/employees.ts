import { employeeFieldsSchema, type EmployeeFields } from '../contract';
import { DIGITS_DROPPED } from '../phone';
import { foldCode } from '../text';
import { bySchema } from './cells';
import { draftRows, review, type Draft } from './draft';
import { CellProblem, quoted } from './errors';
import { phoneReader } from './phones';
import { readSheet, type ImportOptions } from './sheet';

const fields = employeeFieldsSchema.shape;

const readCode = (text: string) =>
  /^\d([.,]\d+)?E\+\d+$/i.test(text) ? new CellProblem(DIGITS_DROPPED) : bySchema(fields.code, text);

export function readEmployees(
  bytes: Uint8Array,
  { country, chosen }: ImportOptions = {},
): Draft<EmployeeFields> {
  const sheet = readSheet('employees', bytes, chosen);
  const readPhone = phoneReader(sheet.rows, () => country);

  return draftRows(sheet, (reader) => {
    const name = reader.required('name', (text) => bySchema(fields.name, text));
    const phone = reader.required('phone', readPhone(reader));
    const code = reader.required('code', readCode);
    return name && phone && code ? { name, phone, code } : null;
  });
}

/** Skips rows whose code an employee or an earlier row has. */
export function reviewEmployees(draft: Draft<EmployeeFields>, takenCodes: string[]) {
  const holders = new Map(takenCodes.map((code) => [foldCode(code), 'An existing employee']));

  return review(draft, ({ code }, row) => {
    const holder = holders.get(foldCode(code));
    if (holder) return { skip: `Duplicate code ${quoted(code)}: ${holder} already has it.` };
    holders.set(foldCode(code), `Row ${row}`);
    return undefined;
  });
}
