import { MemoryKeyValueStore } from '@/dev/MemoryKeyValueStore';
import type { TestServices } from './createTestServices';

/**
 * Returns the services of the next launch, whose storage receives only the next `writeCount` keys that are set
 * or removed through `services`.
 */
export function killAfterWrites(services: TestServices, writeCount: number): TestServices {
  const { values } = services.keyValueStore;
  const survivingValues = new Map(values);
  let remainingCount = writeCount;
  values.set = (key, value) => {
    if (remainingCount-- > 0) survivingValues.set(key, value);
    return Map.prototype.set.call(values, key, value);
  };
  values.delete = (key) => {
    if (remainingCount-- > 0) survivingValues.delete(key);
    return Map.prototype.delete.call(values, key);
  };
  return { ...services, keyValueStore: new MemoryKeyValueStore(survivingValues) };
}
