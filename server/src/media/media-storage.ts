import { randomBytes } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoSize } from '@gingham/contract';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { and, eq, gt, lt } from 'drizzle-orm';

import { Database, type Transaction } from '../database/database.ts';
import { orphanedFiles } from '../database/schema/orphaned-files.ts';
import { offsetNow, SECONDS_PER_HOUR } from '../database/time.ts';
import { ApiError } from '../http/api-error.ts';
import { describeError } from '../logging/describe-error.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';

const STORAGE_KEY_BYTES = 12;
const PHOTO_SIZES: PhotoSize[] = ['full', 'thumb'];
const SWEEP_BATCH_SIZE = 500;

// The gap between these two ages means that no file can be both claimed and swept.
const MIN_SWEEP_AGE_SECONDS = SECONDS_PER_HOUR;
const MAX_CLAIM_AGE_SECONDS = MIN_SWEEP_AGE_SECONDS / 2;

/**
 * Photo files under MEDIA_DIR. Files are written before their row is inserted and removed after it
 * is deleted, so a crash can leave an orphaned file but never a row without its file.
 *
 * The sweep removes only keys listed in `orphaned_files`. It never concludes from a missing row
 * that a file is unused, so a server on an empty or wrong database erases no photo.
 */
@Injectable()
export class MediaStorage {
  private readonly logger = new Logger(MediaStorage.name);
  private readonly photoDirectory: string;

  constructor(
    private readonly database: Database,
    @Inject(SETTINGS) { MEDIA_DIR }: Settings,
  ) {
    this.photoDirectory = path.join(MEDIA_DIR, 'photos');
  }

  getPhotoPath(storageKey: string, size: PhotoSize): string {
    return path.join(this.photoDirectory, storageKey.slice(0, 2), `${storageKey}.${size}.jpg`);
  }

  /** Returns the new storage key. Its files count as orphaned until `claimPhoto` commits. */
  async writePhoto(jpegBySize: Record<PhotoSize, Buffer>): Promise<string> {
    const storageKey = randomBytes(STORAGE_KEY_BYTES).toString('hex');
    await this.database.insert(orphanedFiles).values({ storageKey });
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

  /** Exempts the files from the sweep. `transaction` must be the one that inserts the photo row. */
  async claimPhoto(transaction: Transaction, storageKey: string): Promise<void> {
    const isClaimable = gt(orphanedFiles.createdAt, offsetNow(-MAX_CLAIM_AGE_SECONDS));
    const { rowCount } = await transaction
      .delete(orphanedFiles)
      .where(and(eq(orphanedFiles.storageKey, storageKey), isClaimable));
    if (rowCount === 0) throw new ApiError('service_unavailable');
  }

  /** Does not throw: the rows are already gone, and the sweep removes what is left. */
  async removePhotos(storageKeys: string[]): Promise<void> {
    try {
      for (const storageKey of storageKeys) await this.removePhoto(storageKey);
    } catch (error) {
      this.logger.warn({ msg: 'removing photo files failed', error: describeError(error) });
    }
  }

  async removeOrphanedPhotos(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const batch = await this.database
        .select()
        .from(orphanedFiles)
        .where(lt(orphanedFiles.createdAt, offsetNow(-MIN_SWEEP_AGE_SECONDS)))
        .limit(SWEEP_BATCH_SIZE);
      if (batch.length === 0) return;
      for (const { storageKey } of batch) await this.removePhoto(storageKey);
    }
  }

  private async removePhoto(storageKey: string): Promise<void> {
    for (const size of PHOTO_SIZES) await rm(this.getPhotoPath(storageKey, size), { force: true });
    await this.database.delete(orphanedFiles).where(eq(orphanedFiles.storageKey, storageKey));
  }
}
