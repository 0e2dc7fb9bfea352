import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, toE164 } from '.';

test.each([
  ['020 7946 0018', 'GB', '+442079460018'],
  ['2079460018', 'GB', '+442079460018'],
  ['442079460018', 'GB', '+442079460018'],
  ['442079460018', 'US', '+442079460018'],
  ['442079460018', undefined, '+442079460018'],
  ['442079460018.0', 'GB', '+442079460018'],
  ['0044 20 7946 0018', 'US', '+442079460018'],
  ['011 44 20 7946 0018', 'FR', '+442079460018'],
  ['+44 (0)20 7946 0018', 'IN', '+442079460018'],
  ['(+44) 20-7946-0018', undefined, '+442079460018'],
  ['\u202a+44\u00a020\u00a07946\u20110018\u202c', 'GB', '+442079460018'],
  ['tel:+442079460018', 'XX', '+442079460018'],
  ['0113 496 0018', 'GB', '+441134960018'],
  ['07700 900123', 'GB', '+447700900123'],
  ['(415) 555-0123', 'US', '+14155550123'],
  ['91234 56789', 'IN', '+919123456789'],
  ['919123456789', 'IN', '+919123456789'],
  ['4915123456789', 'DE', '+4915123456789'],
  ['31 98765 4321', 'BR', '+5531987654321'],
  ['02 1234 5678', 'IT', '+390212345678'],
])('reads %s in %s', (typed, country, phone) => {
  expect(toE164(typed, country)).toEqual({ ok: true, phone });
});

test('sets an extension apart', () => {
  expect(toE164('415-555-0123 x12', 'US')).toEqual({ ok: true, phone: '+14155550123', extension: '12' });
});

test.each([
  [' ', 'GB', /Enter a phone/],
  ['9.19E+11', 'IN', /spreadsheet/],
  ['4,42079E+11', 'DE', /spreadsheet/],
  ['020 7946 001', 'GB', /not a phone number in GB/],
  ['12345', 'DE', /not a phone number in DE/],
  ['call 020 7946 0018', 'GB', /not a phone number/],
  ['020 7946 0018 / 020 7946 0019', 'GB', /not a phone number/],
  ['020 7946 0018', undefined, /country code/],
  ['4791234567', 'US', /\+14791234567 or \+4791234567/],
  ['-3012345', 'DE', /minus signs/],
  ['+44 20', 'GB', /number of digits/],
  ['33123456789', 'DE', /\+4933123456789 or \+33123456789/],
])('refuses %s in %s', (typed, country, reason) => {
  expect(toE164(typed, country)).toEqual({ ok: false, reason: expect.stringMatching(reason) });
});

test('a number that is shown reads back the same in any country', () => {
  const typed = fc.stringMatching(/^[+0(]?[\d -]{6,14}$/);
  const country = fc.constantFrom('GB', 'US', 'IN', 'DE', 'BR');
  fc.assert(
    fc.property(typed, country, country, (text, first, second) => {
      const reading = toE164(text, first);
      if (!reading.ok) return;
      expect(toE164(formatPhone(reading.phone), second)).toEqual(reading);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
