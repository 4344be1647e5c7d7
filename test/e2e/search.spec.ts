import { expect, test } from './support/fixtures.ts';

const PLACES_REQUEST = { method: 'GET', path: /^\/places/ };

test.use({ hasSampleData: true });

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.pressButton('Search for a town or park');
});

test('picking a search result moves the map there', async ({ app, page }) => {
  await page.getByRole('searchbox').fill('munchen');

  await app
    .getButton(/^Munich/)
    .first()
    .click();

  await expect
    .poll(() => app.network.getLastQueriedCenter())
    .toEqual({
      lat: expect.closeTo(48.14, 1),
      lng: expect.closeTo(11.58, 1),
    });
});

test('search starts at the third character', async ({ app, page }) => {
  await page.getByRole('searchbox').pressSequentially('lod', { delay: 400 });
  await app.getButton(/^Lod/).first().waitFor();

  const queries = app.network
    .listRequests(PLACES_REQUEST)
    .map((request) => new URL(request.url()).search);
  expect(queries).toEqual(['?q=lod']);
});

test('a search without matches says so', async ({ app, page }) => {
  await page.getByRole('searchbox').fill('qqxxzz');

  await expect(app.getText('No places found')).toBeVisible();
});
