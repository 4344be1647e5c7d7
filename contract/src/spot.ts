import { z } from 'zod';

import { idSchema, timestampSchema } from './common.ts';
import { latitudeSchema, longitudeSchema } from './geometry.ts';
import { LIMITS } from './limits.ts';
import { photoSchema } from './photo.ts';
import { REPORT_REASONS } from './report.ts';
import { createNullableTextSchema, normalizeLine, normalizeText } from './text.ts';

// The database derives its index keys from the order of SPOT_TYPES, AMENITY_TYPES, SUN_EXPOSURES
// and SPOT_ATTRIBUTES, so a change to one of them needs a migration.
export const SPOT_TYPES = ['bench', 'table', 'viewpoint', 'fountain', 'toilet', 'bin'] as const;
export type SpotType = (typeof SPOT_TYPES)[number];

/** The spot types that the `near` filter and the `around` route look for. */
export const AMENITY_TYPES = ['toilet', 'fountain', 'bin'] as const;
export type AmenityType = (typeof AMENITY_TYPES)[number];

export const SUN_EXPOSURES = ['unknown', 'shaded', 'sunny'] as const;

/** Boolean attributes, where false means "not stated" and never "no". */
export const SPOT_ATTRIBUTES = [
  'wheelchairAccessible',
  'parkingNearby',
  'niceView',
  'calm',
  'covered',
] as const;
export type SpotAttribute = (typeof SPOT_ATTRIBUTES)[number];

/** Type-specific facts, which are true, false or null for unknown. */
export const SPOT_DETAILS = ['backrest', 'fee', 'changingTable'] as const;
export type SpotDetail = (typeof SPOT_DETAILS)[number];
type SpotDetails = Record<SpotDetail, boolean | null>;

export const SPOT_TYPE_BY_DETAIL: Record<SpotDetail, SpotType> = {
  backrest: 'bench',
  fee: 'toilet',
  changingTable: 'toilet',
};

export const SPOT_STATUSES = ['active', 'hidden', 'deleted'] as const;
export type SpotStatus = (typeof SPOT_STATUSES)[number];

export const HIDDEN_REASONS = ['reports', 'moderator', 'suspension'] as const;
export type HiddenReason = (typeof HIDDEN_REASONS)[number];

/** Owns every spot imported from OpenStreetMap. It has no address, so nobody can sign in to it. */
export const IMPORT_ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';
export const OSM_CREDIT = '© OpenStreetMap contributors';

/** The fields that an owner writes. */
export const spotFieldsSchema = z.strictObject({
  type: z.enum(SPOT_TYPES),
  lat: latitudeSchema,
  lng: longitudeSchema,
  name: createNullableTextSchema({ maxLength: LIMITS.spotNameLength, normalize: normalizeLine }),
  description: createNullableTextSchema({
    maxLength: LIMITS.spotDescriptionLength,
    normalize: normalizeText,
  }),
  sunExposure: z.enum(SUN_EXPOSURES),
  wheelchairAccessible: z.boolean(),
  parkingNearby: z.boolean(),
  niceView: z.boolean(),
  calm: z.boolean(),
  covered: z.boolean(),
  backrest: z.boolean().nullable(),
  fee: z.boolean().nullable(),
  changingTable: z.boolean().nullable(),
});
export type SpotFields = z.output<typeof spotFieldsSchema>;

export const updateSpotSchema = spotFieldsSchema.partial();
export type UpdateSpot = z.output<typeof updateSpotSchema>;

export const createSpotSchema = updateSpotSchema.extend({
  ...spotFieldsSchema.pick({ type: true, lat: true, lng: true }).shape,
  id: idSchema.optional(),
});
export type CreateSpot = z.output<typeof createSpotSchema>;

export const spotSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  authorName: z.string(),
  ...spotFieldsSchema.shape,
  /** Amenity types with another active spot within `LIMITS.nearRadiusM`. */
  near: z.array(z.enum(AMENITY_TYPES)),
  photos: z.array(photoSchema),
  status: z.enum(SPOT_STATUSES),
  hiddenReason: z.enum(HIDDEN_REASONS).nullable(),
  /** Null unless the requester is the owner or a moderator. */
  openReportCount: z.int().nullable(),
  /** Reasons of the open reports, and of upheld ones while hidden. Null as `openReportCount`. */
  reportReasons: z.array(z.enum(REPORT_REASONS)).nullable(),
  lastConfirmedOn: z.iso.date().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Spot = z.output<typeof spotSchema>;

export const spotListSchema = z.object({ items: z.array(spotSchema), truncated: z.boolean() });
export type SpotList = z.output<typeof spotListSchema>;

export const spotPageSchema = z.object({
  items: z.array(spotSchema),
  nextCursor: z.string().nullable(),
});
export type SpotPage = z.output<typeof spotPageSchema>;

export const aroundListSchema = z.object({
  items: z.array(z.object({ spot: spotSchema, distanceM: z.number() })),
});
export type AroundList = z.output<typeof aroundListSchema>;
export type AroundItem = AroundList['items'][number];

/** Something stated about a spot: a boolean attribute or a known sun exposure. */
export type SpotFeature = SpotAttribute | Exclude<Spot['sunExposure'], 'unknown'>;

export function listSpotFeatures(spot: Spot): SpotFeature[] {
  const attributes = SPOT_ATTRIBUTES.filter((attribute) => spot[attribute]);
  return spot.sunExposure === 'unknown' ? attributes : [spot.sunExposure, ...attributes];
}

export function isAmenityType(type: SpotType): type is AmenityType {
  return AMENITY_TYPES.some((amenityType) => amenityType === type);
}

export function isImportedSpot(spot: Pick<Spot, 'ownerId'>): boolean {
  return spot.ownerId === IMPORT_ACCOUNT_ID;
}

/** Returns all details, with null for those that are missing or do not apply to `type`. */
export function pickApplicableDetails(type: SpotType, details: Partial<SpotDetails>): SpotDetails {
  const pickDetail = (detail: SpotDetail): boolean | null =>
    SPOT_TYPE_BY_DETAIL[detail] === type ? (details[detail] ?? null) : null;
  return {
    backrest: pickDetail('backrest'),
    fee: pickDetail('fee'),
    changingTable: pickDetail('changingTable'),
  };
}
