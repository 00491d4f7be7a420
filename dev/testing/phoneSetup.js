import 'react-native-gesture-handler/jestSetup';

process.env.EXPO_PUBLIC_SUPABASE_URL = 'https://project.example.test';
process.env.EXPO_PUBLIC_SUPABASE_KEY = 'publishable-key';
process.env.EXPO_PUBLIC_WEB_ORIGIN = 'https://foothold.example.test';

// createClient requires a WebSocket global, which React Native has and Node 20 lacks. Realtime is not used.
globalThis.WebSocket ??= class {};

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
