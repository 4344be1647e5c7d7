import { LIMITS } from '@gingham/contract';
import type { MulterModuleOptions } from '@nestjs/platform-express';

import type { MediaStorage } from '../media/media-storage.ts';

/** Uploads stream to disk, so memory does not grow with the number of concurrent uploads. */
export function createUploadOptions(media: MediaStorage): MulterModuleOptions {
  return {
    dest: media.uploadDirectory,
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 4, fieldSize: 1024 },
  };
}
