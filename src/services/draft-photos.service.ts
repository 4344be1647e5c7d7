import { LIMITS, type UploadState } from '@gingham/contract';
import { randomUUID } from 'expo-crypto';

import { i18n } from '@/i18n/i18n';
import { getPlatform } from '@/platform/platform';

import { findDraft, updateDraft } from './drafts.service';
import { resizeToJpeg } from './photo-resize.service';
import { showToast } from './toast.service';

export function countFreePhotoSlots(spotId: string): number {
  const draft = findDraft(spotId);
  return draft ? LIMITS.photosPerSpot - draft.photos.length : 0;
}

type PhotoProblem =
  'unsupported_image' | 'deviceStorage' | 'payload_too_large' | 'photo_limit_reached';

/** Resolves to null once the photo is in the draft, or else to what prevented that. */
async function addDraftPhoto(spotId: string, imageUri: string): Promise<PhotoProblem | null> {
  if (countFreePhotoSlots(spotId) === 0) return 'photo_limit_reached';
  const jpegUri = await resizeToJpeg(imageUri).catch(() => null);
  if (jpegUri === null) return 'unsupported_image';

  const id = randomUUID();
  const byteSize = await getPlatform()
    .photoFileStore.savePhoto(id, jpegUri)
    .catch(() => null);
  if (byteSize === null) return 'deviceStorage';
  if (byteSize > LIMITS.photoBytes) return 'payload_too_large';

  updateDraft(spotId, ({ photos }) => ({
    photos: [...photos, { id, uploadState: 'pending', isLocal: true }],
    isModified: true,
  }));
  return null;
}

/** Adds images one at a time, because each decoded image holds tens of megabytes. */
export async function addDraftPhotos(spotId: string, imageUris: string[]): Promise<void> {
  for (const imageUri of imageUris) {
    const problem = await addDraftPhoto(spotId, imageUri);
    getPlatform().photoFileStore.deleteTemporaryFile(imageUri);
    if (problem && findDraft(spotId))
      showToast({ tone: 'error', message: i18n.t(`errors.${problem}`) });
  }
}

/** Records every removed id: an upload that seemed to fail may have reached the server. */
export function removeDraftPhoto(spotId: string, photoId: string): void {
  updateDraft(spotId, ({ photos, removedPhotoIds }) => ({
    photos: photos.filter(({ id }) => id !== photoId),
    removedPhotoIds: [...removedPhotoIds, photoId],
    isModified: true,
  }));
}

export function setUploadState(spotId: string, photoId: string, uploadState: UploadState): void {
  updateDraft(spotId, ({ photos }) => ({
    photos: photos.map((photo) => (photo.id === photoId ? { ...photo, uploadState } : photo)),
  }));
}
