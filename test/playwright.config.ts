import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { APP_URL } from './e2e/support/addresses.ts';
import { DEFAULT_POSITION } from './support/factories.ts';

export default defineConfig({
  outputDir: '.output/playwright',
  globalSetup: ['./support/global-setup.ts', './e2e/support/export-preview.ts'],
  fullyParallel: true,
  // Each worker runs its own server, database and browser.
  workers: Math.min(availableParallelism(), 4),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    geolocation: { latitude: DEFAULT_POSITION.lat, longitude: DEFAULT_POSITION.lng },
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'screenshots' },
    { name: 'bench', testDir: 'bench/app' },
  ],
});
