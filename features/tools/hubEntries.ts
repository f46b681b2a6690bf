import { palette } from '@/constants/theme';
import type { ToolId } from '@/constants/toolIds';
import type { AppNavigation } from '@/hooks/useAppNavigation';
import { createTranslate, LANGUAGES } from '@/locales/translate';
import { getTool, toolCatalog } from '@/services/tools/toolCatalog';
import type { FileKind, ToolCategory, ToolDefinition } from '@/services/tools/ToolDefinition';
import { matchesQuery } from '@/utils/matchesQuery';

export const TOOL_CATEGORIES: ToolCategory[] = ['organize', 'optimize', 'edit', 'image'];
export const CATEGORY_ACCENTS: Record<ToolCategory, string> = {
  organize: palette.blue,
  optimize: palette.green,
  edit: palette.violet,
  image: palette.orange,
};

const INITIAL_SIZE_LIMIT_KB = 200;

/** A tile of the hub: a tool, a tool with preset options, or a screen of its own. */
export interface HubEntry extends Pick<ToolDefinition, 'category' | 'icon' | 'inputKind' | 'maxInputCount'> {
  id: ToolId | 'fitPdf' | 'compare';
}

const UNSORTED_ENTRIES: HubEntry[] = [
  ...toolCatalog,
  { ...getTool('compressPdf'), id: 'fitPdf', icon: 'file-check-outline' },
  { id: 'compare', category: 'edit', icon: 'compare', inputKind: 'pdf', maxInputCount: 2 },
];

const HUB_ENTRIES = TOOL_CATEGORIES.flatMap((category) =>
  UNSORTED_ENTRIES.filter((entry) => entry.category === category),
);

function getSearchText({ id }: HubEntry): string {
  const fields = ['title', 'description', 'keywords'] as const;
  return LANGUAGES.map(createTranslate)
    .flatMap((t) => fields.map((field) => t(`tools.catalog.${id}.${field}`)))
    .join(' ');
}

/** Matches in every language, because people mix them whichever the interface is in. */
export function searchHubEntries(query: string): HubEntry[] {
  if (query.trim() === '') return HUB_ENTRIES;
  return HUB_ENTRIES.filter((entry) => matchesQuery(getSearchText(entry), query));
}

/** Returns the entries that take all of `files` at once. */
export function findEntriesForFiles(files: { kind: FileKind }[]): HubEntry[] {
  return HUB_ENTRIES.filter(
    ({ inputKind, maxInputCount }) =>
      files.length <= maxInputCount && files.every(({ kind }) => kind === inputKind),
  );
}

/** `fileIds` are Library files to start with. */
export function openHubEntry(navigation: AppNavigation, { id }: HubEntry, fileIds?: string[]): void {
  if (id === 'reorderPages') navigation.push('Organizer', { fileId: fileIds?.[0] });
  else if (id === 'compare') navigation.push('Compare', { fileIds });
  else if (id === 'fitPdf') {
    navigation.push('Tool', {
      toolId: 'compressPdf',
      fileIds,
      options: { maxSizeKb: INITIAL_SIZE_LIMIT_KB },
    });
  } else navigation.push('Tool', { toolId: id, fileIds });
}
