import { number, object } from 'yup';
import type { KeyValueStore } from '@/services/interfaces/KeyValueStore';

/** The version of the stored records and of backups. */
export const FORMAT_VERSION = 1;
export const HEADER_KEY = 'header';

const headerSchema = object({
  formatVersion: number().integer().min(1).required(),
  generation: number().integer().min(1).required(),
});

export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';

  constructor(formatVersion: number) {
    super(`formatVersion=${formatVersion} exceeds the supported formatVersion=${FORMAT_VERSION}`);
  }
}

export function getGenerationPrefix(generation: number): string {
  return `g${generation}/`;
}

export function createHeaderText(generation: number): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, generation });
}

function parseHeader(text: string | null | undefined): { formatVersion?: number; generation?: number } {
  try {
    return { ...JSON.parse(text ?? '') };
  } catch {
    return {};
  }
}

/** Resolves to undefined when the header is absent or damaged. Rejects for the data of a later release. */
export async function readGeneration(keyValueStore: KeyValueStore): Promise<number | undefined> {
  const [entry] = await keyValueStore.multiGet([HEADER_KEY]);
  const header = parseHeader(entry?.[1]);
  const { formatVersion = 0 } = header;
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(formatVersion);
  return headerSchema.isValidSync(header, { strict: true }) ? header.generation : undefined;
}

/** For a store without a header. Of two generations, the later one is an unfinished restore. */
export function findEarliestGeneration(keys: readonly string[]): number {
  const generations = new Set(keys.flatMap((key) => /^g(\d+)\//.exec(key)?.[1] ?? []));
  return generations.size > 0 ? Math.min(...[...generations].map(Number)) : 1;
}
