import { randomUUID } from 'node:crypto';

import { IMPORT_ACCOUNT_ID, OSM_COPYRIGHT_URL, OSM_CREDIT } from '@gingham/contract';
import { afterAll, describe, expect, test } from 'vitest';

import { deleteSpot } from '../../support/api-calls.ts';
import { startBackend } from '../../support/backend.ts';
import {
  createOwnedSpot,
  createPhoto,
  createReports,
  createSpot,
  createUser,
} from '../../support/factories.ts';
import { decodeEntities, getMetaContent, listLinkUrls } from './html.ts';

const backend = await startBackend({ PUBLIC_URL: 'http://gingham.example/picnic' });
afterAll(() => backend.stop());

async function getSpotPage(spotId: string, expectedStatus = 200) {
  const response = await backend
    .request()
    .get(`/s/${spotId}`)
    .expect(expectedStatus)
    .expect('Content-Type', /html/);
  return response.text;
}

describe('a shared spot', () => {
  test('shows its name, description and author', async () => {
    const { spot } = await createOwnedSpot(backend, {
      name: 'Oak bench',
      description: 'By the pond',
    });

    const html = await getSpotPage(spot.id);

    expect(html).toContain('>Oak bench</h1>');
    expect(html).toContain('>By the pond</p>');
    expect(html).toContain('>Test user</strong>');
  });

  test('has badges for what is stated, and none for what is not', async () => {
    const { spot } = await createOwnedSpot(backend, {
      type: 'toilet',
      sunExposure: 'shaded',
      calm: true,
      covered: false,
      fee: false,
    });

    const badges = (await getSpotPage(spot.id)).matchAll(
      /<li class="badge">.*?<\/svg>(.*?)<\/li>/g,
    );

    expect([...badges].map(([, label]) => label)).toEqual(['Shaded', 'Calm', 'Free']);
  });

  test('links to walking directions and to the app', async () => {
    const { spot } = await createOwnedSpot(backend, { lat: -33.8688, lng: 151.2093 });

    const urls = listLinkUrls(await getSpotPage(spot.id));

    expect(urls).toContain(
      'https://www.google.com/maps/dir/?api=1&destination=-33.868800%2C151.209300&travelmode=walking',
    );
    expect(urls).toContain(`gingham://s/${spot.id}`);
  });

  test('shows its photos in order, under the path of PUBLIC_URL', async () => {
    const { owner, spot } = await createOwnedSpot(backend);
    const photos = [
      await createPhoto(backend, owner, spot),
      await createPhoto(backend, owner, spot),
    ];

    const images = (await getSpotPage(spot.id)).matchAll(/<img src="([^"]*)" alt="Photo/g);

    expect([...images].map(([, url]) => url)).toEqual(
      photos.map(({ id }) => `/picnic/photos/${id}`),
    );
  });

  test('shows the distance to the nearest toilet', async () => {
    const { spot } = await createOwnedSpot(backend, { lat: 10, lng: 10 });
    await createOwnedSpot(backend, { type: 'toilet', lat: 10.001, lng: 10 });

    expect(await getSpotPage(spot.id)).toContain('Toilet <strong>111&nbsp;m</strong>');
  });

  test('credits OpenStreetMap when it was imported', async () => {
    const { spot } = await createOwnedSpot(backend);
    await backend.database.pool.query('UPDATE spots SET owner_id = $1 WHERE id = $2', [
      IMPORT_ACCOUNT_ID,
      spot.id,
    ]);

    expect(await getSpotPage(spot.id)).toContain(
      `<a href="${OSM_COPYRIGHT_URL}">${OSM_CREDIT}</a>`,
    );
  });

  test.each(['</title><script>', '"><script>', '{{title}} $t(layout.terms)'])(
    'keeps %s as text',
    async (text) => {
      const owner = await createUser(backend, { displayName: text });
      const spot = await createSpot(backend, owner, { name: text, description: text });

      const html = await getSpotPage(spot.id);

      expect(html).not.toContain('<script');
      expect(decodeEntities(html.match(/<title>(.*?)<\/title>/)[1])).toBe(`${text} · Gingham`);
      expect(getMetaContent(html, 'og:description')).toBe(text);
    },
  );
});

describe('the link preview', () => {
  test('has absolute URLs of the page and the first photo', async () => {
    const { owner, spot } = await createOwnedSpot(backend);
    const photo = await createPhoto(backend, owner, spot);

    const html = await getSpotPage(spot.id);

    expect(getMetaContent(html, 'og:url')).toBe(`http://gingham.example/picnic/s/${spot.id}`);
    expect(getMetaContent(html, 'og:image')).toBe(
      `http://gingham.example/picnic/photos/${photo.id}`,
    );
  });

  test('falls back on the type, the badges and the app icon', async () => {
    const { spot } = await createOwnedSpot(backend, { type: 'table', niceView: true });

    const html = await getSpotPage(spot.id);

    expect(getMetaContent(html, 'og:title')).toBe('Picnic table');
    expect(getMetaContent(html, 'og:description')).toBe('Picnic table · Nice view');
    expect(getMetaContent(html, 'og:image')).toBe('http://gingham.example/picnic/static/icon.png');
  });
});

describe('the 404 page', async () => {
  const unknownSpotPage = await getSpotPage(randomUUID(), 404);

  test('says that the spot is not available', () => {
    expect(unknownSpotPage).toContain('<h1>This spot isn’t available</h1>');
  });

  test('is the same for a hidden spot', async () => {
    const { spot } = await createOwnedSpot(backend);
    await createReports(backend, spot, 3);

    expect(await getSpotPage(spot.id, 404)).toBe(unknownSpotPage);
  });

  test('is the same for a deleted spot', async () => {
    const { owner, spot } = await createOwnedSpot(backend);
    await deleteSpot(backend, owner, spot);

    expect(await getSpotPage(spot.id, 404)).toBe(unknownSpotPage);
  });

  test.each(['3f2b8c1e-77', '%E2%80%A6'])('is the same for the malformed id %s', async (id) => {
    expect(await getSpotPage(id, 404)).toBe(unknownSpotPage);
  });
});
