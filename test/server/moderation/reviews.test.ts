import type { Spot } from '@gingham/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import {
  deleteSpot,
  findQueueItem,
  isOnMap,
  listItems,
  listPages,
  reviewSpot,
} from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import {
  createModerator,
  createOwnedSpot,
  createPhoto,
  createReports,
  createSpot,
  insertSpots,
  type TestUser,
} from '../../support/factories.ts';

const REVIEW_ACTIONS = ['hide', 'restore', 'dismiss'] as const;

const backend = await startBackend();
afterAll(() => backend.stop());

const { pool } = backend.database;
const moderator = await createModerator(backend);

let owner: TestUser;
let spot: Spot;
beforeEach(async () => {
  ({ owner, spot } = await createOwnedSpot(backend));
});

function applyAction(action: (typeof REVIEW_ACTIONS)[number]) {
  return reviewSpot(backend, moderator, spot, action);
}

describe('the queue', () => {
  test('shows a reported spot with its photos, reasons and comments', async () => {
    const photo = await createPhoto(backend, owner, spot);
    await createReports(backend, spot, 1, { reason: 'other', comment: 'Private garden' });
    await createReports(backend, spot, 1, { reason: 'wrong_info' });

    expect(await findQueueItem(backend, moderator, spot)).toMatchObject({
      spot: { status: 'active', openReportCount: 2, photos: [photo] },
      reports: [
        { reason: 'other', comment: 'Private garden' },
        { reason: 'wrong_info', comment: null },
      ],
      isAuthorSuspended: false,
    });
  });

  test('omits a spot without reports', async () => {
    expect(await findQueueItem(backend, moderator, spot)).toBeUndefined();
  });

  test('lists the most recently reported spot first', async () => {
    const newerSpot = await createSpot(backend, owner);
    await createReports(backend, newerSpot, 1);
    await createReports(backend, spot, 1);

    const items = await listItems(backend, moderator, '/moderation/queue');

    expect(items.slice(0, 2).map((item) => item.spot.id)).toEqual([spot.id, newerSpot.id]);
  });

  test.each(['reported', 'hidden'])('drops a deleted spot from the %s view', async (view) => {
    await createReports(backend, spot, 3);

    await deleteSpot(backend, owner, spot);

    expect(await findQueueItem(backend, moderator, spot, view)).toBeUndefined();
  });

  test.each(['reported', 'hidden'])('pages the %s view without gaps or repeats', async (view) => {
    const hiddenSpots = await insertSpots(backend, owner, 60, {
      status: 'hidden',
      hiddenReason: 'reports',
      flaggedAt: new Date(),
    });

    const pages = await listPages(backend, moderator, `/moderation/queue?view=${view}`);

    const ownedItems = pages.flat().filter((item) => item.spot.ownerId === owner.id);
    expect(pages[0]).toHaveLength(50);
    expect(ownedItems.map((item) => item.spot.id).sort()).toEqual(
      hiddenSpots.map(({ id }) => id).sort(),
    );
  });
});

describe('the hidden view', () => {
  test('shows a spot that was hidden without reports', async () => {
    await applyAction('hide');

    expect(await findQueueItem(backend, moderator, spot, 'hidden')).toMatchObject({ reports: [] });
  });

  test('shows the reports that a moderator upheld', async () => {
    await createReports(backend, spot, 1);
    await applyAction('hide');

    const item = await findQueueItem(backend, moderator, spot, 'hidden');

    expect(item.reports).toMatchObject([{ state: 'actioned' }]);
  });

  test('omits reports from before the spot was last restored', async () => {
    await createReports(backend, spot, 1);
    await applyAction('hide');
    await applyAction('restore');
    await applyAction('hide');

    const item = await findQueueItem(backend, moderator, spot, 'hidden');

    expect(item).toMatchObject({ reports: [], spot: { reportReasons: [] } });
  });

  test('omits a reported spot that is still active', async () => {
    await createReports(backend, spot, 1);

    expect(await findQueueItem(backend, moderator, spot, 'hidden')).toBeUndefined();
  });
});

describe('the status after a review', () => {
  const SETUP_BY_STATE = {
    reported: () => createReports(backend, spot, 1),
    'hidden by reports': () => createReports(backend, spot, 3),
    'hidden by a moderator': () => applyAction('hide'),
  };

  test.each([
    ['hide', 'reported', 'hidden', 'moderator'],
    ['hide', 'hidden by reports', 'hidden', 'moderator'],
    ['hide', 'hidden by a moderator', 'hidden', 'moderator'],
    ['restore', 'reported', 'active', null],
    ['restore', 'hidden by reports', 'active', null],
    ['restore', 'hidden by a moderator', 'active', null],
    ['dismiss', 'reported', 'active', null],
    ['dismiss', 'hidden by reports', 'active', null],
    ['dismiss', 'hidden by a moderator', 'hidden', 'moderator'],
  ] as const)(
    '%s on a spot that is %s leaves it %s',
    async (action, state, status, hiddenReason) => {
      await SETUP_BY_STATE[state]();

      expect(await applyAction(action)).toMatchObject({ status, hiddenReason, openReportCount: 0 });
      expect(await isOnMap(backend, spot)).toBe(status === 'active');
    },
  );
});

test.each([
  ['hide', 'actioned'],
  ['restore', 'dismissed'],
  ['dismiss', 'dismissed'],
] as const)('%s marks the open reports as %s', async (action, state) => {
  await createReports(backend, spot, 2);

  await applyAction(action);

  const { rows } = await pool.query('SELECT state FROM reports WHERE spot_id = $1', [spot.id]);
  expect(rows).toEqual([{ state }, { state }]);
});

test.each(REVIEW_ACTIONS)('%s removes only that spot from the queue', async (action) => {
  const otherSpot = await createSpot(backend, owner);
  await createReports(backend, otherSpot, 1);
  await createReports(backend, spot, 3);

  await applyAction(action);

  expect(await findQueueItem(backend, moderator, spot)).toBeUndefined();
  expect(await findQueueItem(backend, moderator, otherSpot)).toMatchObject({
    reports: [{ state: 'open' }],
  });
});

test.each(REVIEW_ACTIONS)('%s is recorded with its moderator', async (action) => {
  await applyAction(action);

  const { rows } = await pool.query(
    'SELECT action, moderator_id FROM moderation_actions WHERE target_spot_id = $1',
    [spot.id],
  );
  expect(rows).toEqual([{ action, moderator_id: moderator.id }]);
});
