import { gzipSync } from 'node:zlib';

import { IMPORT_ACCOUNT_ID } from '@gingham/contract';
import { describe, expect, test } from 'vitest';

import {
  createFeature,
  encodeGeoJson,
  encodePbf,
  encodePbfHeader,
} from '../../support/osm-files.ts';
import { BENCH, createNode, setUpImportFixture, TOILET } from './import-fixture.ts';

const { importContent, importElements, listImportedSpots } = setUpImportFixture();

const RING = [
  [11, 48],
  [11.0004, 48],
  [11.0004, 48.0002],
  [11, 48],
];
const RING_CENTER = { lat: 48.0001, lng: 11.0002 };
const RING_NODES = RING.slice(0, 3).map(([lng, lat], index) =>
  createNode(index + 1, {}, { lat, lng }),
);
const TOILET_WAY = { type: 'way' as const, id: 7, tags: TOILET, refs: [1, 2, 3, 1] };

const NAMED_BENCH = createNode(
  12_345_678_901,
  { ...BENCH, name: 'Café 🌳', backrest: 'yes' },
  { lat: -33.8567844, lng: -70.6152967 },
);
const EXPECTED_BENCH = {
  osmType: 'node',
  osmId: 12_345_678_901,
  ownerId: IMPORT_ACCOUNT_ID,
  status: 'active',
  type: 'bench',
  name: 'Café 🌳',
  backrest: true,
  lat: -33.8567844,
  lng: -70.6152967,
};
const BENCH_GEOJSON = encodeGeoJson([createFeature(NAMED_BENCH)]);

describe('a PBF file', () => {
  test('gives a node its fields and exact position', async () => {
    await importElements(NAMED_BENCH);
    expect(await listImportedSpots()).toMatchObject([EXPECTED_BENCH]);
  });

  test('puts a way at the centre of its nodes', async () => {
    await importElements(...RING_NODES, TOILET_WAY);
    expect(await listImportedSpots()).toMatchObject([{ osmType: 'way', osmId: 7, ...RING_CENTER }]);
  });

  test('puts a relation at the centre of its ways', async () => {
    await importElements(
      ...RING_NODES,
      { type: 'way', id: 1, refs: [1, 2] },
      { type: 'way', id: 2, refs: [2, 3] },
      { type: 'relation', id: 1, tags: TOILET, refs: [1, 2] },
    );
    expect(await listImportedSpots()).toMatchObject([{ osmType: 'relation', ...RING_CENTER }]);
  });

  test('locates a way by the nodes that the extract contains', async () => {
    await importElements(...RING_NODES.slice(0, 2), TOILET_WAY);
    expect(await listImportedSpots()).toMatchObject([{ lat: 48, lng: 11.0002 }]);
  });

  test('skips a way whose nodes are all missing', async () => {
    const { spots } = await importElements(NAMED_BENCH, TOILET_WAY);
    expect(spots).toEqual({ added: 1, noPosition: 1 });
  });

  test('skips a node outside the coordinate range', async () => {
    const { spots } = await importElements(createNode(1, BENCH, { lat: 91, lng: 0 }), NAMED_BENCH);
    expect(spots).toEqual({ added: 1, noPosition: 1 });
  });

  test('keeps a node and a way with the same id apart', async () => {
    const { spots } = await importElements(...RING_NODES, createNode(7, TOILET), TOILET_WAY);
    expect(spots).toEqual({ added: 2 });
  });

  test.each(['a "b", c', '\\.', '\\N', "'); --"])('stores the name %s as text', async (name) => {
    await importElements(createNode(1, { ...BENCH, name }));
    expect(await listImportedSpots()).toMatchObject([{ name }]);
  });
});

