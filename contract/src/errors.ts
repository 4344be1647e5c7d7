import { z } from 'zod';

import { LIMITS } from './limits.ts';

/** Every error the API returns. Clients select their own wording by code. */
export const API_ERRORS = {
  invalid_input: { statusCode: 400, message: 'The request is invalid' },
  password_too_common: { statusCode: 400, message: 'password is on the list of common passwords' },
  sms_not_configured: { statusCode: 400, message: 'This server has no SMS gateway; use email' },
  unauthenticated: { statusCode: 401, message: 'A valid bearer token is required' },
  invalid_code: { statusCode: 401, message: 'code is incorrect or has expired' },
  invalid_credentials: { statusCode: 401, message: 'email or password is incorrect' },
  forbidden: { statusCode: 403, message: 'This account may not perform this action' },
  wrong_current_password: { statusCode: 403, message: 'currentPassword is incorrect' },
  recent_sign_in_required: {
    statusCode: 403,
    message: 'currentPassword, or a token from a recent sign-in code, is required',
  },
  own_spot_report: { statusCode: 403, message: 'A spot cannot be reported by its owner' },
  account_suspended: { statusCode: 403, message: 'This account is suspended' },
  account_protected: { statusCode: 403, message: 'userId cannot be blocked or suspended' },
  not_found: { statusCode: 404, message: 'The resource was not found' },
  id_conflict: { statusCode: 409, message: 'id is already in use' },
  already_reported: { statusCode: 409, message: 'You already reported this spot' },
  photo_limit_reached: {
    statusCode: 409,
    message: `A spot has at most ${LIMITS.photosPerSpot} photos`,
  },
  favourite_limit_reached: {
    statusCode: 409,
    message: `An account has at most ${LIMITS.favouritesPerUser} favourites`,
  },
  block_limit_reached: {
    statusCode: 409,
    message: `An account blocks at most ${LIMITS.blocksPerUser} authors`,
  },
  payload_too_large: { statusCode: 413, message: 'The request body exceeds the size limit' },
  unsupported_image: { statusCode: 415, message: 'file is not a usable JPEG, PNG or WebP image' },
  daily_limit_reached: { statusCode: 429, message: 'Daily limit reached' },
  rate_limited: { statusCode: 429, message: 'Too many requests; see the Retry-After header' },
  internal_error: { statusCode: 500, message: 'The server failed to handle the request' },
  service_unavailable: { statusCode: 503, message: 'A dependency of the server is unavailable' },
  delivery_failed: { statusCode: 503, message: 'The sign-in code could not be delivered' },
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;

export const apiErrorBodySchema = z.object({
  statusCode: z.int(),
  code: z.enum(Object.keys(API_ERRORS) as ApiErrorCode[]),
  message: z.string(),
  /** Maps the path of each invalid input to what is wrong with it. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ApiErrorBody = z.output<typeof apiErrorBodySchema>;
