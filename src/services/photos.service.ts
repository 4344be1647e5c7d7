import type { Photo, PhotoSize } from '@gingham/contract';

import { APP_CONFIG } from '@/constants/app-config';
import { getPlatform } from '@/platform/platform';

import { deleteIfPresent, httpClient } from './http-client';

/** On Android the timeout covers the whole transfer. */
const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

export function getPhotoUrl(photoId: string, size: PhotoSize): string {
  return `${APP_CONFIG.apiUrl}/photos/${photoId}?size=${size}`;
}

export async function uploadPhoto(
  spotId: string,
  photoId: string,
  { signal, onProgress }: UploadOptions,
): Promise<Photo> {
  const formData = new FormData();
  formData.append('id', photoId);
  getPlatform().photoFileStore.appendPhoto(formData, 'file', photoId);
  const { data } = await httpClient.post<Photo>(`/spots/${spotId}/photos`, formData, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
  return data;
}

export function deletePhoto(photoId: string, signal: AbortSignal): Promise<void> {
  return deleteIfPresent(`/photos/${photoId}`, signal);
}
