import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from './geometry.ts';
import { LIMITS } from './limits.ts';
import { createTextSchema, normalizeLine } from './text.ts';

export const placeQuerySchema = z.strictObject({
  q: createTextSchema({
    minLength: LIMITS.placeQueryMinLength,
    maxLength: LIMITS.placeQueryMaxLength,
    normalize: normalizeLine,
  }),
});
export type PlaceQuery = z.output<typeof placeQuerySchema>;

export const PLACE_KINDS = ['town', 'park'] as const;

const placeSchema = z.object({
  name: z.string(),
  kind: z.enum(PLACE_KINDS),
  lat: latitudeSchema,
  lng: longitudeSchema,
  region: z.string().nullable(),
  country: z.string().nullable(),
});
export type Place = z.output<typeof placeSchema>;

export const placeListSchema = z.array(placeSchema);
