import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { CsvError, readCustomers, readEmployees } from '.';
import { newCustomerSchema } from '../contract';
import { bytesOf, customersIn } from './files.fixture';

const RUNS = { seed: 1, numRuns: 400 };
const PIECES = [
  'name',
  'phone',
  'code',
  'follow up',
  'lat',
  'sep=',
  ...',,,;\t\n\n\r"\' -/.+07é😀',
  '2027',
  '02079460018',
];
const csvLike = fc.array(fc.constantFrom(...PIECES), { size: 'medium' }).map((pieces) => pieces.join(''));

test("any bytes give a result or the importer's own error", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.uint8Array(), csvLike.map(bytesOf)),
      fc.constantFrom(readCustomers, readEmployees),
      (bytes, read) => {
        try {
          read(bytes, { country: 'GB' });
        } catch (error) {
          expect(error).toBeInstanceOf(CsvError);
        }
      },
    ),
    RUNS,
  );
});

test('every row is either stored as the API would accept it, or skipped with a reason', () => {
  const cell = fc.oneof(fc.constant(''), csvLike, fc.string({ unit: 'grapheme' }));
  const row = fc.tuple(cell, cell, cell).filter((cells) => cells.some((text) => text.trim()));
  fc.assert(
    fc.property(fc.array(row, { minLength: 1 }), fc.constantFrom(',', ';', '\t'), (data, delimiter) => {
      const file = Papa.unparse([['name', 'phone', 'address'], ...data], { delimiter });
      const { rows, values, skipped } = customersIn(file);
      const numbers = [...rows, ...skipped].map((each) => each.row).sort((a, b) => a - b);
      expect(numbers).toEqual(data.map((_, index) => index + 2));
      for (const customer of values) expect(newCustomerSchema.safeParse(customer).error).toBeUndefined();
    }),
    RUNS,
  );
});
