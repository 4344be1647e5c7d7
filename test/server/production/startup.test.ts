import { afterAll, describe, expect, test } from 'vitest';

import { migrateSchema } from '../../../server/src/database/migrate.ts';
import { parseSettings } from '../../../server/src/settings/settings.ts';
import { prepareBackend } from '../../support/backend.ts';
import { createEmptyDatabase } from '../../support/database.ts';
import { resolveProjectPath } from '../../support/paths.ts';
import { spawnNode } from '../../support/server-process.ts';

const backend = await prepareBackend(createEmptyDatabase);
const { environment } = backend;
const { pool } = backend.database;
await backend.startServer();
afterAll(() => backend.stop());

describe('settings', () => {
  test.each([
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'MEDIA_DIR',
    'PUBLIC_URL',
    'AUTH_SECRET',
    'CONTACT_EMAIL',
  ])('a blank %s is reported as required', (name) => {
    expect(() => parseSettings({ ...environment, [name]: ' ' })).toThrow(`${name}: is required`);
  });

  test.each([
    ['DATABASE_URL', 'mysql://db.example.com/gingham'],
    ['DATABASE_URL', 'postgresql://gingham:pass/word@db.example.com/gingham'],
    ['SMTP_URL', 'mail.example.com:587'],
    ['MAIL_FROM', 'Gingham'],
    ['PUBLIC_URL', 'gingham.example.com'],
    ['AUTH_SECRET', 'x'.repeat(31)],
    ['CONTACT_EMAIL', 'example.com'],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'true'],
    ['STATEMENT_TIMEOUT_MS', '10s'],
  ])('%s=%s is rejected by name', (name, value) => {
    expect(() => parseSettings({ ...environment, [name]: value })).toThrow(
      `Invalid settings. ${name}:`,
    );
  });

  test('DATABASE_URL may name a Unix socket', () => {
    const DATABASE_URL = 'postgresql://gingham@/gingham?host=/var/run/postgresql';

    expect(parseSettings({ ...environment, DATABASE_URL })).toMatchObject({ DATABASE_URL });
  });

  test('an https PUBLIC_URL requires TRUST_PROXY', () => {
    const PUBLIC_URL = 'https://gingham.example.com';

    expect(() => parseSettings({ ...environment, PUBLIC_URL })).toThrow('TRUST_PROXY: is required');
  });

  test.each([
    ['AUTH_SECRET', 'is missing', undefined],
    ['MEDIA_DIR', 'is a file', resolveProjectPath('package.json')],
    ['PORT', 'is in use', new URL(backend.server.url).port],
  ])('the server exits with a message that names %s when it %s', async (name, _problem, value) => {
    const { exit } = spawnNode(['server/dist/main.js'], { ...environment, [name]: value });

    expect(await exit).toEqual({
      exitCode: 1,
      output: expect.stringMatching(`Invalid settings\\. .*${name}: `),
    });
  });
});

// These tests advance one database through its states, in order.
describe.sequential('readiness', () => {
  const getReadiness = () => backend.request().get('/health/ready');

  test('fails with advice to migrate while the database is empty', async () => {
    await getReadiness().expect(503, /run the migrate command/);
  });

  test('succeeds without a restart once the database is migrated', async () => {
    await migrateSchema(pool);

    await getReadiness().expect(204);
  });

  test('fails while the newest migration is pending', async () => {
    await pool.query('UPDATE drizzle.__drizzle_migrations SET created_at = created_at - 1');

    await getReadiness().expect(503);
  });

  test('succeeds on the schema of a later release', async () => {
    await pool.query('UPDATE drizzle.__drizzle_migrations SET created_at = created_at + 1000');

    await getReadiness().expect(204);
  });
});
