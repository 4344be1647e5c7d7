// The numeric keys of the map's lane indexes. docs/map-query.md explains the design.
import { SPOT_ATTRIBUTES, SPOT_TYPES, SUN_EXPOSURES, type SpotType } from '@gingham/contract';

/** The lowest rank of each tier. A tier holds about four times the spots of the one before. */
export const TIER_THRESHOLDS = [0, 0.00006, 0.00025, 0.001, 0.004, 0.016, 0.06, 0.25];

/** The sun exposure's multiplier in an attribute key: it sits above one bit per attribute. */
export const SUN_EXPOSURE_STRIDE = 2 ** SPOT_ATTRIBUTES.length;

/** Scaling these types' ranks down keeps benches and bins from dominating a sample. */
const SCARCE_TYPES: SpotType[] = ['table', 'viewpoint', 'fountain', 'toilet'];

/** Even with the highest draw, a toilet among 1,000 benches misses the sample with odds of 4e-14. */
const SCARCE_RANK_FACTOR = 0.2;

// PostgreSQL refuses enum casts in a generated column, hence CASE.
function buildOrdinalExpression(columnName: string, values: readonly string[]): string {
  const branches = values.map((value, index) => `WHEN '${value}' THEN ${index}`);
  return `CASE ${columnName} ${branches.join(' ')} END`;
}

const scarceTypeList = SCARCE_TYPES.map((type) => `'${type}'`).join(', ');

export const RANK_EXPRESSION = `random_draw * CASE WHEN type IN (${scarceTypeList}) THEN ${SCARCE_RANK_FACTOR} ELSE 1 END`;

export const TIER_EXPRESSION = `width_bucket(${RANK_EXPRESSION}, '{${TIER_THRESHOLDS.join(',')}}'::float8[])`;

export const TYPE_KEY_EXPRESSION = buildOrdinalExpression('type', SPOT_TYPES);

/** Bit n is SPOT_ATTRIBUTES[n]. */
export const ATTRIBUTE_KEY_EXPRESSION = [
  'wheelchair_accessible::int',
  '2 * parking_nearby::int',
  '4 * nice_view::int',
  '8 * calm::int',
  '16 * covered::int',
  `${SUN_EXPOSURE_STRIDE} * ${buildOrdinalExpression('sun_exposure', SUN_EXPOSURES)}`,
].join(' + ');