describe('a GeoJSON file', () => {
  test.each([
    ['as exported', BENCH_GEOJSON, 'export.geojson'],
    ['with a byte-order mark', `\uFEFF${BENCH_GEOJSON}`, 'export.geojson'],
    ['with CRLF line endings', BENCH_GEOJSON.replaceAll('\n', '\r\n'), 'export.geojson'],
    ['with quoted coordinates', BENCH_GEOJSON.replace(/-\d+\.\d+/g, '"$&"'), 'export.geojson'],
    ['with an upper-case extension', BENCH_GEOJSON, 'EXPORT.GEOJSON'],
  ])('imports %s', async (_variant, content, fileName) => {
    await importContent(content, { fileName });
    expect(await listImportedSpots()).toMatchObject([EXPECTED_BENCH]);
  });

  test.each([
    ['LineString', RING],
    ['Polygon', [RING]],
    ['MultiPolygon', [[RING]]],
    ['Point', [RING_CENTER.lng, RING_CENTER.lat, 520]],
  ])('puts a %s at its centre', async (type, coordinates) => {
    await importContent(encodeGeoJson([createFeature(TOILET_WAY, { type, coordinates })]));
    expect(await listImportedSpots()).toMatchObject([RING_CENTER]);
  });

  test('puts a shape that straddles the antimeridian on it', async () => {
    const geometry = {
      type: 'LineString',
      coordinates: [
        [179.9999, -16],
        [-179.9999, -16],
      ],
    };
    await importContent(encodeGeoJson([createFeature(TOILET_WAY, geometry)]));
    expect(await listImportedSpots()).toMatchObject([{ lat: -16, lng: 180 }]);
  });

  test('changes nothing after a PBF file with the same elements', async () => {
    await importElements(...RING_NODES, NAMED_BENCH, TOILET_WAY);
    const wayFeature = createFeature(TOILET_WAY, { type: 'Polygon', coordinates: [RING] });
    const { spots } = await importContent(encodeGeoJson([createFeature(NAMED_BENCH), wayFeature]));
    expect(spots).toEqual({ unchanged: 2 });
  });

  test.each([
    ['no geometry', createFeature(TOILET_WAY, null), { noPosition: 1 }],
    [
      'projected coordinates',
      createFeature(TOILET_WAY, { type: 'Point', coordinates: [1224514, 6106854] }),
      { noPosition: 1 },
    ],
    ['no element id', { ...createFeature(NAMED_BENCH), id: 3, properties: BENCH }, { noId: 1 }],
    ['the id of a later one', createFeature({ ...NAMED_BENCH, tags: TOILET }), { repeated: 1 }],
    ['no content', null, {}],
  ])('continues past a feature with %s', async (_defect, feature, expectedSkips) => {
    const { spots } = await importContent(encodeGeoJson([feature, createFeature(NAMED_BENCH)]));
    expect(spots).toEqual({ added: 1, ...expectedSkips });
    expect(await listImportedSpots()).toMatchObject([EXPECTED_BENCH]);
  });

  test('does not retire a spot that was exported without tags', async () => {
    await importContent(BENCH_GEOJSON);
    await importContent(encodeGeoJson([createFeature({ ...NAMED_BENCH, tags: {} })]));
    expect(await listImportedSpots()).toMatchObject([EXPECTED_BENCH]);
  });

  test('may have no features', async () => {
    expect((await importContent(encodeGeoJson([]))).spots).toEqual({});
  });
});

describe('an unusable file', () => {
  const pbf = encodePbf([...RING_NODES, NAMED_BENCH, TOILET_WAY]);

  test.each([
    ['an empty file', '', 'is empty'],
    ['OSM XML', '<?xml version="1.0"?><osm/>', 'is neither an OpenStreetMap PBF extract nor'],
    ['gzipped GeoJSON', gzipSync(BENCH_GEOJSON), 'is neither an OpenStreetMap PBF extract nor'],
    ['raw Overpass JSON', '{"elements": []}', 'it has no "features"'],
    ['Latin-1 GeoJSON', Buffer.from(BENCH_GEOJSON, 'latin1'), 'is not UTF-8'],
    ['GeoJSON cut inside a feature', BENCH_GEOJSON.slice(0, 150), 'is truncated'],
    ['GeoJSON cut after its last feature', BENCH_GEOJSON.slice(0, -5), 'is truncated'],
    ['a truncated PBF file', pbf.subarray(0, -5), 'is truncated'],
    ['a corrupt PBF block', Buffer.from(pbf).fill(0, pbf.length - 8), 'has a damaged block'],
    ['LZ4 blocks', encodePbfHeader({ compression: 'lz4' }), 'has lz4 blocks'],
    [
      'a history file',
      encodePbfHeader({ extraFeatures: ['HistoricalInformation'] }),
      'HistoricalInformation',
    ],
  ])('is refused with its cause, and adds nothing: %s', async (_kind, content, expectedCause) => {
    await expect(importContent(content)).rejects.toThrow(expectedCause);
    expect(await listImportedSpots()).toEqual([]);
  });
});
