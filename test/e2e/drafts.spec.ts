import { createUser } from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';

test('a draft with its photo survives a restart and is posted only on Save', async ({
  app,
  backend,
}) => {
  const user = await createUser(backend);
  await app.fillSpotForm(user, { photoCount: 1 });

  await app.open();
  await app.pressButton('Add spot');
  await app.pressButton('Continue');
  await expect(app.getByRole('img', 'Photo 1 of 1')).toHaveJSProperty('naturalWidth', 80);
  expect(await app.fetchOwnSpots(user)).toEqual([]);
  await app.pressButton('Save');

  await app.expectSpotDetail('Sunset bench');
  expect(await app.fetchOwnSpots(user)).toMatchObject([{ photos: [{ width: 80 }] }]);
});

test('a kept draft is offered in My spots', async ({ app, backend }) => {
  await app.open({ user: await createUser(backend) });
  await app.startSpot({ name: 'Sunset bench' });
  await app.pressButton('Close');
  await app.pressButton('Keep draft');

  await app.openTab('My spots');
  await app.pressButton('Continue');

  await expect(app.getField('Name (optional)')).toHaveValue('Sunset bench');
});

test('a discarded draft is gone', async ({ app, backend }) => {
  await app.open({ user: await createUser(backend) });
  await app.startSpot({ name: 'Sunset bench' });
  await app.pressButton('Close');
  await app.pressButton('Discard');

  await app.pressButton('Add spot');
  await app.advanceToStep('details');

  await expect(app.getField('Name (optional)')).toHaveValue('');
});
