import { filterKeysByPrefix } from '@/services/storage/sortedKeys';
import type { FileKind } from '@/services/tools/ToolDefinition';
import { matchesQuery, normalizeSearchText } from '@/utils/matchesQuery';
import type { LibraryFile } from './libraryFile';

export const SORT_ORDERS = ['newest', 'oldest', 'nameAscending', 'nameDescending'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** What a file's key says about it: enough to list, filter, search and sort without reading a record. */
export type IndexEntry = Pick<LibraryFile, 'id' | 'kind' | 'createdAt' | 'name'>;

export function getFileKey({ id, kind, createdAt, name }: IndexEntry): string {
  return `${id}/${kind}/${createdAt}/${name}`;
}

/** A process that ends during a rename leaves two keys for one id. The first is the one in use. */
export function findFileKeys(keys: readonly string[], id: string): readonly string[] {
  return filterKeysByPrefix(keys, `${id}/`);
}

/** Returns the key in use for each id that exists, in the order of `ids`. */
export function resolveFileKeys(keys: readonly string[], ids: readonly string[]): string[] {
  return ids.flatMap((id) => findFileKeys(keys, id).slice(0, 1));
}

export function parseFileKeys(keys: readonly string[]): IndexEntry[] {
  return keys
    .map((key): IndexEntry => {
      const [id = '', kind, createdAt = '', ...nameParts] = key.split('/');
      return { id, kind: kind === 'pdf' ? 'pdf' : 'image', createdAt, name: nameParts.join('/') };
    })
    .filter((entry, index, entries) => entry.id !== entries[index - 1]?.id);
}

export function filterEntries(
  entries: IndexEntry[],
  kind: FileKind | undefined,
  query: string,
): IndexEntry[] {
  const entriesOfKind = kind ? entries.filter((entry) => entry.kind === kind) : entries;
  return query.trim() ? entriesOfKind.filter((entry) => matchesQuery(entry.name, query)) : entriesOfKind;
}

/** Orders "page 2" before "page 10". `Intl.Collator` costs a native call per comparison on Android. */
function getSortName(name: string): string {
  return normalizeSearchText(name)
    .replace(/\.\w+$/, '')
    .replace(/\d+/g, (digits) => digits.padStart(20, '0'));
}

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Files of the same date, such as the outputs of one job, are in ascending name order. */
export function sortEntries(entries: IndexEntry[], order: SortOrder): IndexEntry[] {
  const isByDate = order === 'newest' || order === 'oldest';
  const direction = order === 'newest' || order === 'nameDescending' ? -1 : 1;
  return entries
    .map((entry) => {
      const sortName = getSortName(entry.name);
      return { entry, sortName, sortValue: isByDate ? entry.createdAt : sortName };
    })
    .sort(
      (first, second) =>
        direction * compareText(first.sortValue, second.sortValue) ||
        compareText(first.sortName, second.sortName),
    )
    .map(({ entry }) => entry);
}
