import { afterAll, expect, test } from 'vitest';

import { prepareBackend } from '../../support/backend.ts';
import { acquireSpotWriteLock, waitForLockQueue } from '../../support/database-locks.ts';
import { createModerator, createOwnedSpot, createReports } from '../../support/factories.ts';
import { listReferencedFiles } from '../../support/media-files.ts';
import { startPartialUpload } from '../../support/uploads.ts';
import { waitUntil } from '../../support/wait-until.ts';
import {
  isConnectionError,
  listLostWrites,
  listMissingPhotoFiles,
  runWriteSequence,
} from '../../support/write-sequence.ts';

const backend = await prepareBackend();
afterAll(() => backend.stop());

async function startUpload() {
  const { owner, spot } = await createOwnedSpot(backend);
  return startPartialUpload(backend, owner, spot.id);
}

function waitUntilConnectionsAreRefused() {
  return waitUntil('the server refuses new connections', () =>
    backend
      .request()
      .get('/health')
      .then(() => false, isConnectionError),
  );
}

test('after SIGTERM the server finishes a request in flight and exits with code 0', async () => {
  const server = await backend.startServer();
  const upload = await startUpload();

  const exit = server.stop('SIGTERM');
  await waitUntilConnectionsAreRefused();

  expect(await upload.finish()).toBe(201);
  expect(await exit).toMatchObject({ exitCode: 0 });
});

test('a report in flight at SIGTERM still mails the moderators', async () => {
  const server = await backend.startServer();
  const moderator = await createModerator(backend);
  const { spot } = await createOwnedSpot(backend);
  await createReports(backend, spot, 2);
  const releaseLock = await acquireSpotWriteLock(backend);
  const thirdReport = createReports(backend, spot, 1);
  await waitForLockQueue(backend, 1);

  const exit = server.stop('SIGTERM');
  await waitUntilConnectionsAreRefused();
  releaseLock();
  await Promise.all([thirdReport, exit]);

  expect(await backend.mailbox.readMail(moderator.email)).toMatchObject({
    subject: 'A spot was hidden after reports',
  });
});

test('after SHUTDOWN_TIMEOUT_MS the server disconnects a stalled client and exits', async () => {
  const server = await backend.startServer({ SHUTDOWN_TIMEOUT_MS: '100' });
  const upload = await startUpload();

  expect(await server.stop('SIGTERM')).toMatchObject({ exitCode: 0 });
  expect(await upload.outcome).toBe('ECONNRESET');
});

test('SIGKILL during concurrent writes loses no acknowledged write and no photo file', async () => {
  const killedServer = await backend.startServer();
  const sequences = [];
  async function writeUntilInterrupted() {
    while (!sequences.some(({ wasInterrupted }) => wasInterrupted)) {
      sequences.push(await runWriteSequence(backend, killedServer.url));
    }
  }
  const writers = Promise.all(Array.from({ length: 6 }, writeUntilInterrupted));
  await waitUntil(
    '30 photo files are referenced',
    async () => (await listReferencedFiles(backend)).length >= 30,
  );

  await killedServer.stop('SIGKILL');

  await writers;
  const restartedServer = await backend.startServer();
  expect(await listLostWrites(restartedServer.url, sequences)).toEqual([]);
  expect(await listMissingPhotoFiles(backend)).toEqual([]);
});
