import { describe, expect, test } from 'vitest';
import { readEmployees, reviewCustomers, reviewEmployees, summarise } from '.';
import { bytesOf, customersIn } from './files.fixture';

const followUps = (...dates) =>
  customersIn(['name;follow_up', ...dates.map((date) => `A;${date}`)].join('\n'));

describe('dates', () => {
  test.each([
    '2027-03-04',
    '2027/3/4',
    '20270304',
    '4 Mar 2027',
    '04-Mar-27',
    'Thursday, March 4th, 2027',
    '2027-03-04 00:00:00',
    '2027-03-04T00:00:00.000Z',
  ])('%s is 4 March', (text) => {
    expect(followUps(text).values).toMatchObject([{ follow_up: '2027-03-04' }]);
  });

  test.each([
    ['25.03.2027', '2027-04-03'],
    ['3/25/27 12:00 AM', '2027-03-04'],
  ])('%s settles the order of its column', (proof, date) => {
    expect(followUps('03/04/2027', proof).values).toMatchObject([
      { follow_up: date },
      { follow_up: '2027-03-25' },
    ]);
  });

  test.each([
    [['03/04/2027'], /either way round.*YYYY-MM-DD/],
    [['03/04/2027', '2027-03-25', '05/05/2027', '25 Mar 2027'], /either way round/],
    [['03/04/2027', '25/03/2027', '03/25/2027'], /either way round/],
    [['2027-02-30'], /not a date/],
    [['4 Mar'], /not a date/],
    [['46450'], /as a number/],
  ])('the first of %j is skipped', (dates, reason) => {
    expect(followUps(...dates).skipped).toEqual([{ row: 2, reason: expect.stringMatching(reason) }]);
  });

  test('a short year that the column shows may come first is not taken for the day', () => {
    const { values, skipped } = followUps('27-03-25', '27-03-04');
    expect(values).toEqual([]);
    expect(skipped).toEqual([2, 3].map((row) => ({ row, reason: expect.stringMatching(/day and year/) })));
  });
});

describe('digits that are both a national number and a foreign one', () => {
  const inIndia = (...phones) =>
    customersIn(['name,phone', ...phones.map((phone) => `A,${phone}`)].join('\n'), { country: 'IN' });

  test('are national among national numbers', () => {
    const { values } = inIndia('6591234567', '919876543210', '+971501234567');
    expect(values.map(({ phone }) => phone)).toEqual(['+916591234567', '+919876543210', '+971501234567']);
  });

  test('are skipped when another foreign number has lost its +', () => {
    const { values, skipped } = inIndia('6591234567', '9876543210', '971501234567', '65912 34567');
    expect(skipped).toEqual([{ row: 2, reason: expect.stringMatching(/\+916591234567 or \+6591234567/) }]);
    expect(values.map(({ phone }) => phone)).toEqual(['+919876543210', '+971501234567', '+916591234567']);
  });
});

test.each(['#REF!,', '#N/A,', 'Shop,#VALUE!', 'Shop,Err:509'])(
  'a failed formula in %s skips its row',
  (row) => {
    expect(customersIn(`name,address\n${row}\n#1 Shop,#12`)).toMatchObject({
      skipped: [{ row: 2, reason: expect.stringMatching(/saved an error/) }],
      values: [{ name: '#1 Shop', address: '#12' }],
    });
  },
);

describe('customers', () => {
  test.each([
    ['53,8;-1,55', 53.8, -1.55],
    ['53.8°;−1.55', 53.8, -1.55],
    ['33.9 S;18.4° E', -33.9, 18.4],
    ['0;32.5', 0, 32.5],
    ['0;0', null, null],
  ])('the pin %s', (cells, lat, lng) => {
    expect(customersIn(`name;lat;lng\nA;${cells}`).values).toMatchObject([{ lat, lng }]);
  });

  test.each([
    ['A,9.19E+11,,,', /spreadsheet's number format/],
    ['A,,hot,,', /Tag “hot”: Choose lead/],
    ['A,,,53.8,', /Longitude is missing/],
    ['A,,,91,0', /-90 to 90/],
    [`${'x'.repeat(81)},,,,`, /at most 80/],
    [',123,hot,,', /Name is missing.*Phone.*Tag/],
  ])('the row %s is skipped', (row, reason) => {
    const { values, skipped } = customersIn(`name,phone,tag,lat,lng\n${row}`);
    expect([values, skipped]).toEqual([[], [{ row: 2, reason: expect.stringMatching(reason) }]]);
  });

  test("a country column wins over the device's country", () => {
    const { values } = customersIn('name,phone,country\nA,01 23 45 67 89,France\nB,020 7946 0018,');
    expect(values.map((row) => row.phone)).toEqual(['+33123456789', '+442079460018']);
  });

  test('duplicates are kept with a warning, and an unknown assignee is skipped', () => {
    const draft = customersIn(
      'name,phone,assignee_code\nCafé,020 7946 0018,e1\nBeta,,\nbeta,,\nBeta,020 7946 0018 x12,\nGamma,,E9',
    );
    const company = {
      employees: [{ code: 'E1', active: true }],
      customers: [{ name: 'CAFE', phone: '+442079460018' }],
    };
    expect(summarise(reviewCustomers(draft, company), 0)).toMatchObject({
      valid: 4,
      skipped: [{ row: 6, reason: expect.stringMatching(/No employee/) }],
      warnings: [
        { row: 2, reason: expect.stringMatching(/existing customer/) },
        { row: 4, reason: expect.stringMatching(/row 3/) },
        { row: 5, reason: expect.stringMatching(/extension 12/) },
      ],
    });
  });
});

describe('employees', () => {
  const read = (...rows) =>
    readEmployees(bytesOf(['name,phone,code', ...rows].join('\n')), { country: 'GB' });

  test('codes are text, and the first row with a code keeps it', () => {
    const rows = ['007', '7', '007', 'e1', '1.23E+11', ''].map((code) => `A,020 7946 0018,${code}`);
    const result = summarise(reviewEmployees(read(...rows), ['E1']), 0);
    expect(result.preview.map((row) => row.code)).toEqual(['007', '7']);
    expect(result.skipped).toEqual([
      { row: 4, reason: expect.stringMatching(/Row 2 already/) },
      { row: 5, reason: expect.stringMatching(/existing employee/) },
      { row: 6, reason: expect.stringMatching(/number format/) },
      { row: 7, reason: 'Code is missing.' },
    ]);
  });

  test("a spreadsheet's guards come off, and other apostrophes stay", () => {
    const { rows } = read("'=1+1,'+442079460018,'@A1", '\'t Hart,020 7946 0018,="007"');
    expect(rows.map((row) => row.values)).toEqual([
      { name: '=1+1', phone: '+442079460018', code: '@A1' },
      { name: "'t Hart", phone: '+442079460018', code: '007' },
    ]);
  });
});
