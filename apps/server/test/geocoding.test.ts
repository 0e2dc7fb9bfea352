import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { searchNominatim } from '../src/features/geocoding/nominatim';
import { useServer } from './support';

// A stand-in that answers as Nominatim's documentation says: an array, with coordinates as text.
let answer;
let asked;
let logged;
const geocoder = createServer((request, response) => {
  asked.push(new URL(request.url, 'http://stand-in'));
  answer(response);
}).listen(0, '127.0.0.1');
await once(geocoder, 'listening');
const GEOCODER_URL = `http://127.0.0.1:${geocoder.address().port}/nominatim/`;

const server = useServer({ GEOCODER_URL }, { logStream: { write: (line) => logged.push(line) } });
const serverWithNone = useServer();

const ADDRESS = '1 High St & Mill Lane, Leeds #2';
const ranked = (rank) => (response) =>
  response.end(JSON.stringify([{ place_id: 1, lat: '53.7997', lon: '-1.5492', place_rank: rank }]));
const geocode = async (address, on = server) =>
  (await (await on.newCompany()).post('/geocode', { address })).result;

beforeEach(() => {
  asked = [];
  logged = [];
});
afterAll(() => {
  geocoder.closeAllConnections();
  geocoder.close();
});

test.each([26, 30])('a place of rank %i is a result', async (rank) => {
  answer = ranked(rank);
  expect(await geocode(ADDRESS)).toEqual({ lat: 53.7997, lng: -1.5492 });
  expect(asked.map((url) => [url.pathname, Object.fromEntries(url.searchParams)])).toEqual([
    ['/nominatim/search', { q: ADDRESS, format: 'jsonv2', limit: '5' }],
  ]);
});

test.each([
  ['a town', ranked(16)],
  ['a postcode', ranked(25)],
  ['no match', (response) => response.end('[]')],
])('%s is no result', async (_, reply) => {
  answer = reply;
  expect([await geocode(ADDRESS), logged]).toEqual([null, []]);
});

test.each([
  ['the same number in another town', { lat: '51.5072', place_rank: 30 }, null],
  ['a shop in the same building', { lat: '53.7999', place_rank: 30 }, { lat: 53.7997, lng: -1.5492 }],
  ['only the street’s name elsewhere', { lat: '51.5072', place_rank: 26 }, { lat: 53.7997, lng: -1.5492 }],
])('a house that is followed by %s', async (_, second, result) => {
  const house = { lat: '53.7997', lon: '-1.5492', place_rank: 30 };
  answer = (response) => response.end(JSON.stringify([house, { ...house, ...second }]));
  expect(await geocode('1 High St')).toEqual(result);
});

test.each([
  ['a refusal', (response) => response.writeHead(400).end('{"error":{"code":400,"message":"Bad request"}}')],
  ['its own time-out', (response) => response.writeHead(503).end('Query took too long to process.')],
  ['a page', (response) => response.end(`Leeds <html>`)],
  ['a place with no rank', ranked(undefined)],
  ['a redirect', (response) => response.writeHead(302, { location: '/elsewhere' }).end()],
  ['a dropped connection', (response) => response.destroy()],
])('%s is no result, and is logged without the address', async (_, reply) => {
  answer = reply;
  expect(await geocode(ADDRESS)).toBeNull();
  expect(asked).toHaveLength(1);
  expect(logged).toEqual([expect.stringContaining('GEOCODER_URL')]);
  expect(logged[0]).not.toContain('Leeds');
});

test('a geocoder that stalls is given up on', async () => {
  answer = (response) => response.write('[');
  await expect(searchNominatim(GEOCODER_URL, ADDRESS, 50)).rejects.toThrow(/abort/);
});

test('typed coordinates need no geocoder, and nothing else is looked up without one', async () => {
  expect(await geocode('53.7997, -1.5492')).toEqual({ lat: 53.7997, lng: -1.5492 });
  expect(await geocode('0.5 32.5', serverWithNone)).toEqual({ lat: 0.5, lng: 32.5 });
  expect(await geocode(ADDRESS, serverWithNone)).toBeNull();
  expect(asked).toEqual([]);
});
