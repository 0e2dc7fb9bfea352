import { XMLParser } from 'fast-xml-parser';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { inRoot } from '../scripts/lib/run.js';

// Anything else fails, so location, advertising-id and call permissions need no list of their own.
const ALLOWED_ON_ANDROID = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

// iOS grants no access to location, tracking or anything else private without a usage description.
const REFUSED_ON_IOS = /UsageDescription|^NSLocation|^UIBackgroundModes$|AdNetwork|Advertising|^GAD/;

const parser = new XMLParser({ ignoreAttributes: false, attributesGroupName: '$', attributeNamePrefix: '' });

const permissionsIn = (manifest) =>
  Object.keys(manifest)
    .filter((tag) => tag.startsWith('uses-permission'))
    .flatMap((tag) => manifest[tag])
    .map(({ $ }) => ({ name: $['android:name'], removed: $['tools:node'] === 'remove' }));

/** Every installed package's manifests, whether the app names the package or another one brings it. */
function libraryManifests() {
  const { packages } = JSON.parse(readFileSync(inRoot('package-lock.json'), 'utf8'));
  return Object.keys(packages)
    .filter((folder) => folder.includes('node_modules/') && !packages[folder].link)
    .filter((folder) => existsSync(inRoot(folder)))
    .flatMap((folder) =>
      readdirSync(inRoot(folder), { recursive: true })
        .filter((file) => file.endsWith('AndroidManifest.xml') && !file.includes('node_modules'))
        .map((file) => `${folder}/${file}`),
    );
}

// The key changes the native project, so both kinds of build are checked.
describe.each(['', 'a-key'])('built with GOOGLE_MAPS_API_KEY=%s', (key) => {
  let android, ios;
  beforeAll(() => {
    const cli = inRoot('node_modules/expo/bin/cli');
    const printed = execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
      cwd: inRoot('apps/manager'),
      env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', GOOGLE_MAPS_API_KEY: key },
    });
    ({ android, ios } = JSON.parse(printed)._internal.modResults);
  });

  test('the app’s Android manifest asks only for reviewed permissions', () => {
    const asked = permissionsIn(android.manifest.manifest).flatMap(({ name, removed }) =>
      removed ? [] : name,
    );
    expect(asked).toContain('android.permission.INTERNET');
    expect(asked.filter((name) => !ALLOWED_ON_ANDROID.includes(name))).toEqual([]);
  });

  test('whatever else a library asks for is blocked in app.config.ts', () => {
    const blocked = permissionsIn(android.manifest.manifest).flatMap(({ name, removed }) =>
      removed ? name : [],
    );
    const asked = libraryManifests().flatMap((file) =>
      permissionsIn(parser.parse(readFileSync(inRoot(file))).manifest).map(({ name }) => ({ file, name })),
    );
    expect(asked.map(({ name }) => name)).toContain('android.permission.POST_NOTIFICATIONS');
    expect(asked.filter(({ name }) => ![...ALLOWED_ON_ANDROID, ...blocked].includes(name))).toEqual([]);
  });

  test('Info.plist asks for nothing private', () => {
    const keys = Object.keys(ios.infoPlist);
    expect(keys).toContain('CFBundleDisplayName');
    expect(keys.filter((name) => REFUSED_ON_IOS.test(name))).toEqual([]);
  });
});
