import { randomUUID } from 'node:crypto';

import { IMPORT_ACCOUNT_ID } from '@gingham/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { expectApiError, getSpot, listItems } from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import { createModerator, createSpot, createUser, type TestUser } from '../../support/factories.ts';

const backend = await startBackend();
afterAll(() => backend.stop());

let user: TestUser;
beforeEach(async () => {
  user = await createUser(backend);
});

describe('the profile', () => {
  function patchProfile(changes: object) {
    return backend.request(user).patch('/me').send(changes);
  }

  test('tells a moderator their role', async () => {
    const response = await backend
      .request(await createModerator(backend))
      .get('/me')
      .expect(200);

    expect(response.body.role).toBe('moderator');
  });

  test('normalises the spaces of a new display name', async () => {
    const response = await patchProfile({ displayName: ' Zoë  🧺 ' }).expect(200);

    expect(response.body.displayName).toBe('Zoë 🧺');
  });

  test('shows a new display name on existing spots', async () => {
    const spot = await createSpot(backend, user);

    await patchProfile({ displayName: 'Zoë' }).expect(200);

    expect(await getSpot(backend, undefined, spot)).toMatchObject({ authorName: 'Zoë' });
  });

  test.each([
    { displayName: ' Z ' },
    { displayName: 'z'.repeat(31) },
    { displayName: 'Zoë', role: 'moderator' },
    { displayName: 'Zoë', email: 'zoe@example.com' },
  ])('refuses %j', async (changes) => {
    expectApiError(await patchProfile(changes), 400, 'invalid_input');
  });
});

describe('blocked authors', () => {
  let author: TestUser;
  beforeEach(async () => {
    author = await createUser(backend, { displayName: 'Bob' });
  });

  function blockUser(userId: string, actor = user) {
    return backend.request(actor).put(`/me/blocks/${userId}`);
  }

  function unblockAuthor() {
    return backend.request(user).delete(`/me/blocks/${author.id}`);
  }

  test('an author blocked twice is listed once, by name', async () => {
    await blockUser(author.id).expect(204);
    await blockUser(author.id).expect(204);

    expect(await listItems(backend, user, '/me/blocks')).toEqual([
      { userId: author.id, displayName: 'Bob', createdAt: expect.any(String) },
    ]);
  });

  test('the author does not learn of the block', async () => {
    await blockUser(author.id).expect(204);

    expect(await listItems(backend, author, '/me/blocks')).toEqual([]);
  });

  test('unblocking is idempotent', async () => {
    await blockUser(author.id).expect(204);

    await unblockAuthor().expect(204);
    await unblockAuthor().expect(204);

    expect(await listItems(backend, user, '/me/blocks')).toEqual([]);
  });

  test('unblocking leaves other users’ blocks', async () => {
    const otherUser = await createUser(backend);
    await blockUser(author.id, otherUser).expect(204);

    await unblockAuthor().expect(204);

    expect(await listItems(backend, otherUser, '/me/blocks')).toHaveLength(1);
  });

  test('the import account cannot be blocked', async () => {
    expectApiError(await blockUser(IMPORT_ACCOUNT_ID), 403, 'account_protected');
  });

  test('one’s own account cannot be blocked', async () => {
    expectApiError(await blockUser(user.id.toUpperCase()), 403, 'account_protected');
  });

  test('an unknown account gets 404', async () => {
    expectApiError(await blockUser(randomUUID()), 404, 'not_found');
  });

  test('at most 1,000 authors can be blocked', async () => {
    await backend.database.pool.query(
      `WITH authors AS (
        INSERT INTO users (display_name) SELECT 'Author' FROM generate_series(1, 999) RETURNING id
      )
      INSERT INTO blocks (user_id, blocked_user_id) SELECT $1, id FROM authors`,
      [user.id],
    );
    await blockUser(author.id).expect(204);
    const otherAuthor = await createUser(backend);

    expectApiError(await blockUser(otherAuthor.id), 409, 'block_limit_reached');
  });
});
