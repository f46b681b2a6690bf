export function includesKey(sortedKeys: readonly string[], key: string): boolean {
  return sortedKeys[findKeyIndex(sortedKeys, key)] === key;
}

/** Returns the index of the first key that is not less than `key`. */
function findKeyIndex(sortedKeys: readonly string[], key: string): number {
  let [low, high] = [0, sortedKeys.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sortedKeys[middle] ?? '') < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns a copy of `sortedKeys` with `key` removed if it is present, and inserted otherwise. */
export function toggleKey(sortedKeys: readonly string[], key: string): string[] {
  const keys = [...sortedKeys];
  const index = findKeyIndex(keys, key);
  if (keys[index] === key) keys.splice(index, 1);
  else keys.splice(index, 0, key);
  return keys;
}

export function filterKeysByPrefix(sortedKeys: readonly string[], prefix: string): readonly string[] {
  return sortedKeys.slice(findKeyIndex(sortedKeys, prefix), findKeyIndex(sortedKeys, `${prefix}\uffff`));
}
