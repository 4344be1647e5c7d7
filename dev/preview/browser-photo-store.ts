import type { PhotoFileStore } from '@/platform/platform';

const CACHE_NAME = 'draft-photos';

const photosById = new Map<string, { blob: Blob; objectUrl: string }>();

function registerPhoto(photoId: string, blob: Blob): void {
  photosById.set(photoId, { blob, objectUrl: URL.createObjectURL(blob) });
}

/** Object URLs end with the page, so the photos are reloaded from Cache Storage at start. */
export async function loadStoredPhotos(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request))?.blob();
    if (blob) registerPhoto(new URL(request.url).pathname.slice(1), blob);
  }
}

export const browserPhotoStore: PhotoFileStore = {
  async savePhoto(photoId, temporaryUri) {
    const blob = await (await fetch(temporaryUri)).blob();
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${photoId}`, new Response(blob));
    registerPhoto(photoId, blob);
    return blob.size;
  },

  getPhotoUri: (photoId) => photosById.get(photoId)?.objectUrl ?? '',

  appendPhoto(formData, fieldName, photoId) {
    const photo = photosById.get(photoId);
    if (photo) formData.append(fieldName, photo.blob, `${photoId}.jpg`);
  },

  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),

  deletePhotosExcept(photoIds) {
    for (const photoId of photosById.keys()) {
      if (photoIds.includes(photoId)) continue;
      photosById.delete(photoId);
      void caches.open(CACHE_NAME).then((cache) => cache.delete(`/${photoId}`));
    }
  },
};
