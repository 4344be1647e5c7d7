import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';

import { createMigratedDatabase } from './database.ts';
import { startMailbox } from './mailbox.ts';
import { type Environment, startServerProcess } from './server-process.ts';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

export function createApiClient(serverUrl: string, user?: { token: string }) {
  const client = supertest.agent(serverUrl);
  return user ? client.auth(user.token, { type: 'bearer' }) : client;
}

/** Starts the server with a throwaway database, mailbox and media directory. */
export async function startBackend(overrides: Environment = {}, nodeArguments?: string[]) {
  const database = await createMigratedDatabase();
  const mailbox = await startMailbox();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'gingham-media-'));
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Gingham <no-reply@gingham.example>',
    MEDIA_DIR: mediaDirectory,
    PUBLIC_URL: 'http://gingham.example',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    CONTACT_EMAIL: 'contact@gingham.example',
    PORT: '0',
    ...overrides,
  };
  const server = await startServerProcess(environment, nodeArguments);

  return {
    database,
    mailbox,
    mediaDirectory,
    environment,
    server,
    /** An HTTP client, signed in as `user` if one is given. */
    request: (user?: { token: string }) => createApiClient(server.url, user),
    async stop() {
      await server.stop();
      await mailbox.stop();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
