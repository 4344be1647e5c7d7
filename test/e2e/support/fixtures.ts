import { once } from 'node:events';

import { IMPORT_ACCOUNT_ID } from '@gingham/contract';
import { expect, test as baseTest } from '@playwright/test';
import express from 'express';

import { seedSampleData } from '../../../dev/seed/seed-sample-data.ts';
import { loadGazetteer } from '../../../server/src/places/load-gazetteer.ts';
import { type Backend, startBackend } from '../../support/backend.ts';
import { startSmsGateway } from '../../support/sms-gateway.ts';
import { API_URL, APP_URL } from './addresses.ts';
import { AppDriver } from './app-driver.ts';
import { findChromium } from './chromium.ts';
import { PREVIEW_DIRECTORY } from './export-preview.ts';

interface WorkerFixtures {
  /** Shares the sample spots and the gazetteer between tests. Otherwise each test starts empty. */
  hasSampleData: boolean;
  smsGateway: Awaited<ReturnType<typeof startSmsGateway>>;
  backend: Backend;
  previewPort: number;
}

async function deleteAllRows(backend: Backend) {
  await backend.database.pool.query(`
    DELETE FROM moderation_actions; DELETE FROM reports; DELETE FROM favourites;
    DELETE FROM photos; DELETE FROM spots; DELETE FROM rate_limits;
    DELETE FROM users WHERE id <> '${IMPORT_ACCOUNT_ID}'`);
}

export const test = baseTest.extend<{ app: AppDriver }, WorkerFixtures>({
  hasSampleData: [false, { scope: 'worker', option: true }],

  smsGateway: [
    async ({}, provide) => {
      const gateway = await startSmsGateway();
      await provide(gateway);
      await gateway.stop();
    },
    { scope: 'worker' },
  ],

  backend: [
    async ({ hasSampleData, smsGateway }, provide) => {
      const settings = { PUBLIC_URL: API_URL, SMS_GATEWAY_URL: smsGateway.url };
      const backend = await startBackend(settings);
      if (hasSampleData) {
        const { pool } = backend.database;
        await Promise.all([
          seedSampleData({ apiUrl: backend.server.url, pool }),
          loadGazetteer(pool),
        ]);
      }
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  previewPort: [
    async ({}, provide) => {
      const server = express()
        .use(express.static(PREVIEW_DIRECTORY))
        .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
        .listen(0, '127.0.0.1');
      await once(server, 'listening');
      await provide(server.address().port);
      server.close();
    },
    { scope: 'worker' },
  ],

  launchOptions: async ({ backend, previewPort }, provide) => {
    const resolverRules = [
      `MAP ${new URL(APP_URL).host} 127.0.0.1:${previewPort}`,
      `MAP ${new URL(API_URL).host} ${new URL(backend.server.url).host}`,
      'MAP * ~NOTFOUND',
    ];
    await provide({
      executablePath: findChromium(),

      // A phone app is not subject to CORS, and the production server sends no CORS headers.
      args: ['--disable-web-security', `--host-resolver-rules=${resolverRules.join(',')}`],
    });
  },

  app: [
    async ({ page, backend, hasSampleData, locale }, provide) => {
      if (!hasSampleData) await deleteAllRows(backend);
      const app = new AppDriver(page, backend, locale);
      await app.emulatePhone();
      await provide(app);
      expect(app.network.listProblems(), 'console errors and foreign requests').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
