import type { Collection } from './Collection';

/** Removes records that nothing refers to. An unreadable one is set aside, so that it is not reported at every launch. */
export async function discardRecords<Value>(
  collection: Collection<Value>,
  keys: readonly string[],
): Promise<void> {
  await collection.load(keys);
  await Promise.all(
    keys.map((key) => (collection.isUnreadable(key) ? collection.setAside(key) : collection.remove(key))),
  );
}
