import type { KeyValueStore } from '@/services/interfaces/KeyValueStore';

/** The stored text; null when the key is absent; undefined when the store fails to read it. */
export type StoredText = string | null | undefined;

/** One oversized value fails a whole batch on Android, so a failed batch is read again key by key. */
export async function readTexts(
  keyValueStore: KeyValueStore,
  keyPrefix: string,
  keys: readonly string[],
): Promise<StoredText[]> {
  // AsyncStorage rejects an empty key list.
  if (keys.length === 0) return [];
  const storageKeys = keys.map((key) => keyPrefix + key);
  try {
    const textByKey = new Map(await keyValueStore.multiGet(storageKeys));
    return storageKeys.map((storageKey) => textByKey.get(storageKey));
  } catch {
    if (keys.length === 1) return [undefined];
    return (await Promise.all(keys.map((key) => readTexts(keyValueStore, keyPrefix, [key])))).flat();
  }
}
