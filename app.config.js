import { appIdentity } from './scripts/support/appIdentity.js';
import { colors } from './src/styles/brand.js';

const { appId, pathPrefixes } = appIdentity(process.env);
const webOrigin = process.env.EXPO_PUBLIC_WEB_ORIGIN?.trim();
// Phones open an app from a web link only over HTTPS.
const linkHost = webOrigin?.startsWith('https://') ? new URL(webOrigin).hostname : undefined;

const cameraPermission =
  'Foothold uses the camera for your intro video, interview answers and identity photos.';
const microphonePermission = 'Foothold uses the microphone for your videos and spoken answers.';

export default {
  name: 'Foothold',
  slug: 'foothold',
  description: 'Jobs, video interviews and skill assessments. Show what you can do.',
  version: '1.0.0',
  scheme: 'foothold',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.canvas,
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.canvas },
    blockedPermissions: [
      'ACCESS_FINE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: pathPrefixes.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
      },
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: colors.canvas },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: colors.canvas }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    [
      'expo-audio',
      { microphonePermission, enableBackgroundPlayback: false, enableBackgroundRecording: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Foothold uses your location once, to find the city to search for jobs in.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-status-bar',
    'expo-video',
    // The plugin uploads source maps, and fails a build that has no Sentry account.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native'] : []),
  ],
};
