import { getUniqueFileName, sanitizeFileName, splitFileName } from '@/services/files/fileNames';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { ZipEntry, ZipOptions } from '@/services/files/writeZip';
import type { ExportedFile } from '@/services/interfaces/FileSharer';
import type { Services } from '@/services/interfaces/Services';
import { classifyError } from '@/services/jobs/classifyError';
import type { LibraryFile } from './libraryFile';

export function toExportedFile({ uri, name, mime }: LibraryFile): ExportedFile {
  return { path: uri, name, mimeType: mime };
}

/** Display names that differ only in reserved characters, such as "a/b" and "a:b", get distinct entries. */
function createZipEntries(files: LibraryFile[]): ZipEntry[] {
  const usedNames = new Set<string>();
  return files.map((file) => {
    const safeName = sanitizeFileName(file.name);
    const name = usedNames.has(safeName.toLowerCase()) ? getUniqueFileName(safeName, usedNames) : safeName;
    usedNames.add(name.toLowerCase());
    return { name, path: file.uri };
  });
}

/** The share sheet takes one file, so several are shared as an archive that is named after the first. */
export async function shareAsZip(
  { fileStore, fileSharer }: Services,
  files: [LibraryFile, ...LibraryFile[]],
  options: ZipOptions & { onWritten(): void },
): Promise<void> {
  const path = createTemporaryPath('zip');
  try {
    const { writeZip } = await import('@/services/files/writeZip');
    await writeZip(fileStore, createZipEntries(files), path, options);
    options.onWritten();
    const name = `${splitFileName(files[0].name).baseName} +${files.length - 1}.zip`;
    await fileSharer.shareFile({ path, name, mimeType: 'application/zip' });
  } catch (error) {
    throw classifyError(error, fileStore);
  } finally {
    fileStore.deletePath(path);
  }
}
