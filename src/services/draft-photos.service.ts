import { LIMITS, type UploadState } from '@gingham/contract';
import { randomUUID } from 'expo-crypto';

import { i18n } from '@/i18n/i18n';
import { getPlatform } from '@/platform/platform';
import { hasErrorCode, RequestError } from '@/utils/request-error';

import { findDraft, updateDraft } from './drafts.service';
import { resizeToJpeg } from './photo-resize.service';
import { showToast } from './toast.service';

export function countFreePhotoSlots(spotId: string): number {
  const draft = findDraft(spotId);
  return draft ? LIMITS.photosPerSpot - draft.photos.length : 0;
}

async function addDraftPhoto(spotId: string, imageUri: string): Promise<void> {
  const id = randomUUID();
  const byteSize = await getPlatform().photoFileStore.savePhoto(id, await resizeToJpeg(imageUri));
  if (byteSize > LIMITS.photoBytes) throw new RequestError('payload_too_large');
  updateDraft(spotId, ({ photos }) => ({
    photos: [...photos, { id, uploadState: 'pending', isLocal: true }],
    isModified: true,
  }));
}

/** Adds images one at a time, because each decoded image holds tens of megabytes. */
export async function addDraftPhotos(spotId: string, imageUris: string[]): Promise<void> {
  const freeSlotCount = countFreePhotoSlots(spotId);
  if (imageUris.length > freeSlotCount) {
    showToast({ tone: 'error', message: i18n.t('errors.photo_limit_reached') });
  }
  for (const imageUri of imageUris.slice(0, freeSlotCount)) {
    try {
      await addDraftPhoto(spotId, imageUri);
    } catch (error) {
      const code = hasErrorCode(error, 'payload_too_large')
        ? 'payload_too_large'
        : 'unsupported_image';
      showToast({ tone: 'error', message: i18n.t(`errors.${code}`) });
    }
  }
  for (const imageUri of imageUris) getPlatform().photoFileStore.deleteTemporaryFile(imageUri);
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
