const PURE_TESTS = [
  '<rootDir>/src/(domain|utils|config)/**/*.test.js',
  '<rootDir>/(supabase/functions|scripts)/**/*.test.js',
];

const inNode = {
  testEnvironment: 'node',
  transform: {
    '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }],
  },
};

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/src/(domain|utils|config)/'],
  setupFiles: ['<rootDir>/dev/testing/phoneSetup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(.*react-native|.*expo|@react-navigation|@sentry|standard-navigation))',
  ],
});

export default {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    { ...inNode, displayName: 'rules', testMatch: PURE_TESTS },
    onPhone('ios'),
    onPhone('android'),
    {
      ...inNode,
      displayName: 'backend',
      testMatch: ['<rootDir>/supabase/tests/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/backendSetup.js'],
    },
  ],
};
