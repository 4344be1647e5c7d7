import { createSession, createUser, insertSpots } from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';
import { ANY_REQUEST, CREATE_SPOT_REQUEST, UPLOAD_REQUEST } from './support/network-monitor.ts';

async function returnToDetailsStep(app) {
  await app.pressButton('Back');
  await app.getByRole('heading', 'What is it like?').waitFor();
  await app.pressButton('Back');
}

async function expectRetryToSave(app, message) {
  await expect(app.getToast(message)).toBeVisible();
  await app.network.removeFaults();
  await app.getToast(message).getByRole('button', { name: 'Retry' }).click();
  await app.expectSpotDetail('Sunset bench');
  await expect(app.getByRole('img', 'Photo 1 of 1')).toBeVisible();
}

const ERROR_RESPONSES = [
  [CREATE_SPOT_REQUEST, 400, 'invalid_input', "Something you entered wasn't accepted"],
  [CREATE_SPOT_REQUEST, 500, 'internal_error', 'Something went wrong on our side'],
  [UPLOAD_REQUEST, 413, 'payload_too_large', 'That photo is larger than 10 MB'],
  [UPLOAD_REQUEST, 415, 'unsupported_image', "That file isn't a photo we can use"],
] as const;

for (const [request, statusCode, code, message] of ERROR_RESPONSES) {
  test(`a ${statusCode} on Save is explained, and Retry saves the kept form`, async ({
    app,
    backend,
  }) => {
    await app.fillSpotForm(await createUser(backend), { photoCount: 1 });
    await app.network.respondWithError(request, statusCode, code);

    await app.pressButton('Save');

    await expectRetryToSave(app, message);
  });
}

test('a timeout on Save is explained, and Retry saves the kept form', async ({ app, backend }) => {
  await app.fillSpotForm(await createUser(backend), { photoCount: 1 });
  await app.network.holdRequests(CREATE_SPOT_REQUEST);

  await app.pressButton('Save');

  await app.getToast('took too long').waitFor({ timeout: 30_000 });
  await expectRetryToSave(app, 'Gingham took too long to answer');
});

test("with the whole server down, Save's Retry is not replaced by that of a failed read", async ({
  app,
  backend,
}) => {
  await app.fillSpotForm(await createUser(backend), { photoCount: 1 });
  await app.network.failRequests(ANY_REQUEST);

  await app.pressButton('Save');
  await expect(app.page.getByText("Couldn't load spots")).toBeAttached();

  await expectRetryToSave(app, "We couldn't reach Gingham");
});

test('the 21st spot of a day shows "Daily limit reached" and keeps the form', async ({
  app,
  backend,
}) => {
  const user = await createUser(backend);
  await insertSpots(backend, user, 20, { lat: 0, lng: 0 });
  app.network.allowFailedRequests();
  await app.fillSpotForm(user);

  await app.pressButton('Save');

  await expect(app.getToast('Daily limit reached')).toBeVisible();
  await returnToDetailsStep(app);
  await expect(app.getField('Name (optional)')).toHaveValue('Sunset bench');
});

test('a 401 on Save leads through Sign in and then saves', async ({ app, backend }) => {
  const user = await createUser(backend);
  await app.fillSpotForm(user, { photoCount: 1 });
  await app.revokeSessions(user);

  await app.pressButton('Save');
  await expect(app.getText('Sign in again to continue')).toBeVisible();
  await app.signInWithCode(user.email);

  await app.expectSpotDetail('Sunset bench');
  await expect(app.getByRole('img', 'Photo 1 of 1')).toBeVisible();
});

test('after a 401, a different user neither saves nor sees the draft', async ({ app, backend }) => {
  const [user, otherUser] = [await createUser(backend), await createUser(backend)];
  await app.fillSpotForm(user);
  await app.revokeSessions(user);

  await app.pressButton('Save');
  await app.signInWithCode(otherUser.email);

  await expect(app.getText("This draft isn't available to this account.")).toBeVisible();
  expect(await app.fetchOwnSpots(otherUser)).toEqual([]);
  expect(await app.fetchOwnSpots(await createSession(backend, user))).toEqual([]);
});

test('after a lost response, saving again leaves one spot with the latest name', async ({
  app,
  backend,
}) => {
  const user = await createUser(backend);
  await app.fillSpotForm(user);
  await app.network.dropNextResponse('/spots');
  await app.pressButton('Save');
  await expect(app.getToast("We couldn't reach Gingham")).toBeVisible();

  await returnToDetailsStep(app);
  await app.getField('Name (optional)').fill('Renamed bench');
  await app.advanceToPhotos();
  await app.pressButton('Save');

  await app.expectSpotDetail('Renamed bench');
  expect(await app.fetchOwnSpots(user)).toMatchObject([{ name: 'Renamed bench' }]);
});

test.describe('after the response to one of two uploads is lost', () => {
  let user;

  test.beforeEach(async ({ app, backend }) => {
    user = await createUser(backend);
    await app.fillSpotForm(user, { photoCount: 2 });
    await app.network.dropNextResponse('/photos');
    await app.pressButton('Save');
    await app.pressButton('Dismiss message');
  });

  test('each photo shows its own state', async ({ app }) => {
    await expect(app.getText('Upload failed')).toHaveCount(1);
    await expect(app.getText('Uploaded')).toHaveCount(1);
  });

  test('Retry leaves one copy of each photo', async ({ app }) => {
    await app.pressButton('Retry');

    await app.expectSpotDetail('Sunset bench');
    expect(await app.fetchOwnSpots(user)).toMatchObject([
      { photos: [{ position: 0 }, { position: 1 }] },
    ]);
  });

  test('removing the failed photo also removes it from the server', async ({ app }) => {
    await app.pressButton('Remove: Photo 1 of 2');
    await app.pressButton('Save');

    await app.expectSpotDetail('Sunset bench');
    expect(await app.fetchOwnSpots(user)).toMatchObject([{ photos: [{ position: 0 }] }]);
  });

  test('leaving says that the spot is already public', async ({ app }) => {
    await app.pressButton('Close');

    await expect(app.getText(/Your spot is already public/)).toBeVisible();
  });
});
