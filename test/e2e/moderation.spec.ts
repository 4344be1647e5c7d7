import {
  createModerator,
  createOwnedSpot,
  createPhoto,
  createReports,
  createUser,
} from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';

async function submitReport(app, spot, reporter, comment = '') {
  await app.openSpot(spot, reporter);
  await app.pressButton('Report');
  await app.getByRole('radio', "Doesn't exist").click();
  await app.getField('Comment (optional)').fill(comment);
  await app.pressButton('Send report');
}

async function openQueue(app) {
  await app.open({ user: await createModerator(app.backend) });
  await app.openTab('Profile');
  await app.pressButton('Moderation queue');
}

async function createReportedSpot(backend, reporterCount) {
  const { owner, spot } = await createOwnedSpot(backend, { name: 'Oak bench' });
  await createPhoto(backend, owner, spot);
  return { owner, spot, reporters: await createReports(backend, spot, reporterCount) };
}

test('the third report hides a spot and puts it in the moderation queue', async ({
  app,
  backend,
}) => {
  const { spot } = await createOwnedSpot(backend, { name: 'Oak bench' });

  for (const comment of ['', '', 'Removed last spring']) {
    await submitReport(app, spot, await createUser(backend), comment);
    await expect(app.getText('Thank you')).toBeVisible();
  }

  await backend.request().get(`/spots/${spot.id}`).expect(404);
  await openQueue(app);
  await expect(app.getSpotRow('Oak bench')).toBeVisible();
  await expect(app.getText('3 open reports')).toBeVisible();
  await expect(app.getText('Removed last spring')).toBeVisible();
});

test('a second report by the same user shows "You already reported this spot"', async ({
  app,
  backend,
}) => {
  const { spot, reporters } = await createReportedSpot(backend, 1);
  app.network.allowFailedRequests();

  await submitReport(app, spot, reporters[0]);

  await expect(app.getText('You already reported this spot')).toBeVisible();
});

test('closing a report with a typed comment asks first', async ({ app, backend }) => {
  await app.openSpot((await createOwnedSpot(backend)).spot, await createUser(backend));
  await app.pressButton('Report');
  await app.getField('Comment (optional)').fill('Half a thought');

  await app.pressButton('Close');
  await app.pressDialogButton('Keep editing');

  await expect(app.getField('Comment (optional)')).toHaveValue('Half a thought');
});

test('My spots shows the owner the status, count and reasons', async ({ app, backend }) => {
  const { owner } = await createReportedSpot(backend, 3);
  await app.open({ user: owner });

  await app.openTab('My spots');

  for (const text of ['Hidden', '3 open reports', "Reported as: Doesn't exist"]) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test("the owner still sees a hidden spot's photo", async ({ app, backend }) => {
  const { owner, spot } = await createReportedSpot(backend, 3);

  await app.openSpot(spot, owner);

  await expect(app.getByRole('img', 'Photo 1 of 1')).toHaveJSProperty('naturalWidth', 80);
});

test('dismissing the reports empties the queue and brings the spot back', async ({
  app,
  backend,
}) => {
  const { spot } = await createReportedSpot(backend, 3);
  await openQueue(app);

  await app.pressButton('Dismiss reports');

  await expect(app.getText('No reports to review')).toBeVisible();
  await backend.request().get(`/spots/${spot.id}`).expect(200);
});

test('a spot that a moderator hid can be restored from the Hidden view', async ({
  app,
  backend,
}) => {
  const { spot } = await createReportedSpot(backend, 1);
  await openQueue(app);
  await app.pressButton('Hide spot');
  await app.pressButton('Dismiss message');
  await backend.request().get(`/spots/${spot.id}`).expect(404);

  await app.getByRole('radio', 'Hidden').click();
  await app.pressButton('Restore spot');

  await expect(app.getText('No hidden spots')).toBeVisible();
  await backend.request().get(`/spots/${spot.id}`).expect(200);
});

test('suspending an author hides their spot until the suspension is lifted', async ({
  app,
  backend,
}) => {
  const { spot } = await createReportedSpot(backend, 1);
  await openQueue(app);

  await app.pressButton('Suspend author');
  await app.pressDialogButton('Suspend author');
  await app.getButton('Lift suspension').waitFor();
  await backend.request().get(`/spots/${spot.id}`).expect(404);
  await app.pressButton('Lift suspension');

  await expect(app.getText('Active')).toBeVisible();
});

test('a suspended user is told why they cannot add a spot', async ({ app, backend }) => {
  await app.open({ user: await createUser(backend, { suspendedAt: new Date() }) });

  await app.pressButton('Add spot');

  await expect(app.getToast('Your account is suspended.')).toBeVisible();
});

test('a user who is not a moderator is not offered the queue', async ({ app, backend }) => {
  await app.open({ user: await createUser(backend) });

  await app.openTab('Profile');

  await expect(app.getButton('Display name')).toBeVisible();
  await expect(app.getButton('Moderation queue')).toBeHidden();
});
