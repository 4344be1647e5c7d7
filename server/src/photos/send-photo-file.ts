import type { Response } from 'express';

import { ApiError } from '../http/api-error.ts';
import { isSystemError } from '../system-error.ts';

/** `no-cache` makes a client revalidate, so that a photo disappears when its spot is hidden. */
const SEND_FILE_OPTIONS = {
  headers: { 'Cache-Control': 'private, no-cache' },
  dotfiles: 'allow',
  acceptRanges: false,
} as const;

export async function sendPhotoFile(response: Response, filePath: string): Promise<void> {
  const error = await new Promise<Error | undefined>((resolve) =>
    response.sendFile(filePath, SEND_FILE_OPTIONS, resolve),
  );
  const hasClientDisconnected = response.req.socket.destroyed;
  if (!error || hasClientDisconnected) return;
  // The photo's row exists, so a file that cannot be read means that MEDIA_DIR is unavailable.
  throw isSystemError(error) ? new ApiError('service_unavailable', { cause: error }) : error;
}
