import fc from 'fast-check';
import { withField } from '../support/requests';

const base64 = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

const TEXTS = [
  '',
  ' ',
  'a\0b',
  'a\ud800',
  '\udfff',
  '%',
  '\'"\\',
  '=1+1',
  '😀'.repeat(80),
  'ﷺ'.repeat(80),
  '\u0301',
];
const NAMES = ['__proto__', 'constructor', 'null', 'x'.repeat(65), 'x'.repeat(5000)];
const NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308, 5e-324];
const SHAPES = [null, true, false, [], {}, [[]], [null], { length: 9 }];
const DATES = ['0000-01-01', '9999-12-31', '1970-01-01', '2999-12-31', '2026-02-30'];
const INSTANTS = DATES.flatMap((date) => [`${date}T00:00:00+23:59`, `${date}T23:59:59.9999999999-23:59`]);
const CURSORS = [2 ** 53 - 1, -1, 1e30, 'a\0', '\ud800', ''].flatMap((value) =>
  [[value], [value, value], ['a', value], [value, 1], [value, 'a', 1], ['a', 'a', value]].map(base64),
);

/** Odd values of the field's own sort, which get furthest. */
function oddValuesFor(name, value) {
  if (name === 'cursor') return CURSORS;
  if (name === 'timeZone') return ['+23:59', 'Etc/GMT-14', 'utc', 'Factory', ...TEXTS];
  if (typeof value === 'number') return NUMBERS;
  if (/^\d{4}-\d\d-\d\dT/.test(value)) return INSTANTS;
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return DATES;
  if (Array.isArray(value)) return oddValuesFor('', value[0] ?? DATES[0]).map((item) => [item, item]);
  if (typeof value !== 'object') return [...TEXTS, ...NAMES];
  return Object.entries(value).flatMap(([key, inner]) =>
    oddValuesFor(key, inner).map((odd) => ({ ...value, [key]: odd })),
  );
}

const anything = fc.oneof(
  fc.constantFrom(...TEXTS, ...NAMES, ...NUMBERS, ...SHAPES, ...INSTANTS),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

const JSON_TYPE = 'application/json';
const RAW_BODIES = [
  ...['', '{}', 'null', '[]', '{', '{"__proto__":{}}', '{"lat":1e999}', '['.repeat(9999)].map((body) => [
    JSON_TYPE,
    body,
  ]),
  ...['text/plain', 'text/csv', 'multipart/form-data', 'nonsense', ''].map((type) => [type, 'name\n{}']),
];

const withBody = (type, body) => (request) => ({ ...request, body, headers: { 'content-type': type } });
const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
const setting = (field) => (value) => (request) =>
  withField(request, field, field.part === 'body' ? value : asText(value));

/** Ways to spoil a valid request: each field with each odd value of its sort, then a seeded sample of anything. */
export function spoilersOf(route, valid) {
  const spoilers = route.fields.flatMap((field) =>
    oddValuesFor(field.name, valid[field.part][field.name]).map(setting(field)),
  );
  if (route.method !== 'GET') spoilers.push(...RAW_BODIES.map((raw) => withBody(...raw)));
  const arbitraries = route.fields.map((field) => anything.map(setting(field)));
  if (route.takesBody) arbitraries.push(anything.map((body) => withBody(JSON_TYPE, JSON.stringify(body))));
  if (arbitraries.length === 0) return spoilers;
  return [...spoilers, ...fc.sample(fc.oneof(...arbitraries), { seed: 1, numRuns: 3 * arbitraries.length })];
}

const cell = fc.constantFrom(
  ...TEXTS,
  ...DATES,
  'Ann',
  'A1',
  '+33123456789',
  'lead',
  '10',
  '1e999',
  '"',
  '\r',
);
const header = fc.constantFrom(
  'name,phone,code',
  'name,address,follow_up',
  'name,lat,lng',
  'name,name,__proto__',
);
const table = fc
  .tuple(
    header,
    fc.array(fc.oneof(fc.array(cell, { maxLength: 4 }), fc.tuple(cell, fc.constant('+33123456789'), cell))),
  )
  .map(([first, rows]) => [first, ...rows].join('\n'));

export const anyFile = fc.oneof(
  fc.uint8Array({ maxLength: 300 }).map((bytes) => Buffer.from(bytes)),
  { weight: 3, arbitrary: table.map((text) => Buffer.from(text)) },
  fc
    .tuple(table, fc.constantFrom('latin1', 'utf16le'))
    .map(([text, encoding]) => Buffer.from(text, encoding)),
  fc.tuple(table, fc.uint8Array()).map(([text, bytes]) => Buffer.concat([Buffer.from(text), bytes])),
);
