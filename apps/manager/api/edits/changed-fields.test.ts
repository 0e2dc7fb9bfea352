import { changedFields } from './changed-fields';

test('keeps only what differs, comparing lists by their items', () => {
  const before = { name: 'Acme', phone: '+441', workingDays: [1, 2], holidays: ['2027-01-01'] };
  const after = { name: 'Acme', phone: null, workingDays: [1, 2], holidays: [] };
  expect(changedFields(before, after)).toEqual({ phone: null, holidays: [] });
});

test('sends both coordinates when one moves', () => {
  expect(changedFields({ lat: 1, lng: 2 }, { lat: 1, lng: 3 })).toEqual({ lat: 1, lng: 3 });
  expect(changedFields({ lat: 1, lng: 2 }, { lat: 1, lng: 2 })).toEqual({});
});
