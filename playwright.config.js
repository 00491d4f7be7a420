import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { getLaunchOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), 4),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testIgnore: 'e2e/screens/**' },
    { name: 'screens', testMatch: 'e2e/screens/*.spec.js', timeout: 300_000 },
  ],
});
