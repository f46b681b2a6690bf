import { number, object, type InferType } from 'yup';
import type { KeyValueStore } from '@/services/interfaces/KeyValueStore';

export const FORMAT_VERSION = 1;
export const HEADER_KEY = 'header';

const headerSchema = object({
  formatVersion: number().integer().min(1).required(),
  /** The prefix of the record keys in use. */
  generation: number().integer().min(1).required(),
});

export type StorageHeader = InferType<typeof headerSchema>;

export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';

  constructor(formatVersion: number) {
    super(`formatVersion=${formatVersion} exceeds the supported formatVersion=${FORMAT_VERSION}`);
  }
}

export function getGenerationPrefix(generation: number): string {
  return `g${generation}/`;
}

/** Resolves to null on a fresh install. Rejects with `NewerFormatError` for data of a later release. */
export async function readStorageHeader(keyValueStore: KeyValueStore): Promise<StorageHeader | null> {
  const [entry] = await keyValueStore.multiGet([HEADER_KEY]);
  if (!entry?.[1]) return null;
  const header = headerSchema.validateSync(JSON.parse(entry[1]));
  if (header.formatVersion > FORMAT_VERSION) throw new NewerFormatError(header.formatVersion);
  return header;
}
