import { EMPTY_SPOT_FILTERS } from '@gingham/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay } from 'date-fns/constants';

import { buildSpot, buildSpots, buildUser } from '../support/builders';
import { restartApp } from '../support/restart';

const BENCH_QUERY = {
  ...EMPTY_SPOT_FILTERS,
  types: ['bench'],
  bounds: { west: 11, south: 48, east: 12, north: 49 },
  limit: 300,
};

let app;

jest.useFakeTimers();

beforeEach(async () => {
  jest.clearAllTimers();
  app = await restartApp();
});

function listIds(spots) {
  return spots.map(({ id }) => id);
}

function listCachedIds() {
  return app.listCacheEntries().map(({ spot }) => spot.id);
}

async function cacheAndFlush(spots) {
  app.cacheSpots(spots);
  await jest.advanceTimersByTimeAsync(1000);
}

async function cachePinnedSpots() {
  const user = buildUser();
  const [ownSpot, favouriteSpot] = [buildSpot({ ownerId: user.id }), buildSpot()];
  await app.startSession({ token: 'token', user, isNew: false });
  app.useFavouritesStore.setState({
    favourites: [{ spotId: favouriteSpot.id, createdAt: user.createdAt }],
  });
  await cacheAndFlush([ownSpot, favouriteSpot]);
  return listIds([ownSpot, favouriteSpot]);
}

describe('in memory', () => {
  test('the 3,000 most recently seen spots are kept', () => {
    const spots = buildSpots(3010);
    app.cacheSpots(spots);
    expect(listCachedIds()).toEqual(listIds(spots.slice(10)));
  });

  test("the user's own and favourite spots are not evicted by browsing", async () => {
    const pinnedIds = await cachePinnedSpots();
    app.cacheSpots(buildSpots(3010));
    expect(listCachedIds()).toEqual(expect.arrayContaining(pinnedIds));
  });

  test('a complete response evicts only the spots that it should have contained', () => {
    const outOfScopeSpots = [buildSpot({ type: 'bin' }), buildSpot({ lng: 13 })];
    app.cacheSpots([buildSpot(), ...outOfScopeSpots]);
    app.cacheQueryResult(BENCH_QUERY, { items: [], truncated: false });
    expect(listCachedIds()).toEqual(listIds(outOfScopeSpots));
  });

  test('a truncated response evicts nothing', () => {
    const [earlierSpot, sampledSpot] = buildSpots(2);
    app.cacheSpots([earlierSpot]);
    app.cacheQueryResult(BENCH_QUERY, { items: [sampledSpot], truncated: true });
    expect(listCachedIds()).toEqual([earlierSpot.id, sampledSpot.id]);
  });
});

describe('in storage', () => {
  const largeSpots = buildSpots(1500, { description: '🌳'.repeat(500) });

  test('a pan writes only the spots that are new', async () => {
    const [knownSpot, newSpot] = buildSpots(2);
    await cacheAndFlush([knownSpot]);
    jest.mocked(AsyncStorage.multiSet).mockClear();
    await cacheAndFlush([JSON.parse(JSON.stringify(knownSpot)), newSpot]);
    expect(jest.mocked(AsyncStorage.multiSet).mock.calls.flatMap(([pairs]) => pairs)).toEqual([
      [`gingham.v1.spot.${newSpot.id}`, expect.any(String)],
    ]);
  });

  test("spots fill at most 3 MB of Android's 6 MB", async () => {
    await cacheAndFlush(largeSpots);
    const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const byteCount = Buffer.byteLength(pairs.map(([, json]) => json).join(''));
    expect(byteCount).toBeGreaterThan(2_900_000);
    expect(byteCount).toBeLessThanOrEqual(3_000_000);
  });

  test('own and favourite spots take priority at the size limit', async () => {
    const pinnedIds = await cachePinnedSpots();
    await cacheAndFlush(largeSpots);
    app = await restartApp();
    expect(listCachedIds()).toEqual(expect.arrayContaining(pinnedIds));
  });

  test('a failed write is repeated with the next one', async () => {
    const spots = buildSpots(2);
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));
    for (const spot of spots) await cacheAndFlush([spot]);
    app = await restartApp();
    expect(listCachedIds()).toEqual(listIds(spots));
  });

  test('a spot is deleted 7 days after it was last seen', async () => {
    const [expiredSpot, freshSpot] = buildSpots(2);
    await cacheAndFlush([expiredSpot]);
    jest.advanceTimersByTime(millisecondsInDay);
    await cacheAndFlush([freshSpot]);
    jest.advanceTimersByTime(6 * millisecondsInDay);
    app = await restartApp();
    expect(listCachedIds()).toEqual([freshSpot.id]);
    expect(await AsyncStorage.getAllKeys()).toEqual([`gingham.v1.spot.${freshSpot.id}`]);
  });
});
