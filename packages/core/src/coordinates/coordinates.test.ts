import { expect, test } from 'vitest';
import { readCoordinates } from '.';

test.each([
  '51.5075, -0.1275',
  '51.5075,-0.1275',
  '51.5075 -0.1275',
  '(51.5075, −0.1275)',
  'geo:51.5075,-0.1275',
  '51,5075; -0,1275',
  '51,5075, -0,1275',
  '51.5075° N, 0.1275° W',
  '51.5075n 0.1275w',
  '51°30\'27.0"N 0°07\'39.0"W',
  '51° 30′ 27″ N, 0° 7′ 39″ W',
])('%s is a place in London', (typed) => {
  expect(readCoordinates(typed)).toEqual({
    lat: expect.closeTo(51.5075, 6),
    lng: expect.closeTo(-0.1275, 6),
  });
});

test.each([
  '12, 5',
  '51,5',
  '1 High St, Leeds',
  '91.0, 10.0',
  '0.1275 W, 51.5075 N',
  '1.5, 2.5, 3.5',
  '12 N, 5 E',
])('%s is not read as coordinates', (typed) => {
  expect(readCoordinates(typed)).toBeNull();
});
