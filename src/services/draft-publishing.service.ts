import { LIMITS, type Photo, type Spot, type SpotFields } from '@gingham/contract';

import type { SpotDraft } from '@/types/draft.types';
import { hasErrorCode } from '@/utils/request-error';

import { setUploadState } from './draft-photos.service';
import { updateDraft } from './drafts.service';
import { deletePhoto, uploadPhoto } from './photos.service';
import { cacheSpots } from './spot-cache.service';
import { createSpot, updateSpot } from './spots.service';

export interface UploadProgress {
  photoId: string;
  /** From 0 to 1. */
  fraction: number;
}

interface PublishOptions {
  signal: AbortSignal;
  onProgress: (progress: UploadProgress) => void;
}

/** Makes the server's photos match the draft's. Throws the first failure after trying them all. */
async function syncPhotos(spot: Spot, draft: SpotDraft, options: PublishOptions): Promise<void> {
  const { signal, onProgress } = options;
  let serverPhotos = spot.photos;

  function setServerPhotos(photos: Photo[]): void {
    serverPhotos = photos;
    cacheSpots([{ ...spot, photos }]);
  }

  async function deleteRemovedPhotos(maxCount: number): Promise<void> {
    const removedPhotos = serverPhotos.filter(({ id }) => draft.removedPhotoIds.includes(id));
    for (const removedPhoto of removedPhotos.slice(0, maxCount)) {
      await deletePhoto(removedPhoto.id);
      setServerPhotos(serverPhotos.filter((photo) => photo !== removedPhoto));
    }
  }

  async function uploadIfMissing(photoId: string): Promise<void> {
    if (serverPhotos.some(({ id }) => id === photoId)) return;
    const reportProgress = (fraction: number): void => onProgress({ photoId, fraction });
    reportProgress(0);
    if (serverPhotos.length >= LIMITS.photosPerSpot) await deleteRemovedPhotos(1);
    const photo = await uploadPhoto(spot.id, photoId, { signal, onProgress: reportProgress });
    setServerPhotos([...serverPhotos, photo]);
  }

  const uploadErrors: unknown[] = [];
  for (const { id } of draft.photos.filter(({ isLocal }) => isLocal)) {
    try {
      await uploadIfMissing(id);
      setUploadState(spot.id, id, 'uploaded');
    } catch (error) {
      if (signal.aborted || hasErrorCode(error, 'unauthenticated')) throw error;
      setUploadState(spot.id, id, 'failed');
      uploadErrors.push(error);
    }
  }
  if (uploadErrors.length > 0) throw uploadErrors[0];

  // Old photos are deleted last, so that a failed upload does not leave the spot without any.
  await deleteRemovedPhotos(LIMITS.photosPerSpot);
}

/** Saves the fields, then the photos. Every step is idempotent, so a retry just calls it again. */
export async function publishDraft(
  draft: SpotDraft,
  fields: SpotFields,
  options: PublishOptions,
): Promise<void> {
  const saveFields = draft.mode === 'create' ? createSpot : updateSpot;
  const spot = await saveFields(draft.spotId, fields);
  updateDraft(draft.spotId, () => ({ isPublished: true }));
  await syncPhotos(spot, draft, options);
}
