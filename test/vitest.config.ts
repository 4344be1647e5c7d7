import path from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '.output/vitest',
  resolve: { alias: { '@': path.join(import.meta.dirname, '../src') } },
  test: {
    include: ['{contract,server,project}/**/*.test.ts'],
    globalSetup: 'support/global-setup.ts',
    setupFiles: 'support/property-setup.ts',
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
