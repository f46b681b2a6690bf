import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Collection, CollectionDefinition } from '@/services/storage/Collection';
import { filterKeysByPrefix, includesKey } from '@/services/storage/sortedKeys';
import { useRuntime } from './useRuntime';

export function useCollection<Value>(definition: CollectionDefinition<Value>): Collection<Value> {
  return useRuntime().repository.getCollection(definition);
}

/** Returns the keys that start with `prefix`, in ascending order, without reading a value. */
export function useRecordKeys<Value>(
  definition: CollectionDefinition<Value>,
  prefix = '',
): readonly string[] {
  const keys = useStore(useCollection(definition).store, (state) => state.keys);
  return filterKeysByPrefix(keys, prefix);
}

/** Reads the records and follows their changes. Absent and unreadable records are left out. */
export function useRecords<Value>(
  definition: CollectionDefinition<Value>,
  keys: readonly string[],
): { records: Value[]; isLoading: boolean } {
  const collection = useCollection(definition);
  const records = useStore(
    collection.store,
    useShallow((state) => keys.map((key) => state.records.get(key)).filter((record) => record !== undefined)),
  );
  const isLoading = useStore(collection.store, (state) =>
    keys.some(
      (key) => !state.records.has(key) && !state.unreadableKeys.has(key) && includesKey(state.keys, key),
    ),
  );
  useEffect(() => {
    if (isLoading) void collection.load(keys);
  }, [collection, isLoading, keys]);
  return { records, isLoading };
}

export function useRecord<Value>(
  definition: CollectionDefinition<Value>,
  key: string | undefined,
): { record: Value | undefined; isLoading: boolean; isUnreadable: boolean } {
  const { records, isLoading } = useRecords(definition, key === undefined ? [] : [key]);
  const { store } = useCollection(definition);
  const isUnreadable = useStore(store, (state) => key !== undefined && state.unreadableKeys.has(key));
  return { record: records[0], isLoading, isUnreadable };
}
