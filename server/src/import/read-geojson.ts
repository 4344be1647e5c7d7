import { pipeline, Readable } from 'node:stream';
import { ReadableStream, TextDecoderStream } from 'node:stream/web';

import { type Bounds, latitudeSchema, longitudeSchema } from '@gingham/contract';
import Pick from 'stream-json/filters/Pick.js';
import Parser from 'stream-json/Parser.js';
import StreamArray from 'stream-json/streamers/StreamArray.js';
import { z } from 'zod';

import type { OsmElement, OsmTags, OsmType } from './osm-element.ts';
import type { Progress } from './progress.ts';
import { readChunks, type SourceFile } from './source-file.ts';

const ELEMENT_ID = /^(node|way|relation)\/(\d{1,15})$/;

// Files that passed through a spreadsheet hold coordinates as strings.
const numberSchema = z.union([z.number(), z.string().regex(z.regexes.number).transform(Number)]);
const positionSchema = z.tuple(
  [numberSchema.pipe(longitudeSchema), numberSchema.pipe(latitudeSchema)],
  z.unknown(),
);

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()),
  geometry: z.object({ coordinates: z.array(z.unknown()) }).catch({ coordinates: [] }),
});

function listPositions(coordinates: unknown[]): unknown[][] {
  return coordinates.every(Array.isArray) ? coordinates.flatMap(listPositions) : [coordinates];
}

/** Returns undefined unless there is a position and every position is valid. */
function getBounds(coordinates: unknown[]): Bounds | undefined {
  let bounds: Bounds | undefined;
  for (const position of listPositions(coordinates)) {
    const result = positionSchema.safeParse(position);
    if (!result.success) return undefined;
    const [lng, lat] = result.data;
    bounds = {
      west: Math.min(lng, bounds?.west ?? lng),
      south: Math.min(lat, bounds?.south ?? lat),
      east: Math.max(lng, bounds?.east ?? lng),
      north: Math.max(lat, bounds?.north ?? lat),
    };
  }
  return bounds;
}

/** Omits Overpass Turbo's "@" metadata, and the nulls and blanks that GIS editors add. */
function getTags(properties: Record<string, unknown>): OsmTags {
  const tags: OsmTags = {};
  for (const [key, value] of Object.entries(properties)) {
    if (!key.startsWith('@') && typeof value !== 'object' && value !== '') {
      tags[key] = String(value);
    }
  }
  return tags;
}

function parseFeature(value: unknown): OsmElement | undefined {
  const feature = featureSchema.safeParse(value).data;
  if (!feature) return undefined;
  const tags = getTags(feature.properties);
  // Overpass's `out skel` omits tags, so a feature without any must not retire its spot.
  if (Object.keys(tags).length === 0) return undefined;

  const elementId = feature.properties['@id'] ?? feature.id;
  const match = typeof elementId === 'string' ? ELEMENT_ID.exec(elementId) : null;
  return {
    type: match && (match[1] as OsmType),
    id: match && Number(match[2]),
    tags,
    bounds: getBounds(feature.geometry.coordinates),
  };
}

function describeFailure(error: NodeJS.ErrnoException): string {
  if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
    return 'is truncated or is not UTF-8 text';
  }
  return `is truncated or is not valid GeoJSON (${error.message})`;
}

export async function* readGeoJson(
  file: SourceFile,
  progress: Progress,
): AsyncGenerator<OsmElement[]> {
  let hasFeatureList = false;
  const featureTokens = Pick.pick({ filter: 'features' });
  const features: AsyncIterable<{ value: unknown }> = pipeline(
    Readable.fromWeb(
      ReadableStream.from(readChunks(file, progress)).pipeThrough(
        new TextDecoderStream('utf-8', { fatal: true }),
      ),
      { objectMode: true },
    ),
    Parser.parser({ streamValues: false }),
    featureTokens,
    StreamArray.streamArray(),
    // A failure in any stage also rejects the iteration below.
    () => {},
  );
  featureTokens.once('data', () => (hasFeatureList = true));

  try {
    for await (const { value } of features) {
      const element = parseFeature(value);
      if (element) yield [element];
    }
  } catch (cause) {
    throw new Error(`${file.path} ${describeFailure(cause as Error)}.`, { cause });
  }
  if (!hasFeatureList) {
    throw new Error(
      `${file.path} is JSON but not a GeoJSON FeatureCollection: it has no "features".`,
    );
  }
}
