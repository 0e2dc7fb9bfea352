import { describeVisit } from './describe-visit';

const visit = {
  customerId: 'c',
  minutes: 10,
  minDistanceM: 80.4,
  minutesInRadius: null,
  visitRadiusM: 150,
  minVisitMinutes: 3,
};

test.each([
  [{ verdict: 'verified' }, 'Verified', '10 min · 80 m', null],
  [
    { verdict: 'verified', minutes: 65, minutesInRadius: 1 },
    'Verified',
    '1 h 5 min · 80 m',
    'Seen within 150 m for only 1 min of it.',
  ],
  [{ verdict: 'ongoing', minutes: null }, 'Ongoing', 'ongoing · 80 m', null],
  [
    { verdict: 'too_far', minDistanceM: 1240 },
    'Unverified',
    '10 min · 1.2 km',
    'Too far: never within 150 m of the customer.',
  ],
  [
    { verdict: 'too_far', minDistanceM: 400, pinMoved: true },
    'Unverified',
    '10 min · 400 m',
    expect.stringContaining('The pin has since been changed'),
  ],
  [{ verdict: 'too_short', minutes: 2 }, 'Unverified', '2 min · 80 m', 'Too short: under 3 min.'],
  [
    { verdict: 'no_gps', minDistanceM: null },
    'Unverified',
    '10 min',
    'No usable GPS position during the visit.',
  ],
  [
    { verdict: 'location_unknown', minDistanceM: null },
    'Location unknown',
    '10 min',
    expect.stringContaining('no map pin'),
  ],
])('%j', (facts, label, measures, reason) => {
  expect(describeVisit({ ...visit, ...facts })).toMatchObject({ label, measures, reason });
});
