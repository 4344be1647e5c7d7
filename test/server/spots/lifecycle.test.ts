import { spotSchema } from '@gingham/contract';
import { afterAll, expect, test } from 'vitest';

import { startBackend } from '../../support/backend.ts';
import { createPhoto, createSpot, createUser } from '../../support/factories.ts';

const backend = await startBackend();
afterAll(() => backend.stop());

test('a created spot has the shape that the contract declares', async () => {
  const spot = await createSpot(backend, await createUser(backend));

  expect(spotSchema.strict().parse(spot)).toEqual(spot);
});

test.each([
  'bbox=9,9,11,11',
  'lat=10&lng=10&radiusKm=1',
  'bbox=9,9,11,11&lat=10&lng=10&radiusKm=1&attrs=calm',
  'bbox=9,9,11,11&near=toilet',
])('a visitor finds a new spot and its photo with %s', async (queryString) => {
  const owner = await createUser(backend);
  const spot = await createSpot(backend, owner, { lat: 10, lng: 10, calm: true });
  await createSpot(backend, owner, { lat: 10.001, lng: 10, type: 'toilet' });
  const photo = await createPhoto(backend, owner, spot);

  const response = await backend.request().get(`/spots?${queryString}`).expect(200);

  expect(response.body.items).toContainEqual(
    expect.objectContaining({ id: spot.id, photos: [photo] }),
  );
});
