import { cleanDisplayName } from '@/features/library/displayNames';
import type { LibraryFile } from '@/features/library/libraryFile';
import { getUniqueFileName, sanitizeFileName } from '@/services/files/fileNames';
import type { RequiredDocument } from './checklist';

const MAX_TITLE_LENGTH = 40;

/** Returns, for example, "Photo - Bank exam.jpg". The title tells apart the files of two forms. */
export function getDocumentFileName({ name, requirement }: RequiredDocument, taskTitle: string): string {
  const title = Array.from(taskTitle).slice(0, MAX_TITLE_LENGTH).join('');
  return `${cleanDisplayName(`${name} - ${title}`)}.${requirement.format}`;
}

/** Returns the files of the checked items, each under a distinct name that follows its document's current name. */
export function nameExportedFiles(
  items: { document: RequiredDocument; file: LibraryFile | undefined }[],
  taskTitle: string,
): LibraryFile[] {
  const usedNames: string[] = [];
  return items.flatMap(({ document, file }) => {
    if (!file) return [];
    const name = getUniqueFileName(sanitizeFileName(getDocumentFileName(document, taskTitle)), usedNames);
    usedNames.push(name);
    return { ...file, name };
  });
}
