import { execFileSync } from 'node:child_process';
import { appIdentity } from './support/appIdentity.js';
import { linkAssociations } from './support/linkAssociations.js';

const settings = {
  EXPO_PUBLIC_WEB_ORIGIN: 'https://jobs.example.com',
  FOOTHOLD_APP_ID: 'com.example.jobs',
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERT_SHA256: 'aa:bb, CC:DD',
};

let ios;
let android;
let config;

beforeAll(() => {
  const env = { ...process.env, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  config = JSON.parse(execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env }));
  ios = config._internal.modResults.ios;
  android = config._internal.modResults.android.manifest.manifest;
});

test('both apps and the site name the same app', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'com.example.jobs',
    'com.example.jobs',
  ]);
  const files = linkAssociations(appIdentity(settings));
  expect(files['apple-app-site-association'].applinks.details).toEqual([
    { appIDs: ['TEAM123456.com.example.jobs'], components: [{ '/': '/a/*' }, { '/': '/r/*' }] },
  ]);
  expect(files['assetlinks.json'][0].target).toMatchObject({
    package_name: 'com.example.jobs',
    sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
  });
});

test('iOS opens both link forms', () => {
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('foothold');
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:jobs.example.com']);
});

test('Android opens both link forms', () => {
  const filters = android.application[0].activity[0]['intent-filter'];
  const linksOf = (filter) => filter.data?.map((entry) => entry.$) ?? [];
  expect(filters.flatMap(linksOf)).toContainEqual({ 'android:scheme': 'foothold' });
  expect(linksOf(filters.find((filter) => filter.$?.['android:autoVerify']))).toContainEqual({
    'android:scheme': 'https',
    'android:host': 'jobs.example.com',
    'android:pathPrefix': '/a/',
  });
});

test('iOS asks only for the camera, the microphone and location in use, and says why', () => {
  const reasons = Object.fromEntries(
    Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
  );
  expect(reasons).toEqual({
    NSCameraUsageDescription: expect.stringContaining('intro video'),
    NSMicrophoneUsageDescription: expect.stringContaining('spoken answers'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('city'),
  });
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('Android asks only for what the app uses', () => {
  const asked = android['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});
