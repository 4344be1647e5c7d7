import { availableParallelism } from 'node:os';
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
    // Each file has its own server and database. Isolation would only repeat the slow imports.
    isolate: false,
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
