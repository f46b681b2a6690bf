import { createStore, delMany, entries, set } from 'idb-keyval';
import { MIME_TYPES } from '@/services/files/fileFormats';
import { CACHE_PATH_PREFIX, type FilePath, type FileStore } from '@/services/interfaces/FileStore';

type FileBytes = Uint8Array<ArrayBuffer>;

// Chromium's IndexedDB refuses a value over 127 MB unless it is a Blob, which is slower to store.
const MAX_INLINE_LENGTH = 100_000_000;

function concatenateChunks(chunks: Uint8Array[]): FileBytes {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function getMimeType(path: FilePath): string | undefined {
  return Object.entries(MIME_TYPES).find(([format]) => path.endsWith(`.${format}`))?.[1];
}

/** Holds every file in memory, because reads are synchronous. Files outside `cache/` survive a reload. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const database = createStore('dinpatra-files', 'files');
  const files = new Map<FilePath, FileBytes>();
  for (const [path, value] of await entries<FilePath, FileBytes | Blob>(database)) {
    files.set(path, value instanceof Blob ? new Uint8Array(await value.arrayBuffer()) : value);
  }
  const objectUrls = new Map<FilePath, string>();

  function getBytes(path: FilePath): FileBytes {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`no file at path=${path}`);
    return bytes;
  }

  function revokeObjectUrl(path: FilePath): void {
    const objectUrl = objectUrls.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(path);
  }

  async function storeBytes(path: FilePath, bytes: FileBytes): Promise<void> {
    revokeObjectUrl(path);
    files.set(path, bytes);
    if (path.startsWith(CACHE_PATH_PREFIX)) return;
    await set(path, bytes.length > MAX_INLINE_LENGTH ? new Blob([bytes]) : bytes, database);
  }

  const getDescendantPaths = (directoryPath: FilePath): FilePath[] =>
    [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  function deletePath(path: FilePath): void {
    const deletedPaths = [path, ...getDescendantPaths(path)];
    for (const deletedPath of deletedPaths) {
      revokeObjectUrl(deletedPath);
      files.delete(deletedPath);
    }
    void delMany(deletedPaths, database);
  }

  return {
    openReader(path) {
      const bytes = getBytes(path);
      return {
        sizeBytes: bytes.length,
        readBytes: (offset, length) => bytes.slice(offset, offset + length),
        close: () => undefined,
      };
    },
    openWriter(path) {
      const chunks: Uint8Array[] = [];
      return {
        writeBytes: (bytes) => void chunks.push(bytes.slice()),
        close: () => void storeBytes(path, concatenateChunks(chunks)),
      };
    },
    getFileSize: (path) => files.get(path)?.length ?? null,
    listNames(directoryPath) {
      const relativePaths = getDescendantPaths(directoryPath).map((path) =>
        path.slice(directoryPath.length + 1),
      );
      return [...new Set(relativePaths.map((path) => path.replace(/\/.*/, '')))];
    },
    copyFile: async (sourcePath, destinationPath) => storeBytes(destinationPath, getBytes(sourcePath)),
    async moveFile(sourcePath, destinationPath) {
      await storeBytes(destinationPath, getBytes(sourcePath));
      deletePath(sourcePath);
    },
    async importFile(sourceUri, destinationPath) {
      const response = await fetch(sourceUri);
      await storeBytes(destinationPath, new Uint8Array(await response.arrayBuffer()));
    },
    deletePath,
    getUri(path) {
      const objectUrl =
        objectUrls.get(path) ??
        URL.createObjectURL(new Blob([files.get(path) ?? ''], { type: getMimeType(path) }));
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    getFreeBytes: () => null,
  };
}
