import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: join(__dirname, '..'),
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', GOOGLE_MAPS_ANDROID_KEY: 'map-key' },
  },
);
const config = JSON.parse(output);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

it('asks iOS only for location in use and for adding photos, in both languages', () => {
  const used = ['NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryAddUsageDescription'];
  for (const texts of [infoPlist, config.locales.ja.ios, config.locales.en.ios]) {
    expect(
      Object.keys(texts)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(used);
  }
});

it('asks Android only for what the app uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('declares the dialler and the car-navigation app, and passes on the map key', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['tel', 'navicon']);
  const intents = manifest.queries.flatMap(({ intent }) => intent);
  expect(intents.map(({ data }) => data[0].$['android:scheme'])).toEqual(
    expect.arrayContaining(['tel', 'navicon']),
  );
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'map-key' },
  });
});
