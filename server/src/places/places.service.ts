import { LIMITS, type Place } from '@gingham/contract';
import { Injectable } from '@nestjs/common';
import { Pool } from 'pg';

import { describeRegion, getRegionWords } from './regions.ts';
import { foldWords, toSearchKey } from './search-keys.ts';

interface PlaceMatch extends Pick<Place, 'name' | 'kind' | 'lat' | 'lng'> {
  id: number;
  regionCode: string | null;
  locality: string | null;
  score: number;
}

const EXACT_MATCH_FACTOR = 10;

// An alias ranks normally once it is nearly complete, as "münch" for Munich. Before that it ranks
// below every other match: "san fran" must not favour Quito, alias San Francisco de Quito.
const MAX_MISSING_ALIAS_CHARACTERS = 4;
const INCOMPLETE_ALIAS_FACTOR = 1e-9;

const MATCH_FACTOR = `CASE
  WHEN key = $1 THEN ${EXACT_MATCH_FACTOR}
  WHEN is_alias AND octet_length(key) > octet_length($1) + ${MAX_MISSING_ALIAS_CHARACTERS}
    THEN ${INCOMPLETE_ALIAS_FACTOR}::float8
  ELSE 1
END`;

const MATCH_COLUMNS = 'id, name, kind, lat, lng, region_code AS "regionCode", locality';

// The pattern operators compare bytes, as the index does. "~" sorts after every key character.
const PREFIX_QUERY = `
  SELECT ${MATCH_COLUMNS}, score FROM (
    SELECT place_id, max(weight::float8 * ${MATCH_FACTOR}) AS score
    FROM place_keys WHERE key ~>=~ $1 AND key ~<=~ $2
    GROUP BY place_id ORDER BY score DESC, place_id LIMIT ${LIMITS.placesPerQuery}
  ) best JOIN places ON id = place_id`;

const EXACT_QUERY = `
  SELECT ${MATCH_COLUMNS}, key, weight::float8 AS score
  FROM place_keys JOIN places ON id = place_id WHERE key = ANY($1)`;

function matchesQualifiers({ regionCode, locality }: PlaceMatch, qualifiers: string[]): boolean {
  if (regionCode === null) return false;
  const words = [...getRegionWords(regionCode), ...foldWords(locality ?? '')];
  return qualifiers.every((qualifier) => words.some((word) => word.startsWith(qualifier)));
}

@Injectable()
export class PlacesService {
  constructor(private readonly pool: Pool) {}

  async findPlaces(query: string): Promise<Place[]> {
    const words = foldWords(query);
    const matches = [
      ...(await this.findByPrefix(toSearchKey(words))),
      ...(await this.findByNameAndRegion(words)),
    ].sort((first, second) => second.score - first.score || first.id - second.id);

    // Regions have English names only, so "München, Bayern" is searched as "München".
    if (matches.length === 0 && query.includes(',')) {
      return this.findPlaces(query.slice(0, query.indexOf(',')));
    }
    return [...new Map(matches.map((match) => [match.id, match])).values()]
      .slice(0, LIMITS.placesPerQuery)
      .map(({ name, kind, lat, lng, regionCode }) => ({
        name,
        kind,
        lat,
        lng,
        ...describeRegion(regionCode),
      }));
  }

  private async findByPrefix(key: string): Promise<PlaceMatch[]> {
    // Punctuation can pad a query to the minimum length; so short a prefix would scan too much.
    const lastKey = key.length < LIMITS.placeQueryMinLength ? key : `${key}~`;
    const { rows } = await this.pool.query<PlaceMatch>({
      name: 'places_by_prefix',
      text: PREFIX_QUERY,
      values: [key, lastKey],
    });
    return rows;
  }

  /** Tries each split of `words` into a complete name and the start of its region or country. */
  private async findByNameAndRegion(words: string[]): Promise<PlaceMatch[]> {
    if (words.length < 2) return [];
    const qualifiersByKey = new Map<string, string[]>();
    for (let index = 1; index < words.length; index += 1) {
      qualifiersByKey.set(toSearchKey(words.slice(0, index)), words.slice(index));
    }
    const { rows } = await this.pool.query<PlaceMatch & { key: string }>({
      name: 'places_by_key',
      text: EXACT_QUERY,
      values: [[...qualifiersByKey.keys()]],
    });
    return rows.filter((row) => matchesQualifiers(row, qualifiersByKey.get(row.key) ?? []));
  }
}
