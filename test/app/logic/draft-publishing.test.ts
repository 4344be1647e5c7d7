import { phonePlatform } from '@/platform/phone/phone-platform';
import { setPlatform } from '@/platform/platform';
import { removeDraftPhoto } from '@/services/draft-photos.service';
import { publishDraft } from '@/services/draft-publishing.service';
import { createEditDraft, findDraft, updateDraft } from '@/services/drafts.service';

import { stubApi, throwNetworkError } from '../support/api-stub';
import { buildPhoto, buildSpot } from '../support/builders';

setPlatform(phonePlatform);

/** Serves one spot and logs the changes to its photos. */
function stubPhotoApi(spot) {
  const server = { photos: spot.photos, log: [], failingIds: [] };
  const deletePhoto = (photoId) => {
    server.log.push(`delete ${photoId}`);
    server.photos = server.photos.filter(({ id }) => id !== photoId);
    return { status: 204 };
  };
  stubApi({
    [`PATCH /spots/${spot.id}`]: () => ({ data: { ...spot, photos: server.photos } }),
    [`POST /spots/${spot.id}/photos`]: ({ data }) => {
      const [photoId] = data.getAll('id');
      if (server.failingIds.includes(photoId)) throwNetworkError();
      server.log.push(`upload ${photoId}`);
      server.photos = [...server.photos, buildPhoto(photoId)];
      return { status: 201, data: buildPhoto(photoId) };
    },
    ...Object.fromEntries(
      spot.photos.map(({ id }) => [`DELETE /photos/${id}`, () => deletePhoto(id)]),
    ),
  });
  return server;
}

function editPhotos({ existingIds = [], removedIds = [], addedIds }) {
  const spot = buildSpot({ photos: existingIds.map(buildPhoto) });
  const { values } = createEditDraft(spot);
  for (const photoId of removedIds) removeDraftPhoto(spot.id, photoId);
  const addedPhotos = addedIds.map((id) => ({ id, uploadState: 'pending', isLocal: true }));
  updateDraft(spot.id, ({ photos }) => ({ photos: [...photos, ...addedPhotos] }));
  const options = { signal: new AbortController().signal, onProgress() {} };
  return {
    spotId: spot.id,
    server: stubPhotoApi(spot),
    saveDraft: () => publishDraft(findDraft(spot.id), values, options),
  };
}

test('a removed photo is deleted only after the new ones are uploaded', async () => {
  const { server, saveDraft } = editPhotos({
    existingIds: ['old'],
    removedIds: ['old'],
    addedIds: ['new1', 'new2'],
  });
  await saveDraft();
  expect(server.log).toEqual(['upload new1', 'upload new2', 'delete old']);
});

test('on a full spot, a removed photo is deleted early only when its slot is needed', async () => {
  const { server, saveDraft } = editPhotos({
    existingIds: ['old1', 'old2', 'old3', 'old4', 'old5'],
    removedIds: ['old2', 'old3', 'old4'],
    addedIds: ['new1', 'new2'],
  });
  await saveDraft();
  expect(server.log).toEqual([
    'delete old2',
    'upload new1',
    'delete old3',
    'upload new2',
    'delete old4',
  ]);
});

test('a removed photo is kept when its replacement fails to upload', async () => {
  const { server, saveDraft } = editPhotos({
    existingIds: ['old'],
    removedIds: ['old'],
    addedIds: ['new'],
  });
  server.failingIds = ['new'];
  await expect(saveDraft()).rejects.toMatchObject({ code: 'network' });
  expect(server.log).toEqual([]);
});

test('a failed upload does not stop the others', async () => {
  const { spotId, server, saveDraft } = editPhotos({ addedIds: ['new1', 'new2'] });
  server.failingIds = ['new1'];
  await expect(saveDraft()).rejects.toThrow();
  expect(findDraft(spotId).photos).toMatchObject([
    { uploadState: 'failed' },
    { uploadState: 'uploaded' },
  ]);
});

test('a retry uploads only the photos that are missing', async () => {
  const { server, saveDraft } = editPhotos({ addedIds: ['new1', 'new2'] });
  server.failingIds = ['new1'];
  await expect(saveDraft()).rejects.toThrow();
  server.failingIds = [];
  await saveDraft();
  expect(server.log).toEqual(['upload new2', 'upload new1']);
});
