import { expect, test } from 'vitest';
import { searchFor } from './search';

const finds = (typed) => searchFor(typed)('cafe emile e7', '+442079460018');

test.each([
  'Émile, café',
  'E7',
  '7946 0018',
  '020 7946',
  '+44 (0)20 7946',
  '0044 20',
  '\u202a020‑7946\u202c',
])('finds a record by %j', (typed) => expect(finds(typed)).toBe(true));

test.each(['emile shop', '946', '021 7946'])('does not find it by %j', (typed) =>
  expect(finds(typed)).toBe(false),
);
