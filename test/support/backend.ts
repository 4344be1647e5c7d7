import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';

import { createMigratedDatabase } from './database.ts';
import { startMailbox } from './mailbox.ts';
import { type Environment, type ServerProcess, startServerProcess } from './server-process.ts';
import { waitUntil } from './wait-until.ts';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

export function createApiClient(serverUrl: string, user?: { token: string }) {
  const client = supertest.agent(serverUrl);
  return user ? client.auth(user.token, { type: 'bearer' }) : client;
}

/** Creates a throwaway database, mailbox and media directory, but starts no server. */
export async function prepareBackend(createDatabase = createMigratedDatabase) {
  const database = await createDatabase();
  const mailbox = await startMailbox();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'gingham-media-'));
  const environment: Environment = {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Gingham <no-reply@gingham.example>',
    MEDIA_DIR: mediaDirectory,
    PUBLIC_URL: 'http://gingham.example',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    CONTACT_EMAIL: 'contact@gingham.example',
    PORT: '0',
  };
  const servers: ServerProcess[] = [];

  const backend = {
    database,
    mailbox,
    mediaDirectory,
    environment,
    /** The server that was started last. */
    server: undefined as ServerProcess,
    /** An HTTP client for `server`, signed in as `user` if one is given. */
    request: (user?: { token: string }) => createApiClient(backend.server.url, user),
    async startServer(overrides: Environment = {}, nodeArguments?: string[]) {
      const server = await startServerProcess({ ...environment, ...overrides }, nodeArguments);
      servers.push(server);
      backend.server = server;
      return server;
    },
    waitUntilReady: () =>
      waitUntil(
        'the server is ready',
        async () => (await backend.request().get('/health/ready')).ok,
      ),
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      await mailbox.stop();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
  return backend;
}

/** Starts the server with a throwaway database, mailbox and media directory. */
export async function startBackend(overrides: Environment = {}, nodeArguments?: string[]) {
  const backend = await prepareBackend();
  Object.assign(backend.environment, overrides);
  try {
    await backend.startServer({}, nodeArguments);
  } catch (error) {
    await backend.stop();
    throw error;
  }
  return backend;
}
