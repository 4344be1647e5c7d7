import { createOwnedSpot } from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';
import { offsetFromDevice } from './support/positions.ts';

test('filtering to fountains leaves only the fountain and counts one filter', async ({
  app,
  backend,
}) => {
  await createOwnedSpot(backend);
  await createOwnedSpot(backend, { type: 'fountain', ...offsetFromDevice({ northM: 150 }) });
  await app.open();
  await expect(app.getMarkers()).toHaveCount(2);

  await app.openFilters();
  await app.getByRole('checkbox', 'Drinking fountain').click();
  await app.pressButton('Apply');

  await expect(app.getMarkers()).toHaveCount(1);
  await expect(app.getMarkers('fountain')).toBeVisible();
  await expect(app.getButton('Filters 1')).toBeVisible();
});

test('with location refused, "Nearby only" is disabled and shows a hint', async ({
  app,
  context,
}) => {
  await context.clearPermissions();
  await app.open();

  await app.openFilters();

  await expect(app.getByRole('switch', 'Nearby only')).toBeDisabled();
  await expect(app.getText('Turn on location to see only spots near you.')).toBeInViewport();
});

test('"Nearby only" drops spots in view that lie beyond the radius', async ({ app, backend }) => {
  await createOwnedSpot(backend, { name: 'Inside', ...offsetFromDevice({ northM: 900 }) });
  await createOwnedSpot(backend, { name: 'Outside', ...offsetFromDevice({ northM: 1100 }) });
  await app.open();
  await app.getText('No spots here yet').waitFor();
  await app.panMap(0, 400);
  await expect(app.getMarkers()).toHaveCount(2);

  await app.openFilters();
  await app.getByRole('switch', 'Nearby only').click();
  await app.getByRole('radio', '1 km').click();
  await app.pressButton('Apply');

  await expect(app.getMarkers('Outside')).toBeHidden();
  await expect(app.getMarkers('Inside')).toBeVisible();
});

test('when nothing matches, Reset on the empty card brings the spots back', async ({
  app,
  backend,
}) => {
  await createOwnedSpot(backend);
  await app.open();
  await app.getByRole('checkbox', 'Shaded').click();
  await expect(app.getText('No spots match your filters')).toBeVisible();

  await app.pressButton('Reset');

  await expect(app.getMarkers('bench')).toBeVisible();
});

test('closing the sheet without Apply changes nothing', async ({ app }) => {
  await app.open();
  await app.openFilters();
  await app.getByRole('checkbox', 'Calm').click();

  await app.pressButton('Close');

  await expect(app.getButton('Filters')).toBeVisible();
});
