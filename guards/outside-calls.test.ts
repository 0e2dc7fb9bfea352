import { readFileSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { expect, test } from 'vitest';
import { inRoot } from '../scripts/lib/run.js';
import { shippedCode } from '../scripts/lib/sources.js';

const APP = 'apps/manager';

const filesWith = (pattern) =>
  shippedCode(APP)
    .filter((file) => pattern.test(readFileSync(file, 'utf8')))
    .map((file) => relative(inRoot(APP), file).replaceAll(sep, '/'));

test('the app never asks Expo, Apple or Google for a push token', () => {
  const remotePush =
    /getExpoPushToken|getDevicePushToken|AutoServerRegistration|AutoRegistration|ServerRegistrationModule|subscribeToTopic/;
  expect(filesWith(remotePush)).toEqual([]);
});

test('each library that could call out is reached through one file, which keeps it from doing so', () => {
  expect(filesWith(/(from |require\(|import[ (])['"]expo-notifications/)).toEqual([
    'platform/push/notifications.ts',
  ]);
  expect(filesWith(/['"]@react-native-community\/netinfo/)).toEqual(['api/reachability.ts']);
});

test('the app never asks a browser for its location', () => {
  expect(filesWith(/geolocation|\.locate\(/)).toEqual([]);
});
