import { execFileSync } from 'node:child_process';
import path from 'node:path';
import permissionTexts from '../config/permissionTexts';

const settings = { APP_ID: 'kr.test.binjari', GOOGLE_MAPS_API_KEY: 'a-key' };
let config, ios, android;

// What `expo prebuild` would write, with every plugin applied.
beforeAll(() => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  config = JSON.parse(execFileSync('node', command, { cwd: path.join(__dirname, '..'), env }));
  ({ ios, android } = config._internal.modResults);
});

test('the Android manifest adds only the permissions that the app uses', () => {
  const kept = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(kept.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_CONTACTS',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('every iOS prompt is in our own words, in both languages', () => {
  const prompts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(prompts)).toEqual(permissionTexts.en);
  expect(Object.keys(config.locales.ko.ios)).toEqual(Object.keys(permissionTexts.en));
});

test('iOS is asked for no push entitlement and no background mode', () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test("the owner's app id and map key reach the build", () => {
  expect(config.ios.bundleIdentifier).toBe(settings.APP_ID);
  expect(config.android.package).toBe(settings.APP_ID);
  expect(config.extra.hasGoogleMapsKey).toBe(true);
  expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'a-key' },
  });
});
