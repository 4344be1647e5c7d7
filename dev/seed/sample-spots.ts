import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createReportSchema, createSpotSchema } from '@gingham/contract';
import { z } from 'zod';

import { resolveProjectPath } from '../paths.ts';
import { BACKDROPS } from './pictures/backdrops.ts';
import { LIGHTINGS } from './pictures/palettes.ts';
import { SAMPLE_ACCOUNT_KEYS } from './sample-accounts.ts';

const accountKeySchema = z.enum(SAMPLE_ACCOUNT_KEYS);

const entrySchema = z.strictObject({
  fields: createSpotSchema,
  author: accountKeySchema,
  ageDays: z.int(),
  confirmationAgeDays: z.int().optional(),
  /** A favourite of the contributor account. */
  isFavourite: z.boolean().default(false),
  pictures: z.array(z.tuple([z.enum(BACKDROPS), z.enum(LIGHTINGS)])).default([]),
  reports: z.array(createReportSchema.extend({ reporter: accountKeySchema })).default([]),
});

/** The same `key` gives the same UUID, so the API treats a resumed seed as a retry. */
function deriveId(key: string): string {
  return hash('sha256', key).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

const entries = z
  .array(entrySchema)
  .parse(JSON.parse(readFileSync(resolveProjectPath('dev/seed/sample-spots.json'), 'utf8')));

/** Invented spots, placed on the paths and lawns at the east end of Golden Gate Park. */
export const SAMPLE_SPOTS = entries.map(({ pictures, ...entry }) => {
  const { type, lat, lng, sunExposure, covered = false } = entry.fields;
  const id = deriveId(`${type} ${lat} ${lng}`);
  const photos = pictures.map(([backdrop, lighting], position) => ({
    id: deriveId(`${id} ${position}`),
    picture: {
      type,
      backdrop,
      lighting,
      isShaded: sunExposure === 'shaded',
      isCovered: covered,
      seed: entry.ageDays + position,
    },
  }));
  return { ...entry, id, photos };
});

export type SampleSpot = (typeof SAMPLE_SPOTS)[number];
