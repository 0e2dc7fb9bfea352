import { describe, expect, test } from 'vitest';
import { parseRecording } from './parse-recording';

const NINE = Date.parse('2026-06-01T09:00:00Z');
const PINGS = [
  { t: NINE, lat: 10, lng: 20.5, accuracyM: 8, speedMps: 1.4 },
  { t: NINE + 1500, lat: -10.25, lng: 0, accuracyM: null, speedMps: null },
];

describe('CSV', () => {
  const HEADER = 't,lat,lng,accuracyM,speedMps';
  const [FIRST, SECOND] = [
    '2026-06-01T09:00:00Z,10,20.5,8,1.4',
    '2026-06-01T11:00:01.500+02:00,-10.25,0,,-1',
  ];

  test.each([
    ['a clean file', `${HEADER}\n${FIRST}\n${SECOND}\n`],
    ['a byte-order mark, CRLF and blank rows', `\uFEFF${HEADER}\r\n${FIRST}\r\n\r\n,,,,\r\n${SECOND}\r\n`],
    ['semicolons and spaces', `${HEADER}\n${FIRST}\n\n${SECOND}\n`.replaceAll(',', '; ')],
    ['rows out of order and repeated', `${HEADER}\n${SECOND}\n${FIRST}\n${SECOND}`],
  ])('reads %s', (_, text) => {
    expect(parseRecording(text, 'csv')).toEqual(PINGS);
  });

  test('finds columns by name, and needs only the time and place', () => {
    expect(parseRecording('LNG,Lat,t\n0,-10.25,2026-06-01T09:00:01.5Z', 'csv')).toEqual([PINGS[1]]);
  });

  test.each([
    ['', 'Missing: t, lat, lng'],
    ['t,lat,lon', 'Missing: lng'],
    [HEADER, 'no track points'],
    [`${HEADER}\n${FIRST}\n2026-06-01 09:00,10,20`, 'Row 3: the time must be written with its zone'],
    [`${HEADER}\n2026-06-01T09:00:00Z,,20`, 'Row 2: the latitude must be a number'],
    [`${HEADER}\n2026-06-01T09:00:00Z,10,181`, 'Row 2: the longitude must be a number from -180 to 180'],
    [`${HEADER}\n2026-06-01T09:00:00Z,10,20,good`, 'Row 2: the accuracy must be a number'],
    [`${HEADER}\n2026-06-01T09:00:00Z,10,5,20,5,8,0`, 'Row 2: there are more values than columns'],
    [`${HEADER}\n"${FIRST}`, 'Row 2: a quotation mark'],
  ])('says what is wrong with %j', (text, message) => {
    expect(() => parseRecording(text, 'csv')).toThrow(message);
  });
});

describe('GPX', () => {
  const gpx = (...segments) =>
    `<?xml version="1.0"?><gpx><trk>${segments.map((points) => `<trkseg>${points}</trkseg>`).join('')}</trk></gpx>`;
  const first = (inner) => `<trkpt lat="10" lon="20.5"><time>2026-06-01T09:00:00Z</time>${inner}</trkpt>`;
  const SECOND = '<trkpt lat="-10.25" lon="0"><time>2026-06-01T09:00:01.500</time></trkpt>';

  test.each([
    '<speed>1.4</speed><extensions><accuracy>8</accuracy></extensions>',
    '<extensions><a:accuracy>8</a:accuracy><b:TrackPointExtension><b:speed>1.4</b:speed></b:TrackPointExtension></extensions>',
  ])('reads every segment, and speed and accuracy from %s', (inner) => {
    expect(parseRecording(`\uFEFF${gpx(SECOND, '', first(inner))}`, 'gpx')).toEqual(PINGS);
  });

  test.each([
    [gpx(''), 'no track points'],
    [gpx(`${SECOND}<trkpt lat="1" lon="2"/>`), 'Track point 2: the time'],
    [gpx(SECOND).slice(0, -20), 'not well-formed GPX'],
  ])('says what is wrong with %j', (text, message) => {
    expect(() => parseRecording(text, 'gpx')).toThrow(message);
  });
});
