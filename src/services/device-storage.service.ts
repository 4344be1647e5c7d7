import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Carries the storage format's version. A new version must migrate the keys of the old one. */
const KEY_PREFIX = 'gingham.v1.';

function parseValue<Value>(json: string | null, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}

export async function listStoredKeys(): Promise<string[]> {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys
    .filter((storageKey) => storageKey.startsWith(KEY_PREFIX))
    .map((storageKey) => storageKey.slice(KEY_PREFIX.length));
}

/** Returns the values that exist and match `schema`. A corrupt value counts as missing. */
export async function readStoredValues<Value>(
  keys: string[],
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  if (keys.length === 0) return [];
  const pairs = await AsyncStorage.multiGet(keys.map((key) => KEY_PREFIX + key));
  return pairs.map(([, json]) => parseValue(json, schema)).filter((value) => value !== undefined);
}

export async function writeStoredValues(pairs: [key: string, value: unknown][]): Promise<void> {
  if (pairs.length === 0) return;
  await AsyncStorage.multiSet(
    pairs.map(([key, value]) => [KEY_PREFIX + key, JSON.stringify(value)]),
  );
}

export async function removeStoredValues(keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await AsyncStorage.multiRemove(keys.map((key) => KEY_PREFIX + key));
}
