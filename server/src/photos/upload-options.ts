import { LIMITS } from '@gingham/contract';
import type { MulterModuleOptions } from '@nestjs/platform-express';

import type { UploadStorage } from '../media/upload-storage.ts';

/** Uploads stream to disk, so memory does not grow with the number of concurrent uploads. */
export function createUploadOptions(uploads: UploadStorage): MulterModuleOptions {
  return {
    dest: uploads.directory,
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 4, fieldSize: 1024 },
  };
}
