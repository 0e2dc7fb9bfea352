import { describe, expect, test } from 'vitest';
import { readCustomers } from '.';
import { bytesOf, customersIn } from './files.fixture';

const CLEAN = 'name,phone,address,tag\nZoë,+442079460018,"1 High St, Leeds",active\nAcme,,,lead\n';

test.each([
  ['a mark, CRLF and blank rows', `\uFEFF${CLEAN.replaceAll('\n', '\r\n\r\n')},,,\r\n`],
  ['mixed line ends', CLEAN.replace('\n', '\r\n').replace('active\n', 'active\r')],
  ['semicolons', 'name;phone;address;tag\nZoë;020 7946 0018;1 High St, Leeds;Active\nAcme;;;'],
  ['tabs', 'name\tphone\taddress\ttag\nZoë\t020 7946 0018\t1 High St, Leeds\tactive\nAcme'],
  ['a sep= line', 'sep=|\nname|phone|address|tag\nZoë|442079460018|1 High St, Leeds|active\nAcme|||'],
  ['a title', `Customers,,,\nCompany:,Example Ltd,,\n\n${CLEAN}`],
  [
    'loose headers',
    'Status,Notes, Name ,MOBILE No.,Address *\nactive,x,Zoë,2079460018,"1 High St, Leeds"\n,y,Acme,,',
  ],
  [
    'spaces before quotes',
    'name, phone, address, tag\nZoë, "+442079460018", "1 High St, Leeds" , active\nAcme',
  ],
  ['an address on two lines', CLEAN.replace(', Leeds', '\r\nLeeds')],
  ['words for no value', CLEAN.replace('Acme,,,', 'Acme,N/A,NULL,')],
  ['a repeated header', CLEAN.replace('Acme', 'name,phone,address,tag\nAcme')],
  ['a code fence', `\`\`\`csv\n${CLEAN}\`\`\`\n`],
  [
    'split names and addresses',
    'First name,Surname,tel,street,city,tag\nZoë,,02079460018,1 High St,Leeds,active\n,Acme',
  ],
])('a file with %s reads as the clean one', (_, text) => {
  const { values, skipped, warnings } = customersIn(text);
  expect(values).toMatchObject([
    { name: 'Zoë', phone: '+442079460018', address: '1 High St, Leeds', tag: 'active' },
    { name: 'Acme', phone: null, address: null, tag: 'lead' },
  ]);
  expect([skipped, warnings]).toEqual([[], []]);
});

test('rows are numbered as a spreadsheet shows them', () => {
  const { skipped } = customersIn('sep=;\nMy list\n\nname;address\nA;"two\nlines"\n\n;nameless');
  expect(skipped).toEqual([{ row: 6, reason: 'Name is missing.' }]);
});

test('a row with more cells than the header, or of totals, is skipped', () => {
  const { values, skipped } = customersIn('name,address\nAcme,1 High St, Leeds\nTotal,x\nBeta,x,,\nTotal: 3');
  expect(values.map((row) => row.name)).toEqual(['Total', 'Beta']);
  expect(skipped).toEqual([
    { row: 2, reason: expect.stringMatching(/quotation marks/) },
    { row: 5, reason: expect.stringMatching(/totals/) },
  ]);
});

test('rows caught between two stray quotation marks are pointed out', () => {
  const { warnings } = customersIn('name,address\nA,"x\nB,y\nC,z"\nD,w');
  expect(warnings).toEqual([{ row: 2, reason: expect.stringMatching(/several lines/) }]);
});

