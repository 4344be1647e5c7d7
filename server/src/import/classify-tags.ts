// The tag table of docs/importing.md.
import { LIMITS, pickApplicableDetails, type SpotFields, type SpotType } from '@gingham/contract';

import { cleanName } from './clean-name.ts';
import type { OsmTags } from './osm-element.ts';

type TaggedSpotFields = Pick<
  SpotFields,
  | 'type'
  | 'name'
  | 'wheelchairAccessible'
  | 'covered'
  | 'niceView'
  | 'backrest'
  | 'fee'
  | 'changingTable'
>;

interface Classification {
  spot?: TaggedSpotFields;
  /** Why an element that has the tag of a spot type is not a spot. */
  skipReason?: 'notPublic' | 'notDrinkable';
  parkName?: string | null;
}

const PUBLIC_ACCESS_VALUES = [undefined, 'yes', 'public', 'permissive', 'designated'];
const PARK_LEISURE_VALUES = ['park', 'garden', 'nature_reserve'];

/** The order of the conditions decides the type of an element that has several. */
function getSpotType(tags: OsmTags): SpotType | undefined {
  const { amenity, leisure, tourism } = tags;
  if (amenity === 'toilets') return 'toilet';
  if (amenity === 'drinking_water' && tags.drinking_water !== 'no') return 'fountain';
  if (leisure === 'picnic_table') return 'table';
  if (tourism === 'picnic_site' && tags.picnic_table === 'yes') return 'table';
  if (tourism === 'viewpoint') return 'viewpoint';
  if (amenity === 'bench') return 'bench';
  if (amenity === 'waste_basket') return 'bin';
  return undefined;
}

function parseYesNo(value: string | undefined): boolean | null {
  if (value === 'yes') return true;
  return value === 'no' ? false : null;
}

function getSpotFields(type: SpotType, tags: OsmTags): TaggedSpotFields {
  return {
    type,
    name: cleanName(tags.name, LIMITS.spotNameLength),
    wheelchairAccessible: tags.wheelchair === 'yes' || tags.wheelchair === 'designated',
    covered: tags.covered === 'yes' || tags.shelter === 'yes',
    niceView: tags.tourism === 'viewpoint',
    ...pickApplicableDetails(type, {
      backrest: parseYesNo(tags.backrest),
      fee: parseYesNo(tags.fee),
      changingTable: parseYesNo(tags.changing_table),
    }),
  };
}

export function classifyTags(tags: OsmTags): Classification {
  const type = getSpotType(tags);
  if (!type && tags.amenity === 'drinking_water') return { skipReason: 'notDrinkable' };
  if (!PUBLIC_ACCESS_VALUES.includes(tags.access)) return { skipReason: type && 'notPublic' };
  const isPark = PARK_LEISURE_VALUES.includes(tags.leisure ?? '');
  return {
    spot: type && getSpotFields(type, tags),
    parkName: isPark ? cleanName(tags.name, LIMITS.placeQueryMaxLength) : null,
  };
}
