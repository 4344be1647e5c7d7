import { createOwnedSpot, createPhoto, createUser } from '../support/factories.ts';
import { createPhotoFile } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';

async function openEditForm(app, { photoCount = 0 } = {}) {
  const { owner, spot } = await createOwnedSpot(app.backend, {
    name: 'Oak bench',
    description: 'Old text',
  });
  for (let index = 0; index < photoCount; index += 1) await createPhoto(app.backend, owner, spot);
  await app.openSpot(spot, owner);
  await app.pressButton('Edit');
  await app.advanceToStep('details');
  return { owner, spot };
}

test('with five photos, the add button is disabled', async ({ app }) => {
  await openEditForm(app, { photoCount: 5 });

  await app.advanceToPhotos();

  await expect(app.getButton('Add photo')).toBeDisabled();
});

test('an edit changes the text, clears a blank field and keeps the position', async ({ app }) => {
  const { owner, spot } = await openEditForm(app);

  await app.getField('Name (optional)').fill('  Elm bench ');
  await app.getField('Description (optional)').fill(' ');
  await app.advanceToPhotos();
  await app.pressButton('Save');

  await app.expectSpotDetail('Elm bench');
  expect(await app.fetchOwnSpots(owner)).toMatchObject([
    { description: null, lat: spot.lat, lng: spot.lng },
  ]);
});

test('an edit keeps a change that another device made in the meantime', async ({
  app,
  backend,
}) => {
  const { owner, spot } = await openEditForm(app);
  await backend
    .request(owner)
    .patch(`/spots/${spot.id}`)
    .send({ description: 'New text' })
    .expect(200);

  await app.getField('Name (optional)').fill('Elm bench');
  await app.advanceToPhotos();
  await app.pressButton('Save');

  await app.expectSpotDetail('Elm bench');
  await expect(app.getText('New text')).toBeVisible();
});

test('one of five photos can be replaced', async ({ app }) => {
  const { owner } = await openEditForm(app, { photoCount: 5 });
  await app.advanceToPhotos();

  await app.pressButton('Remove: Photo 1 of 5');
  await app.pickPhotos([await createPhotoFile({ width: 99 })]);
  await app.pressButton('Save');

  await app.expectSpotDetail('Oak bench');
  const [{ photos }] = await app.fetchOwnSpots(owner);
  expect(photos.map(({ width }) => width)).toEqual([80, 80, 80, 80, 99]);
});

test('discarding an edit changes nothing', async ({ app }) => {
  const { owner } = await openEditForm(app, { photoCount: 1 });
  await app.getField('Name (optional)').fill('Elm bench');
  await app.advanceToPhotos();
  await app.pressButton('Remove: Photo 1 of 1');

  await app.pressButton('Close');
  await app.pressButton('Discard');

  await app.expectSpotDetail('Oak bench');
  expect(await app.fetchOwnSpots(owner)).toMatchObject([
    { name: 'Oak bench', photos: [{ position: 0 }] },
  ]);
});

test('closing an unchanged form asks nothing', async ({ app }) => {
  await openEditForm(app);

  await app.pressButton('Close');

  await app.expectSpotDetail('Oak bench');
});

test('cancelling Delete keeps the spot', async ({ app, backend }) => {
  const { owner, spot } = await createOwnedSpot(backend, { name: 'Oak bench' });
  await app.openSpot(spot, owner);

  await app.pressButton('Delete');
  await expect(
    app.getByRole('alertdialog', 'Delete this spot? Photos will be removed.'),
  ).toBeVisible();
  await app.pressButton('Cancel');

  await app.expectSpotDetail('Oak bench');
  expect(await app.fetchOwnSpots(owner)).toHaveLength(1);
});

test('confirming Delete removes the spot from the map and from My spots', async ({
  app,
  backend,
}) => {
  const { owner } = await createOwnedSpot(backend, { name: 'Oak bench' });
  await app.open({ user: owner });
  await app.getMarkers('Oak bench').click();
  await app.getSpotRow('Oak bench').click();

  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');

  await expect(app.getText('No spots here yet')).toBeVisible();
  await expect(app.getMarkers()).toHaveCount(0);
  await app.openTab('My spots');
  await expect(app.getButton('Add your first spot')).toBeVisible();
});

test('only the owner is offered Edit and Delete', async ({ app, backend }) => {
  const { spot } = await createOwnedSpot(backend);

  await app.openSpot(spot, await createUser(backend));

  await expect(app.getButton('Report')).toBeVisible();
  await expect(app.getButton(/^(Edit|Delete)$/)).toHaveCount(0);
});
