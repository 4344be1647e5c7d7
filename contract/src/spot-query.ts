import { z } from 'zod';

import {
  type Bounds,
  type Circle,
  isInBounds,
  isInCircle,
  latitudeSchema,
  longitudeSchema,
} from './geometry.ts';
import { LIMITS } from './limits.ts';
import { createListParameterSchema, decimalParameterSchema } from './query-string.ts';
import {
  AMENITY_TYPES,
  type AmenityType,
  SPOT_ATTRIBUTES,
  SPOT_TYPES,
  type Spot,
  type SpotAttribute,
  type SpotType,
} from './spot.ts';

export const SUN_FILTERS = ['any', 'shaded', 'sunny'] as const;
type SunFilter = (typeof SUN_FILTERS)[number];

/** `types` combine with OR; `attributes` and `near` with AND. An empty list filters nothing. */
export interface SpotFilters {
  types: SpotType[];
  sunExposure: SunFilter;
  attributes: SpotAttribute[];
  near: AmenityType[];
}

export const EMPTY_SPOT_FILTERS: SpotFilters = {
  types: [],
  sunExposure: 'any',
  attributes: [],
  near: [],
};

/** At least one of `bounds` and `circle` is set. */
export interface SpotQuery extends SpotFilters {
  bounds?: Bounds;
  circle?: Circle;
  limit: number;
}

type FilterableSpot = Pick<
  Spot,
  'status' | 'type' | 'lat' | 'lng' | 'sunExposure' | 'near' | SpotAttribute
>;

/** The reference meaning of a query, apart from its limit. The server's SQL is tested against it. */
export function matchesSpotQuery(spot: FilterableSpot, query: SpotQuery): boolean {
  return (
    spot.status === 'active' &&
    (query.bounds === undefined || isInBounds(spot, query.bounds)) &&
    (query.types.length === 0 || query.types.includes(spot.type)) &&
    (query.sunExposure === 'any' || query.sunExposure === spot.sunExposure) &&
    query.attributes.every((attribute) => spot[attribute]) &&
    query.near.every((amenityType) => spot.near.includes(amenityType)) &&
    (query.circle === undefined || isInCircle(spot, query.circle))
  );
}

const latitudeParameterSchema = decimalParameterSchema.pipe(latitudeSchema);
const longitudeParameterSchema = decimalParameterSchema.pipe(longitudeSchema);

const bboxParameterSchema = z
  .string()
  .describe('west,south,east,north in degrees; west > east crosses the antimeridian')
  .transform((bbox) => bbox.split(','))
  .pipe(
    z.tuple(
      [
        longitudeParameterSchema,
        latitudeParameterSchema,
        longitudeParameterSchema,
        latitudeParameterSchema,
      ],
      'must be four numbers: west,south,east,north',
    ),
  )
  .transform(([west, south, east, north]): Bounds => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, 'south must not be greater than north');

const spotQueryParametersSchema = z.strictObject({
  bbox: bboxParameterSchema.optional(),
  lat: latitudeParameterSchema.optional(),
  lng: longitudeParameterSchema.optional(),
  radiusKm: decimalParameterSchema.pipe(z.number().positive().max(LIMITS.queryRadiusKm)).optional(),
  types: createListParameterSchema(SPOT_TYPES),
  sun: z
    .string()
    .describe('shaded or sunny')
    .default('')
    .transform((sun) => sun.trim().toLowerCase() || 'any')
    .pipe(z.enum(SUN_FILTERS)),
  attrs: createListParameterSchema(SPOT_ATTRIBUTES),
  near: createListParameterSchema(AMENITY_TYPES),
  limit: decimalParameterSchema.pipe(z.int().min(1).max(LIMITS.spotsPerQuery)).optional(),
});

/** Parses the query string of `GET /spots`. */
export const spotQuerySchema = spotQueryParametersSchema
  .refine(({ lat, lng, radiusKm }) => {
    const givenCount = [lat, lng, radiusKm].filter((value) => value !== undefined).length;
    return givenCount === 0 || givenCount === 3;
  }, 'lat, lng and radiusKm must be given together')
  .refine(
    ({ bbox, radiusKm }) => bbox !== undefined || radiusKm !== undefined,
    'either bbox, or lat, lng and radiusKm, is required',
  )
  .transform(({ bbox, lat, lng, radiusKm, types, sun, attrs, near, limit }): SpotQuery => {
    const hasCircle = lat !== undefined && lng !== undefined && radiusKm !== undefined;
    return {
      bounds: bbox,
      circle: hasCircle ? { center: { lat, lng }, radiusM: radiusKm * 1000 } : undefined,
      types,
      sunExposure: sun,
      attributes: attrs,
      near,
      limit: limit ?? LIMITS.spotsPerQuery,
    };
  });

/** The inverse of `spotQuerySchema`. */
export function toSpotQueryParameters(query: SpotQuery): Record<string, string> {
  const { bounds, circle } = query;
  return {
    ...(bounds && { bbox: [bounds.west, bounds.south, bounds.east, bounds.north].join(',') }),
    ...(circle && {
      lat: String(circle.center.lat),
      lng: String(circle.center.lng),
      radiusKm: String(circle.radiusM / 1000),
    }),
    types: query.types.join(','),
    sun: query.sunExposure === 'any' ? '' : query.sunExposure,
    attrs: query.attributes.join(','),
    near: query.near.join(','),
    limit: String(query.limit),
  };
}
