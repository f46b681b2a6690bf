import { Directory, File, FileMode, Paths } from 'expo-file-system';
import {
  CACHE_PATH_PREFIX,
  type FilePath,
  type FileReader,
  type FileStore,
  type FileWriter,
} from '@/services/interfaces/FileStore';
import { joinFileUri } from './joinFileUri';

function resolveUri(path: FilePath): string {
  return path.startsWith(CACHE_PATH_PREFIX)
    ? joinFileUri(Paths.cache, path.slice(CACHE_PATH_PREFIX.length))
    : joinFileUri(Paths.document, path);
}

const getFile = (path: FilePath): File => new File(resolveUri(path));
const getDirectory = (path: FilePath): Directory => new Directory(resolveUri(path));

function prepareDestination(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function openReader(path: FilePath): FileReader {
  const file = getFile(path);
  const handle = file.open(FileMode.ReadOnly);
  const sizeBytes = file.size;
  return {
    sizeBytes,
    readBytes(offset, length) {
      const availableLength = Math.min(length, sizeBytes - offset);
      if (availableLength <= 0) return new Uint8Array(0);
      handle.offset = offset;
      return handle.readBytes(availableLength);
    },
    close: () => handle.close(),
  };
}

function openWriter(path: FilePath): FileWriter {
  const file = getFile(path);
  // iOS cannot open a file that does not exist.
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { writeBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
}

function getFileSize(path: FilePath): number | null {
  const file = getFile(path);
  return file.exists ? file.size : null;
}

function listNames(directoryPath: FilePath): string[] {
  const directory = getDirectory(directoryPath);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

function deletePath(path: FilePath): void {
  // `exists` is true only for an entry of the matching type, and `delete` throws on a missing one.
  [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete();
}

async function importFile(sourceUri: string, destinationPath: FilePath): Promise<void> {
  const source = new File(sourceUri);
  const destination = prepareDestination(destinationPath);
  await source.copy(destination, { overwrite: true });
  // Android copies as many bytes as the descriptor reports, which is 0 when a provider streams through a pipe.
  if (destination.size === 0) destination.write(await source.bytes());
}

export function createDeviceFileStore(): FileStore {
  return {
    openReader,
    openWriter,
    getFileSize,
    listNames,
    deletePath,
    importFile,
    copyFile: async (sourcePath, destinationPath) =>
      getFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true }),
    moveFile: async (sourcePath, destinationPath) =>
      getFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
    getUri: (path) => getFile(path).uri,
    // Typed as a number, but iOS returns null when it cannot read the volume's attributes.
    getFreeBytes: () => Paths.availableDiskSpace ?? null,
  };
}
