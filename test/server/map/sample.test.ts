import { isInBounds } from '@gingham/contract';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import { startBackend } from '../../support/backend.ts';
import { AREAS, createBoundsArbitrary, createSpotArbitrary } from './arbitraries.ts';
import { findSpots, insertSpotBatch, listIds } from './map-calls.ts';

const VIEW = AREAS['in a city'];
const BENCH_COUNT = 1000;
const HIGHEST_DRAW = 1 - Number.EPSILON;

const backend = await startBackend();
afterAll(() => backend.stop());

const [toilet] = await insertSpotBatch(backend, [
  { type: 'toilet', lat: VIEW.south, lng: VIEW.west, randomDraw: HIGHEST_DRAW },
  ...fc
    .sample(createSpotArbitrary(VIEW), BENCH_COUNT)
    .map(({ lat, lng, randomDraw }) => ({ lat, lng, randomDraw })),
]);
const sample = await findSpots(backend, { bounds: VIEW });

/** P(X >= minCount) for X ~ Binomial(trialCount, probability). */
function getBinomialTail(trialCount: number, probability: number, minCount: number) {
  let mass = (1 - probability) ** trialCount;
  let tail = 0;
  for (let count = 1; count <= trialCount; count += 1) {
    mass *= ((trialCount - count + 1) / count) * (probability / (1 - probability));
    if (count >= minCount) tail += mass;
  }
  return tail;
}

describe('a view of 1,000 benches and one toilet', () => {
  test('returns 300 spots and says that there are more', () => {
    expect(new Set(listIds(sample)).size).toBe(300);
    expect(sample.truncated).toBe(true);
  });

  test('includes the toilet even with the highest possible draw', () => {
    expect(listIds(sample)).toContain(toilet.id);
  });

  test("leaves that toilet out in fewer than one in a trillion of the benches' draws", () => {
    expect(getBinomialTail(BENCH_COUNT, toilet.rank, sample.items.length)).toBeLessThan(1e-12);
  });

  test('returns the same spots after their rows are rewritten', async () => {
    await backend.database.pool.query('UPDATE spots SET calm = true WHERE lng < 13.4');

    expect(listIds(await findSpots(backend, { bounds: VIEW }))).toEqual(listIds(sample));
  });

  test('loses no spot on zooming in', () => {
    const innerBounds = createBoundsArbitrary(VIEW).filter(({ west, east }) => west <= east);

    return fc.assert(
      fc.asyncProperty(innerBounds, async (bounds) => {
        const visibleIds = listIds({
          items: sample.items.filter((spot) => isInBounds(spot, bounds)),
        });

        const zoomedIds = listIds(await findSpots(backend, { bounds }));

        expect(zoomedIds.slice(0, visibleIds.length)).toEqual(visibleIds);
      }),
    );
  });
});
