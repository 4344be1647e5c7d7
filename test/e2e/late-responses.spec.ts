// A response that arrives after the user has moved on.
import { createOwnedSpot, createPhoto, createUser } from '../support/factories.ts';
import { createPhotoFile } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';
import { CREATE_SPOT_REQUEST } from './support/network-monitor.ts';

test('closing the form during Save says that the spot may be public', async ({
  app,
  backend,
  page,
}) => {
  await app.fillSpotForm(await createUser(backend));
  await app.network.holdRequests(CREATE_SPOT_REQUEST);
  await Promise.all([page.waitForRequest(/spots$/), app.pressButton('Save')]);

  await app.pressButton('Close');

  await expect(app.getText(/Your spot may already be public/)).toBeVisible();
});

test('discarding an edit during Save deletes no photo', async ({ app, backend, page }) => {
  const { owner, spot } = await createOwnedSpot(backend, { name: 'Oak bench' });
  for (let index = 0; index < 5; index += 1) await createPhoto(backend, owner, spot);
  await app.openSpot(spot, owner);
  await app.pressButton('Edit');
  await app.advanceToStep('details');
  await app.advanceToPhotos();
  await app.pressButton('Remove: Photo 1 of 5');
  await app.pickPhotos([await createPhotoFile()]);
  await app.network.holdRequests({ method: 'PATCH', path: /./ });
  const [request] = await Promise.all([
    page.waitForRequest((sent) => sent.method() === 'PATCH'),
    app.pressButton('Save'),
  ]);

  await app.pressButton('Close');
  await app.pressButton('Discard');

  await app.expectSpotDetail('Oak bench');
  expect(request.failure().errorText).toBe('net::ERR_ABORTED');
  expect((await app.fetchOwnSpots(owner))[0].photos).toHaveLength(5);
});

test('a slow delete does not close the screen that was opened since', async ({ app, backend }) => {
  const { owner, spot } = await createOwnedSpot(backend);
  await app.openSpot(spot, owner);
  const releaseRequests = await app.network.holdRequests({ method: 'DELETE', path: /./ });
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');
  await app.pressButton('Back');
  await app.pressButton('Add spot');

  releaseRequests();

  await expect(app.getToast('Spot deleted')).toBeVisible();
  await expect(app.getByRole('heading', 'Where is it?')).toBeVisible();
});

test('a write that completes after sign-out leaves nothing on the device', async ({
  app,
  backend,
  page,
}) => {
  const { spot } = await createOwnedSpot(backend);
  await app.openSpot(spot, await createUser(backend));
  await app.network.holdRequests({ path: /logout/ });
  const releaseRequests = await app.network.holdRequests({ method: 'PUT', path: /blocks/ });
  await app.pressButton('Block author');
  await app.pressDialogButton('Block');
  await app.pressButton('Back');
  await app.openTab('Profile');
  await app.pressButton('Sign out');

  await Promise.all([page.waitForResponse(/blocks\//), releaseRequests()]);
  await app.openTab('Explore');

  await expect(app.getMarkers('bench')).toBeVisible();
  expect((await app.readDeviceStorage())['gingham.v1.blocks']).toBe('{"blocks":[]}');
});
