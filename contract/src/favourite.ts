import { z } from 'zod';

import { idSchema, timestampSchema } from './common.ts';
import { spotSchema } from './spot.ts';

export const favouriteSchema = z.object({
  spotId: idSchema,
  createdAt: timestampSchema,
  /** Null while the spot is hidden from this user, and after it is deleted. */
  spot: spotSchema.nullable(),
});
export type Favourite = z.output<typeof favouriteSchema>;

export const favouriteListSchema = z.object({ items: z.array(favouriteSchema) });
export type FavouriteList = z.output<typeof favouriteListSchema>;