describe('columns', () => {
  const FOREIGN = 'Kundenliste, März\nKunde;Ort;Ort;\nAcme;Ulm, Mitte;Bonn;x\nBeta;Kiel;Jena;y';

  test('unknown headers are listed for the user to choose from', () => {
    const { layout, values } = customersIn(FOREIGN);
    expect(layout).toMatchObject({ columns: ['Kunde', 'Ort', 'Ort (3)', 'Column 4'], unmapped: ['name'] });
    expect(values).toEqual([]);
  });

  test('a choice wins over a guess, and an empty one leaves the field out', () => {
    expect(customersIn(FOREIGN, { chosen: { name: 'Kunde', address: 'Ort (3)' } }).values[0]).toMatchObject({
      name: 'Acme',
      address: 'Bonn',
    });
    expect(customersIn(CLEAN, { chosen: { phone: '' } }).values[0].phone).toBeNull();
    expect(() => customersIn(CLEAN, { chosen: { phone: 'Fax' } })).toThrow(/no column “Fax”/);
  });

  test("another program's status is not taken for the tag", () => {
    expect(customersIn('name,status\nAcme,warm').values).toMatchObject([{ tag: 'lead' }]);
  });

  test('an address keeps the town that has a column of its own, once', () => {
    const file = 'Name,Address,City,Postcode\nA,1 Leeds Rd,Leeds,LS1 4AP\nB,"2 Mill Lane, York",York,';
    expect(customersIn(file).values).toMatchObject([
      { address: '1 Leeds Rd, Leeds, LS1 4AP' },
      { address: '2 Mill Lane, York' },
    ]);
    expect(customersIn('name,address,area\nA,5 Hill Rd,Bandra').values[0].address).toBe('5 Hill Rd, Bandra');
    expect(customersIn('name,address,region\nA,5 Hill Rd,Sales 2').values[0].address).toBe('5 Hill Rd');
  });

  test('of several phone columns, each row takes the first that is filled', () => {
    const file = 'Name,Mobile,Phone\nA,07400 123456,020 7946 0018\nB,07400 123457,N/A\nC,,';
    const phones = (options) => customersIn(file, options).values.map(({ phone }) => phone);
    expect(customersIn(file).layout.mapping.phone).toBe('Phone or Mobile');
    expect(phones()).toEqual(['+442079460018', '+447400123457', null]);
    expect(phones({ chosen: { phone: 'Phone' } })).toEqual(['+442079460018', null, null]);
  });

  test('a file may have one column', () => {
    expect(customersIn('Our list\nname\nAcme\nCustomer').values).toMatchObject([
      { name: 'Acme' },
      { name: 'Customer' },
    ]);
  });
});

test.each([
  ['Windows-1252', Buffer.from('name\nZoë', 'latin1'), /CSV UTF-8/],
  ['UTF-16', Buffer.from('\uFEFFname\nZoe', 'utf16le'), /CSV UTF-8/],
  ['UTF-16 with no mark', Buffer.from('name\nZoe', 'utf16le'), /CSV UTF-8/],
  ['a workbook', Buffer.from('PK\x03\x04\x14\x00\x06\x00'), /CSV UTF-8/],
  ['nothing', bytesOf(' \n'), /no header/],
  ['no header', bytesOf('Acme,020 7946 0018\nBeta,020 7946 0019'), /Row 1 holds values/],
  ['an unclosed quotation mark', bytesOf('name,address\nA,x\nB,"y\nC,z'), /Row 3 has a quotation mark/],
  ['a stray quotation mark', bytesOf('name,address\n"Joe\'s" Diner,x\nB,"y"'), /Row 2 has a quotation mark/],
  ['5,001 rows', bytesOf(`name\n${'A\n'.repeat(5001)}`), /5,000 rows/],
  ['over 2 MB', new Uint8Array(2 * 1024 * 1024 + 1), /2 MB/],
  ['1,001 columns', bytesOf(`name${',x'.repeat(1000)}`), /1,000 columns/],
])('a file of %s is refused with the cause', (_, bytes, message) => {
  expect(() => readCustomers(bytes)).toThrow(message);
});

test('blank rows do not count towards the limit', () => {
  expect(customersIn(`name\n${'A\n\n'.repeat(5000)}`).values).toHaveLength(5000);
});
