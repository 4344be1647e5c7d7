import { isUtf8 } from 'node:buffer';

import { LIMITS } from '@gingham/contract';
import type { RequestHandler } from 'express';

import { ApiError } from './api-error.ts';

/** The largest photo, with room for the multipart framing. */
const MAX_BODY_BYTES = LIMITS.photoBytes + 1024 * 1024;

/** The body parsers read an oversized body to its end before they fail. This responds at once. */
export const rejectOversizedBody: RequestHandler = (request, _response, next) => {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw new ApiError('payload_too_large');
  }
  next();
};

/** The parser would replace each invalid byte with U+FFFD, and the altered text would be saved. */
function assertUtf8(_request: unknown, _response: unknown, body: Buffer): void {
  if (!isUtf8(body)) throw new Error('The request body must be encoded as UTF-8');
}

export const TEXT_BODY_OPTIONS = { limit: '16kb', verify: assertUtf8 };
