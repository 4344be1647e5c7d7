import type { Spot } from '@gingham/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { reports } from '../../../server/src/database/schema/reports.ts';
import { SECONDS_PER_HOUR } from '../../../server/src/database/time.ts';
import {
  expectApiError,
  expectRetryAfter,
  findQueueItem,
  getSpot,
  isOnMap,
  reviewSpot,
} from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import {
  createModerator,
  createOwnedSpot,
  createReports,
  createUser,
  type TestUser,
} from '../../support/factories.ts';

const backend = await startBackend();
afterAll(() => backend.stop());

const moderator = await createModerator(backend);

let reporter: TestUser;
let owner: TestUser;
let spot: Spot;
beforeEach(async () => {
  reporter = await createUser(backend);
  ({ owner, spot } = await createOwnedSpot(backend));
});

function reportSpot(fields = {}, actor = reporter) {
  return backend
    .request(actor)
    .post(`/spots/${spot.id}/reports`)
    .send({ reason: 'wrong_info', ...fields });
}

describe('a report', () => {
  test('is returned open, with its comment trimmed', async () => {
    const response = await reportSpot({ comment: ' No backrest\n' }).expect(201);

    expect(response.body).toMatchObject({
      spotId: spot.id,
      reason: 'wrong_info',
      comment: 'No backrest',
      state: 'open',
    });
  });

  test.each([
    ['reason', 'boring'],
    ['comment', 'a'.repeat(301)],
  ])('with an invalid %s is refused by field', async (field, value) => {
    const response = await reportSpot({ [field]: value }).expect(400);

    expect(Object.keys(response.body.fields)).toEqual([field]);
  });

  test('by the owner is refused', async () => {
    expectApiError(await reportSpot({}, owner), 403, 'own_spot_report');
  });

  test('is refused while the same user has one open on the spot', async () => {
    await reportSpot().expect(201);

    const response = await reportSpot({ reason: 'other' });

    expectApiError(response, 409, 'already_reported');
    expect(response.body.message).toBe('You already reported this spot');
  });

  test('is accepted again after the previous one was dismissed', async () => {
    await reportSpot().expect(201);
    await reviewSpot(backend, moderator, spot, 'dismiss');

    await reportSpot().expect(201);
  });
});

describe('automatic hiding', () => {
  test('two reports leave the spot on the map', async () => {
    await createReports(backend, spot, 2);

    expect(await isOnMap(backend, spot)).toBe(true);
  });

  test('the third report hides the spot and queues it', async () => {
    await createReports(backend, spot, 3);

    expect(await findQueueItem(backend, moderator, spot)).toMatchObject({
      spot: { status: 'hidden', hiddenReason: 'reports', openReportCount: 3 },
    });
  });

  test('a hidden spot leaves the map for everyone', async () => {
    await createReports(backend, spot, 3);

    for (const viewer of [undefined, owner, moderator]) {
      expect(await isOnMap(backend, spot, viewer)).toBe(false);
    }
  });

  test('dismissed reports do not count', async () => {
    await createReports(backend, spot, 2);
    await reviewSpot(backend, moderator, spot, 'dismiss');

    await createReports(backend, spot, 2);

    expect(await getSpot(backend, owner, spot)).toMatchObject({
      status: 'active',
      openReportCount: 2,
    });
  });
});

describe('visibility', () => {
  test('the owner and moderators see the count and each reason once', async () => {
    await createReports(backend, spot, 2, { reason: 'not_exist' });
    await reportSpot({ reason: 'other' }).expect(201);

    for (const viewer of [owner, moderator]) {
      expect(await getSpot(backend, viewer, spot)).toMatchObject({
        openReportCount: 3,
        reportReasons: ['not_exist', 'other'],
      });
    }
  });

  test('visitors and other users see neither', async () => {
    await reportSpot().expect(201);

    for (const viewer of [undefined, reporter]) {
      expect(await getSpot(backend, viewer, spot)).toMatchObject({
        openReportCount: null,
        reportReasons: null,
      });
    }
  });

  test('the owner sees neither the reporter nor the comment', async () => {
    await reportSpot({ comment: 'I live next door' }).expect(201);

    const spotJson = JSON.stringify(await getSpot(backend, owner, spot));

    expect(spotJson).not.toContain(reporter.id);
    expect(spotJson).not.toContain('I live next door');
  });
});

describe('the daily limit', () => {
  async function insertDismissedReports(reportCount: number, ageHours: number) {
    const row = {
      spotId: spot.id,
      reporterId: reporter.id,
      reason: 'other',
      state: 'dismissed',
      createdAt: new Date(Date.now() - ageHours * SECONDS_PER_HOUR * 1000),
    };
    await backend.database.orm.insert(reports).values(Array(reportCount).fill(row));
  }

  test('admits the thirtieth report', async () => {
    await insertDismissedReports(29, 1);

    await reportSpot().expect(201);
  });

  test('refuses the thirty-first until the oldest is 24 hours old', async () => {
    await insertDismissedReports(30, 23);

    const response = await reportSpot();

    expectApiError(response, 429, 'daily_limit_reached');
    expectRetryAfter(response, SECONDS_PER_HOUR);
  });

  test('ignores reports older than 24 hours', async () => {
    await insertDismissedReports(30, 24.1);

    await reportSpot().expect(201);
  });
});
