// Writes examples/sample-day.csv: a simulated drive with three stops. Run it with `npx tsx`.
import { MINUTE, SECOND, toIso } from '@field-team-tracker/core/time';
import { writeFileSync } from 'node:fs';
import { seededRandom } from '../apps/server/src/simulator/random';
import { Traveller } from '../apps/server/src/simulator/traveller';

const STOPS = [
  { column: 11, row: 7, minutes: 25 },
  { column: 3, row: 19, minutes: 12 },
  { column: -9, row: 11, minutes: 35 },
  { column: -5, row: -3, minutes: 0 },
];

const town = { lat: 52.48, lng: -1.9 };
const traveller = new Traveller(town, seededRandom(1), { column: 0, row: 0 }, Date.UTC(2026, 5, 1, 8));
const pings = STOPS.flatMap(({ minutes, ...junction }) => [
  ...traveller.driveTo(junction),
  ...(minutes ? traveller.restUntil(traveller.now + minutes * MINUTE) : []),
]);

const rows = pings.map(({ t, lat, lng, accuracyM, speedMps }) =>
  [toIso(t - (t % SECOND)), lat.toFixed(6), lng.toFixed(6), accuracyM, speedMps].join(),
);
const file = new URL('../examples/sample-day.csv', import.meta.url);
writeFileSync(file, ['t,lat,lng,accuracyM,speedMps', ...rows, ''].join('\n'));
