import { LIMITS, type Photo, type Spot, type SpotFields } from '@gingham/contract';
import { isCancel } from 'axios';

import type { SpotDraft } from '@/types/draft.types';
import { hasErrorCode, isClientError } from '@/utils/request-error';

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
      await deletePhoto(removedPhoto.id, signal);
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
      if (isCancel(error) || hasErrorCode(error, 'unauthenticated')) throw error;
      setUploadState(spot.id, id, 'failed');
      uploadErrors.push(error);
    }
  }
  if (uploadErrors.length > 0) throw uploadErrors[0];

  // Old photos are deleted last, so that a failed upload does not leave the spot without any.
  await deleteRemovedPhotos(LIMITS.photosPerSpot);
}

function sendFields(
  { spotId, mode, editedFields }: SpotDraft,
  fields: SpotFields,
  signal: AbortSignal,
): Promise<Spot> {
  if (mode === 'create') return createSpot(spotId, fields, signal);
  const changes = Object.fromEntries(editedFields.map((name) => [name, fields[name]]));
  return updateSpot(spotId, changes, signal);
}

async function saveFields(
  draft: SpotDraft,
  fields: SpotFields,
  signal: AbortSignal,
): Promise<Spot> {
  const setPublishState = (publishState: SpotDraft['publishState']): void =>
    updateDraft(draft.spotId, () => ({ publishState }));

  if (draft.publishState === 'unsent') setPublishState('unconfirmed');
  try {
    const spot = await sendFields(draft, fields, signal);
    setPublishState('published');
    return spot;
  } catch (error) {
    if (isClientError(error)) setPublishState(draft.publishState);
    throw error;
  }
}

/** Saves the fields, then the photos. Every step is idempotent, so a retry just calls it again. */
export async function publishDraft(
  draft: SpotDraft,
  fields: SpotFields,
  options: PublishOptions,
): Promise<void> {
  const spot = await saveFields(draft, fields, options.signal);
  await syncPhotos(spot, draft, options);
}
