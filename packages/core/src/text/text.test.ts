import { expect, test } from 'vitest';
import { foldCode, foldText, formatKm } from '.';

test.each([
  ['  Zoë   MÜLLER ', 'zoe muller'],
  ['Straße Łódź Ærø', 'strasse lodz aero'],
  ['İSTANBUL ılık', 'istanbul ilik'],
  ['O’Brien', "o'brien"],
])('%s is searched as %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('codes ignore case, and keep leading zeros', () => {
  expect([' Ab1 ', '007'].map(foldCode)).toEqual(['ab1', '007']);
});

test('half a unit always rounds up', () => {
  expect([formatKm(1005, 2), formatKm(1004, 2), formatKm(1450, 1), formatKm(0, 1)]).toEqual([
    '1.01',
    '1.00',
    '1.5',
    '0.0',
  ]);
});
