import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AMENITY_TYPES, EARTH_RADIUS_M, getDistanceM, LIMITS } from '@gingham/contract';
import { isNotNull } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { spots } from '../../../server/src/database/schema/spots.ts';
import { importFile } from '../../../server/src/import/import-file.ts';
import { type Backend, startBackend } from '../../support/backend.ts';
import { encodePbf, type TestElement } from '../../support/osm-files.ts';

export const BENCH = { amenity: 'bench' };
export const TOILET = { amenity: 'toilets' };
export const FOUNTAIN = { amenity: 'drinking_water' };
export const UNDRINKABLE_FOUNTAIN = { ...FOUNTAIN, drinking_water: 'no' };

const SILENT_PROGRESS = { startStep() {}, advanceStep() {} };

/** The position `northM` metres north of 48°N 11°E. */
export function getPosition(northM = 0) {
  return { lat: Number((48 + (northM / EARTH_RADIUS_M) * (180 / Math.PI)).toFixed(7)), lng: 11 };
}

export function createNode(
  id: number,
  tags: TestElement['tags'],
  position = getPosition(),
): TestElement {
  return { type: 'node', id, tags, ...position };
}

/** Registers hooks that give each test a running backend with no spots and no places. */
export function setUpImportFixture() {
  let inputDirectory: string;

  const fixture = {
    backend: undefined as Backend,

    async writeInputFile(content: string | Buffer, fileName = 'input') {
      const filePath = path.join(inputDirectory, fileName);
      await writeFile(filePath, content);
      return filePath;
    },

    async importContent(content: string | Buffer, { fileName = 'input', isDryRun = false } = {}) {
      const filePath = await fixture.writeInputFile(content, fileName);
      return importFile(fixture.backend.database.pool, {
        path: filePath,
        isDryRun,
        progress: SILENT_PROGRESS,
      });
    },

    importElements: (...elements: TestElement[]) => fixture.importContent(encodePbf(elements)),

    listImportedSpots: () =>
      fixture.backend.database.orm
        .select()
        .from(spots)
        .where(isNotNull(spots.osmId))
        .orderBy(spots.osmType, spots.osmId),

    /** Compares every spot's stored near bits with a brute-force computation. */
    async listSpotsWithWrongNearBits() {
      const rows = await fixture.backend.database.orm.select().from(spots);
      const amenitiesByBit = AMENITY_TYPES.map((type) =>
        rows.filter((row) => row.type === type && row.status === 'active'),
      );
      return rows.filter((spot) => {
        const isNear = (other) =>
          spot.status === 'active' &&
          other !== spot &&
          getDistanceM(spot, other) <= LIMITS.nearRadiusM;
        const expectedBits = amenitiesByBit.reduce(
          (bits, amenities, bit) => bits | (Number(amenities.some(isNear)) << bit),
          0,
        );
        return spot.nearBits !== expectedBits;
      });
    },
  };

  beforeAll(async () => {
    inputDirectory = await mkdtemp(path.join(tmpdir(), 'gingham-import-'));
    fixture.backend = await startBackend();
  });
  beforeEach(async () => {
    await fixture.backend.database.pool.query('TRUNCATE spots, places, place_keys CASCADE');
  });
  afterAll(async () => {
    await fixture.backend.stop();
    await rm(inputDirectory, { recursive: true });
  });
  return fixture;
}
