import { getDistanceM } from '@gingham/contract';

import {
  createImage,
  createOwnedSpot,
  createUser,
  DEFAULT_POSITION,
  generateEmail,
  insertSpots,
} from '../support/factories.ts';
import { createPhotoFile } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';
import { offsetFromDevice } from './support/positions.ts';

async function saveBenchFromStepOne(app) {
  await app.advanceToStep('details');
  await app.getByRole('radio', 'Bench').click();
  await app.advanceToPhotos();
  await app.pressButton('Save');
  await app.expectSpotDetail('Bench');
}

test('a shaded, calm bench with two photos shows in its detail, on the map and in My spots', async ({
  app,
  backend,
}) => {
  await app.open({ user: await createUser(backend) });
  await app.startSpot({ name: 'Sunset bench' });
  await app.advanceToStep('attributes');
  await app.getByRole('radio', 'Shaded').click();
  await app.getByRole('switch', /^Calm/).click();
  await app.advanceToStep('photos');
  await app.pickPhotos([await createPhotoFile(), await createPhotoFile({ width: 90 })]);

  await app.pressButton('Save');

  await app.expectSpotDetail('Sunset bench');
  await expect(app.getText('Shaded')).toBeVisible();
  await expect(app.getText('Calm')).toBeVisible();
  await expect(app.getByRole('img', 'Photo 1 of 2')).toHaveJSProperty('naturalWidth', 80);
  await app.swipeLeft(app.getByRole('img', 'Photo 1 of 2'));
  await expect(app.getByRole('img', 'Photo 2 of 2')).toHaveJSProperty('naturalWidth', 90);
  await app.pressButton('Back');
  await expect(app.getMarkers('Sunset bench')).toBeInViewport();
  await app.openTab('My spots');
  await expect(app.getSpotRow('Sunset bench')).toBeVisible();
});

test('a newcomer signs in with an emailed code and lands in the form', async ({ app }) => {
  await app.open();
  await app.pressButton('Add a spot');

  await app.signInWithCode(generateEmail());
  await app.getField('Display name').fill('Bench fan');
  await app.pressButton('Save');
  await saveBenchFromStepOne(app);

  await expect(app.getText('Bench fan')).toBeVisible();
});

test('dragging the map moves the pin', async ({ app, backend }) => {
  const user = await createUser(backend);
  await app.open({ user });
  await app.expectMapCenter(DEFAULT_POSITION);
  await app.pressButton('Add spot');

  await app.panMap(100);
  await saveBenchFromStepOne(app);

  const [spot] = await app.fetchOwnSpots(user);
  expect(getDistanceM(spot, offsetFromDevice({ eastM: -47 }))).toBeLessThan(2);
});

test('a form opened before the first fix moves its pin to that fix', async ({
  app,
  backend,
  context,
}) => {
  await context.setGeolocation(null);
  await app.open({ user: await createUser(backend) });
  await app.pressButton('Add spot');
  await app.getField('Latitude, longitude').waitFor();

  await context.setGeolocation({ latitude: 48.1, longitude: 11.5 });

  await expect(app.getField('Latitude, longitude')).toHaveValue('48.10000, 11.50000');
});

test('typed coordinates place the pin without the map', async ({ app, backend }) => {
  const user = await createUser(backend);
  await app.open({ user });
  await app.pressButton('Add spot');

  await app.getField('Latitude, longitude').fill(' 48,1372  11,5756 ');
  await saveBenchFromStepOne(app);

  expect(await app.fetchOwnSpots(user)).toMatchObject([{ lat: 48.1372, lng: 11.5756 }]);
});

test('the form does not go on without a type', async ({ app, backend }) => {
  await app.open({ user: await createUser(backend) });
  await app.pressButton('Add spot');
  await app.advanceToStep('details');

  await app.pressButton('Next');

  await expect(app.getText('Choose what kind of spot this is.')).toBeVisible();
});

test('a name is limited to 60 code points, and longer text is kept', async ({ app, backend }) => {
  await app.open({ user: await createUser(backend) });

  await app.startSpot({ name: '🌳'.repeat(61) });

  await expect(app.getText('61/60')).toBeVisible();
  await expect(app.getText(/at most 60 characters/)).toBeVisible();
});

test('a sideways 12-megapixel photo is stored upright at 1600 px', async ({ app, backend }) => {
  const user = await createUser(backend);
  const buffer = await createImage({ width: 4000, height: 3000 })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await app.fillSpotForm(user);

  await app.pickPhotos([{ name: 'sideways.jpg', mimeType: 'image/jpeg', buffer }]);
  await expect(app.getByRole('img', 'Photo 1 of 1')).toHaveJSProperty('naturalHeight', 1600);
  await app.pressButton('Save');
  await app.expectSpotDetail('Sunset bench');

  expect(await app.fetchOwnSpots(user)).toMatchObject([
    { photos: [{ width: 1200, height: 1600 }] },
  ]);
});

test('a text file named .jpg is refused, and the other photo stays', async ({ app, backend }) => {
  await app.fillSpotForm(await createUser(backend));

  await app.pickPhotos([
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('notes') },
    await createPhotoFile(),
  ]);

  await expect(app.getToast("That file isn't a photo we can use.")).toBeVisible();
  await expect(app.getText('Photos · 1 of 5')).toBeVisible();
});

test('picking six photos keeps five', async ({ app, backend }) => {
  await app.fillSpotForm(await createUser(backend), { photoCount: 6 });

  await expect(app.getText('Photos · 5 of 5')).toBeVisible();
});

test('a saved spot shows on the map even where the view is over the cap', async ({
  app,
  backend,
}) => {
  // Rank 0 puts every one of these ahead of the new spot in the server's sample.
  await insertSpots(backend, await createUser(backend), 320, { type: 'bin', randomDraw: 0 });
  await app.fillSpotForm(await createUser(backend));
  await app.pressButton('Save');
  await app.expectSpotDetail('Sunset bench');

  await app.pressButton('Back');

  await expect(app.getText('Zoom in to see more')).toBeVisible();
  await expect(app.getMarkers('Sunset bench')).toBeVisible();
});

test.describe('with a table 5 m away', () => {
  test.beforeEach(async ({ app, backend }) => {
    await createOwnedSpot(backend, {
      type: 'table',
      name: 'Old table',
      ...offsetFromDevice({ northM: 5 }),
    });
    await app.open({ user: await createUser(backend) });
    await app.expectMapCenter(DEFAULT_POSITION);
    await app.startSpot({ type: 'table', name: 'New table' });
    await app.pressButton('Next');
  });

  test('adding a table shows the duplicate warning', async ({ app }) => {
    await expect(app.getByRole('alertdialog', 'A similar spot exists here')).toBeVisible();
  });

  test('"View it" opens the existing spot and keeps the draft', async ({ app }) => {
    await app.pressButton('View it');
    await app.expectSpotDetail('Old table');
    await app.pressButton('Back');

    await expect(app.getField('Name (optional)')).toHaveValue('New table');
  });

  test('"Add anyway" saves the spot without asking again', async ({ app }) => {
    await app.pressButton('Add anyway');
    await app.getByRole('heading', 'What is it like?').waitFor();
    await app.advanceToStep('photos');
    await app.pressButton('Save');

    await app.expectSpotDetail('New table');
  });
});
