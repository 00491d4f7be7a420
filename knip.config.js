export default {
  entry: [
    'metro.config.cjs',
    'src/**/*.web.js',
    '**/*.test.js',
    'public/offline.js',
    'supabase/functions/*/index.js',
    'supabase/functions/run-code/thread.js',
    'bench/*.bench.js',
    'dev/{analyse,seed}.js',
    'dev/seed/[0-9]*.js',
    'dev/testing/functionHost.js',
  ],
  ignoreDependencies: [
    // Deno's `npm:` imports.
    'npm',
    // knip expects it in every Expo app.
    'expo-updates',
    // Named as text in jest.config.js.
    '@babel/plugin-transform-modules-commonjs',
    // scripts/faceWeights.js reads their files.
    '@tensorflow/tfjs-backend-wasm',
    '@vladmandic/face-api',
  ],
  ignoreUnresolved: ['babel-jest'],
};
