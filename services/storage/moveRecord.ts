import type { Collection } from './Collection';

/** Writes `value` under `key`, then removes the record's other keys. Resolves to true when both are durable. */
export async function moveRecord<Value>(
  collection: Collection<Value>,
  previousKeys: readonly string[],
  key: string,
  value: Value,
): Promise<boolean> {
  const write = collection.write(key, value);
  // A rejected or refused write leaves `key` absent, and the previous keys must then remain.
  if (!collection.hasKey(key) || collection.isUnreadable(key)) return write;
  const removals = previousKeys.filter((other) => other !== key).map((other) => collection.remove(other));
  return (await Promise.all([write, ...removals])).every(Boolean);
}
