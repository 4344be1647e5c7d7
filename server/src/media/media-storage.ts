import { randomBytes } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoSize } from '@gingham/contract';
import { Inject, Injectable, Logger } from '@nestjs/common';

import { ApiError } from '../http/api-error.ts';
import { describeError } from '../logging/describe-error.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';

const STORAGE_KEY_BYTES = 12;
const PHOTO_SIZES: PhotoSize[] = ['full', 'thumb'];

/**
 * Photo files under MEDIA_DIR. Files are written before their row is inserted and removed after it
 * is deleted, so a crash can leave an orphaned file but never a row without its file.
 */
@Injectable()
export class MediaStorage {
  private readonly logger = new Logger(MediaStorage.name);
  readonly photoDirectory: string;
  /** Holds uploads while they are received and decoded. */
  readonly uploadDirectory: string;

  constructor(@Inject(SETTINGS) { MEDIA_DIR }: Settings) {
    this.photoDirectory = path.join(MEDIA_DIR, 'photos');
    this.uploadDirectory = path.join(MEDIA_DIR, 'uploads');
  }

  getPhotoPath(storageKey: string, size: PhotoSize): string {
    return path.join(this.photoDirectory, storageKey.slice(0, 2), `${storageKey}.${size}.jpg`);
  }

  /** Returns the new storage key. */
  async writePhoto(jpegBySize: Record<PhotoSize, Buffer>): Promise<string> {
    const storageKey = randomBytes(STORAGE_KEY_BYTES).toString('hex');
    try {
      for (const size of PHOTO_SIZES) {
        const filePath = this.getPhotoPath(storageKey, size);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, jpegBySize[size], { flush: true });
      }
    } catch (cause) {
      throw new ApiError('service_unavailable', { cause });
    }
    return storageKey;
  }

  /** Does not throw: the rows are already gone, and the sweep removes what is left. */
  async removePhotos(storageKeys: string[]): Promise<void> {
    try {
      for (const storageKey of storageKeys) {
        for (const size of PHOTO_SIZES) {
          await rm(this.getPhotoPath(storageKey, size), { force: true });
        }
      }
    } catch (error) {
      this.logger.warn({ msg: 'removing photo files failed', error: describeError(error) });
    }
  }
}
