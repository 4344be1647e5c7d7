import { afterAll, describe, expect, test } from 'vitest';

import { startBackend } from '../../support/backend.ts';
import {
  createModerator,
  createOwnedSpot,
  createSpot,
  createUser,
} from '../../support/factories.ts';
import { runCli } from '../../support/server-process.ts';

const backend = await startBackend();
afterAll(() => backend.stop());

const runCommand = (...cliArguments: string[]) =>
  runCli(cliArguments, { DATABASE_URL: backend.database.url });

async function getRole(user) {
  return (await backend.request(user).get('/me').expect(200)).body.role;
}

describe('the set-role command', () => {
  test('promotes only the named account, however its address is capitalised', async () => {
    const [user, otherUser] = [await createUser(backend), await createUser(backend)];

    const result = await runCommand('set-role', ` ${user.email.toUpperCase()} `, 'moderator');

    expect(result).toEqual({ exitCode: 0, output: `${user.email} now has the role moderator.` });
    expect([await getRole(user), await getRole(otherUser)]).toEqual(['moderator', 'user']);
  });

  test('demotes a moderator who is signed in', async () => {
    const moderator = await createModerator(backend);
    await runCommand('set-role', moderator.email, 'user');
    expect(await getRole(moderator)).toBe('user');
  });

  test.each([
    ['an unknown address', 'nobody@example.com', 'moderator', 'No account has the email'],
    ['a malformed address', 'nobody', 'moderator', 'Expected an email address'],
    ['an unknown role', 'nobody@example.com', 'admin', 'Allowed choices are user, moderator'],
  ])('refuses %s', async (_defect, email, role, expectedMessage) => {
    expect(await runCommand('set-role', email, role)).toEqual({
      exitCode: 1,
      output: expect.stringContaining(expectedMessage),
    });
  });
});

describe('the moderation-log command', () => {
  const TIMESTAMP = expect.stringMatching(/^\d{4}-.+Z$/);

  async function readLogRows(limit: number) {
    const { output } = await runCommand('moderation-log', '--limit', String(limit));
    return output.split('\n').map((line) => line.split('\t'));
  }

  test('prints the latest actions, newest first', async () => {
    const [moderator, owner] = [await createModerator(backend), await createUser(backend)];
    const spot = await createSpot(backend, owner);
    await backend.request(moderator).post(`/spots/${spot.id}/hide`).expect(200);
    await backend.request(moderator).post(`/spots/${spot.id}/restore`).expect(200);
    await backend.request(moderator).put(`/moderation/suspensions/${owner.id}`).expect(204);

    expect(await readLogRows(2)).toEqual([
      ['time', 'moderator', 'action', 'target'],
      [TIMESTAMP, moderator.email, 'suspend', `user ${owner.id}`],
      [TIMESTAMP, moderator.email, 'restore', `spot ${spot.id}`],
    ]);
  });

  test('keeps the action of a moderator whose account is deleted', async () => {
    const moderator = await createModerator(backend);
    const { spot } = await createOwnedSpot(backend);
    await backend.request(moderator).post(`/spots/${spot.id}/hide`).expect(200);
    await backend.request(moderator).delete('/me').expect(204);

    expect((await readLogRows(1))[1]).toEqual([TIMESTAMP, '(deleted)', 'hide', `spot ${spot.id}`]);
  });

  test('refuses a limit that is not a positive integer', async () => {
    expect(await runCommand('moderation-log', '--limit', '0')).toEqual({
      exitCode: 1,
      output: expect.stringContaining('Expected a positive integer'),
    });
  });
});
