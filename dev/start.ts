// npm run dev, and npm run dev:phone (--phone).
import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';

import { createPool } from '../server/src/database/database.ts';
import { migrateSchema } from '../server/src/database/migrate.ts';
import { loadGazetteer } from '../server/src/places/load-gazetteer.ts';
import { parseSettings } from '../server/src/settings/settings.ts';
import { ApiProcess } from './api-process.ts';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './database.ts';
import { startMailbox } from './mailbox.ts';
import { startPhoneMetro, startPreviewMetro } from './metro.ts';
import { assertPortsAreFree, getLanAddress, LOOPBACK_ADDRESS, PORTS } from './network.ts';
import { resolveProjectPath } from './paths.ts';
import { ensureSampleData } from './sample-data.ts';
import { SAMPLE_ACCOUNTS } from './seed/sample-accounts.ts';
import { startSmsGateway } from './sms-gateway.ts';
import { StartupError } from './startup-error.ts';
import { stopProcess } from './stop-process.ts';

const PARENT_POLL_INTERVAL_MS = 500;

const isPhone = parseArgs({ options: { phone: { type: 'boolean' } } }).values.phone === true;

/** One for each child process. The mailbox and the SMS gateway end with this process. */
const stopCallbacks: (() => Promise<void>)[] = [];
let isShuttingDown = false;

async function shutDown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  for (const stopChild of stopCallbacks) await stopChild();
  process.exit(exitCode);
}

async function startBackend(apiUrl: string): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  console.log('Preparing the database…');
  const pool = createPool(databaseUrl.href);
  await migrateSchema(pool);
  await loadGazetteer(pool);

  const smtpUrl = await startMailbox();
  const environment = {
    DATABASE_URL: databaseUrl.href,
    SMTP_URL: smtpUrl,
    SMS_GATEWAY_URL: await startSmsGateway(smtpUrl),
    MAIL_FROM: 'Gingham <no-reply@gingham.test>',
    CONTACT_EMAIL: 'contact@example.com',
    MEDIA_DIR: resolveProjectPath('dev/.data/media', databaseUrl.pathname),
    AUTH_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: apiUrl,
    HOST: isPhone ? '0.0.0.0' : LOOPBACK_ADDRESS,
    PORT: String(PORTS.api),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  };
  const api = new ApiProcess(environment);
  stopCallbacks.push(() => api.stop());
  await api.waitUntilListening();
  await ensureSampleData(pool, parseSettings(environment));
  await pool.end();
  api.restartOnSourceChange();
}

function printSummary(apiUrl: string, metroUrl: string): void {
  const { contributor, moderator } = SAMPLE_ACCOUNTS;
  console.log(`
Gingham is running. Ctrl-C stops it.

  ${isPhone ? 'Metro' : 'App  '}        ${metroUrl}  (the first load waits for the bundler)
  API          ${apiUrl}
  Inbox        http://localhost:${PORTS.inbox}  (sign-in codes, by email and SMS)

  Contributor  ${contributor.email}  password: ${contributor.password}
  Moderator    ${moderator.email}    password: ${moderator.password}
`);
}

async function startDevelopment(): Promise<void> {
  const host = isPhone ? getLanAddress() : 'localhost';
  const apiUrl = `http://${host}:${PORTS.api}`;
  await assertPortsAreFree();
  await startBackend(apiUrl);

  const metro = isPhone ? startPhoneMetro(apiUrl) : startPreviewMetro(apiUrl);
  stopCallbacks.push(() => stopProcess(metro));
  metro.on('exit', (exitCode) => shutDown(exitCode ?? 1));
  printSummary(apiUrl, `http://${host}:${PORTS.metro}`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(0));

// npm passes SIGTERM to its script shell, which can exit without passing it on.
const initialParentId = process.ppid;
setInterval(() => {
  if (process.ppid !== initialParentId) void shutDown(0);
}, PARENT_POLL_INTERVAL_MS);

try {
  await startDevelopment();
} catch (error) {
  // A signal during the start makes the pending step fail, which is no error to report.
  if (!isShuttingDown) console.error(error instanceof StartupError ? error.message : error);
  await shutDown(1);
}
