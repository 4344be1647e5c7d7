import { type Spot, spotSchema } from '@gingham/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import {
  type CachedSpot,
  type SpotCacheEntries,
  useSpotCacheStore,
} from '@/stores/spot-cache.store';

import {
  listStoredKeys,
  readStoredValues,
  removeStoredValues,
  writeStoredValues,
} from './device-storage.service';
import { isFresh, listCacheEntries, partitionByPinned } from './spot-cache.service';

// One key per spot, so that a pan writes only the spots that are new or changed.
const SPOT_KEY_PREFIX = 'spot.';

/** AsyncStorage holds 6 MB on Android, including its keys, SQLite's overhead and the drafts. */
const MAX_STORED_BYTES = 3_000_000;

/** An unchanged spot is rewritten, to renew its `cachedAt`, at most this often. */
const RENEWAL_INTERVAL_MS = millisecondsInHour;

/** Keeps the write out of the frame that renders a response. */
const WRITE_DELAY_MS = 100;

const cachedSpotSchema = z.object({ spot: spotSchema, cachedAt: z.number() });
const byteSizeBySpot = new WeakMap<Spot, number>();
const textEncoder = new TextEncoder();

/** Mirrors what AsyncStorage holds. */
let storedEntries = new Map<string, CachedSpot>();

function toStorageKey(spotId: string): string {
  return SPOT_KEY_PREFIX + spotId;
}

function indexBySpotId(entries: CachedSpot[]): Map<string, CachedSpot> {
  return new Map(entries.map((entry) => [entry.spot.id, entry]));
}

function getByteSize(entry: CachedSpot): number {
  const byteSize =
    byteSizeBySpot.get(entry.spot) ?? textEncoder.encode(JSON.stringify(entry)).length;
  byteSizeBySpot.set(entry.spot, byteSize);
  return byteSize;
}

/** Pinned spots first, then the most recent ones, as far as the size limit allows. */
function selectEntriesToStore(): SpotCacheEntries {
  const { pinned, unpinned } = partitionByPinned(listCacheEntries().reverse());
  const selectedEntries: CachedSpot[] = [];
  let totalBytes = 0;
  for (const entry of [...pinned, ...unpinned]) {
    totalBytes += getByteSize(entry);
    if (totalBytes > MAX_STORED_BYTES) break;
    selectedEntries.push(entry);
  }
  return indexBySpotId(selectedEntries);
}

function needsWrite({ spot, cachedAt }: CachedSpot): boolean {
  const storedEntry = storedEntries.get(spot.id);
  return storedEntry?.spot !== spot || cachedAt - storedEntry.cachedAt > RENEWAL_INTERVAL_MS;
}

async function writeChanges(): Promise<void> {
  const entriesToStore = selectEntriesToStore();
  const removedIds = [...storedEntries.keys()].filter((spotId) => !entriesToStore.has(spotId));
  await removeStoredValues(removedIds.map(toStorageKey));
  for (const spotId of removedIds) storedEntries.delete(spotId);

  const changedEntries = [...entriesToStore.values()].filter(needsWrite);
  await writeStoredValues(changedEntries.map((entry) => [toStorageKey(entry.spot.id), entry]));
  for (const entry of changedEntries) storedEntries.set(entry.spot.id, entry);
}

function writeOnChange(): void {
  let lastWrite = Promise.resolve();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const enqueueWrite = (): void => {
    // A failed write leaves its changes pending, so the next write repeats them.
    lastWrite = lastWrite.then(writeChanges).catch(() => {});
  };
  useSpotCacheStore.subscribe(({ entries }) => {
    clearTimeout(timeoutId);
    // Signing out empties the cache, and that must not wait.
    if (entries.size === 0) enqueueWrite();
    else timeoutId = setTimeout(enqueueWrite, WRITE_DELAY_MS);
  });
}

/** Loads the stored spots, deletes expired and corrupt ones, and keeps the storage up to date. */
export async function restoreSpotCache(): Promise<void> {
  const spotKeys = (await listStoredKeys()).filter((key) => key.startsWith(SPOT_KEY_PREFIX));
  const freshEntries = (await readStoredValues(spotKeys, cachedSpotSchema))
    .filter(isFresh)
    .sort((left, right) => left.cachedAt - right.cachedAt);
  storedEntries = indexBySpotId(freshEntries);
  useSpotCacheStore.setState({ entries: new Map(storedEntries) });
  writeOnChange();

  const freshKeys = new Set([...storedEntries.keys()].map(toStorageKey));
  await removeStoredValues(spotKeys.filter((key) => !freshKeys.has(key)));
}
