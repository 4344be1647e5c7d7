import { z } from 'zod';

import { idSchema } from './common.ts';

export const photoSchema = z.object({
  id: idSchema,
  storageKey: z.string(),
  width: z.int(),
  height: z.int(),
  position: z.int(),
  /** The server stores complete uploads only; `pending` and `failed` exist on the device. */
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
});
export type Photo = z.output<typeof photoSchema>;
export type UploadState = Photo['uploadState'];

/** The text parts of a photo upload. Repeating an `id` returns the first upload. */
export const photoUploadSchema = z.strictObject({ id: idSchema.optional() });
export type PhotoUpload = z.output<typeof photoUploadSchema>;

export const photoQuerySchema = z.strictObject({ size: z.enum(['full', 'thumb']).default('full') });
export type PhotoQuery = z.output<typeof photoQuerySchema>;
export type PhotoSize = PhotoQuery['size'];
