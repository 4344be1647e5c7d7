import { randomUUID } from 'node:crypto';

import { LIMITS, type Photo, type PhotoSize } from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';

import { Database, type Executor } from '../database/database.ts';
import { requireFirstRow } from '../database/rows.ts';
import { type PhotoRow, photos } from '../database/schema/photos.ts';
import { spots } from '../database/schema/spots.ts';
import type { UserRow } from '../database/schema/users.ts';
import type { Viewer } from '../http/access.decorators.ts';
import { ApiError } from '../http/api-error.ts';
import { MediaStorage } from '../media/media-storage.ts';
import { RateLimitsService } from '../rate-limits/rate-limits.service.ts';
import { getOwnedSpotRow, isVisibleTo } from '../spots/spot-access.ts';
import { PHOTO_JSON } from '../spots/spot-projection.ts';
import { runSpotTransaction } from '../spots/spot-write-lock.ts';
import { encodePhoto } from './encode-photo.ts';

interface UploadTarget {
  owner: UserRow;
  spotId: string;
  photoId: string;
}

interface UploadResult {
  photo: Photo;
  isNew: boolean;
}

type StoredFile = Pick<PhotoRow, 'storageKey' | 'width' | 'height'>;

/** Returns the earlier upload with this id, or else the free position. Throws if there is neither. */
async function checkUpload(
  executor: Executor,
  { owner, spotId, photoId }: UploadTarget,
): Promise<{ existingPhoto: Photo } | { freePosition: number }> {
  await getOwnedSpotRow(executor, spotId, owner);
  const [existingRow] = await executor
    .select({ photo: PHOTO_JSON, spotId: photos.spotId })
    .from(photos)
    .where(eq(photos.id, photoId));
  if (existingRow) {
    if (existingRow.spotId !== spotId) throw new ApiError('id_conflict');
    return { existingPhoto: existingRow.photo };
  }
  const photoCount = await executor.$count(photos, eq(photos.spotId, spotId));
  if (photoCount >= LIMITS.photosPerSpot) throw new ApiError('photo_limit_reached');
  return { freePosition: photoCount };
}

async function getVisiblePhotoRow(
  executor: Executor,
  photoId: string,
  viewer: Viewer,
): Promise<PhotoRow> {
  const [row] = await executor
    .select({ photo: photos })
    .from(photos)
    .innerJoin(spots, eq(spots.id, photos.spotId))
    .where(and(eq(photos.id, photoId), isVisibleTo(viewer)));
  if (!row) throw new ApiError('not_found');
  return row.photo;
}

@Injectable()
export class PhotosService {
  constructor(
    private readonly database: Database,
    private readonly media: MediaStorage,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async addPhoto(
    owner: UserRow,
    spotId: string,
    uploadPath: string,
    photoId: string = randomUUID(),
  ): Promise<UploadResult> {
    const target = { owner, spotId, photoId };
    // This first check avoids decoding in vain. The one in `insertPhoto` holds the lock and decides.
    const check = await checkUpload(this.database, target);
    if ('existingPhoto' in check) return { photo: check.existingPhoto, isNew: false };

    await this.rateLimits.consumePoints({ rule: 'uploadsPerUser', subject: [owner.id] });
    const { jpegBySize, width, height } = await encodePhoto(uploadPath);
    const storageKey = await this.media.writePhoto(jpegBySize);
    try {
      const result = await this.insertPhoto(target, { storageKey, width, height });
      if (!result.isNew) await this.media.removePhotos([storageKey]);
      return result;
    } catch (error) {
      // After any other error the commit may have succeeded, so the files stay for the sweep.
      if (error instanceof ApiError) await this.media.removePhotos([storageKey]);
      throw error;
    }
  }

  async getPhotoPath(photoId: string, size: PhotoSize, viewer: Viewer): Promise<string> {
    const { storageKey } = await getVisiblePhotoRow(this.database, photoId, viewer);
    return this.media.getPhotoPath(storageKey, size);
  }

  /** Deletes the photo and moves the later ones up, so that positions stay contiguous. */
  async deletePhoto(user: UserRow, photoId: string): Promise<void> {
    const { storageKey } = await runSpotTransaction(this.database, async (transaction) => {
      const photo = await getVisiblePhotoRow(transaction, photoId, user);
      if (photo.ownerId !== user.id) throw new ApiError('forbidden');
      await transaction.delete(photos).where(eq(photos.id, photoId));
      await transaction
        .update(photos)
        .set({ position: sql`${photos.position} - 1` })
        .where(and(eq(photos.spotId, photo.spotId), gt(photos.position, photo.position)));
      return photo;
    });
    await this.media.removePhotos([storageKey]);
  }

  private insertPhoto(target: UploadTarget, file: StoredFile): Promise<UploadResult> {
    return runSpotTransaction(this.database, async (transaction) => {
      const check = await checkUpload(transaction, target);
      if ('existingPhoto' in check) return { photo: check.existingPhoto, isNew: false };

      await this.media.claimPhoto(transaction, file.storageKey);
      const { owner, spotId, photoId } = target;
      const { photo } = await transaction
        .insert(photos)
        .values({ ...file, id: photoId, spotId, ownerId: owner.id, position: check.freePosition })
        .returning({ photo: PHOTO_JSON })
        .then(requireFirstRow);
      return { photo, isNew: true };
    });
  }
}
