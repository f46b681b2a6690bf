import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FilePath, FileReader, FileStore, FileWriter } from '@/services/interfaces/FileStore';

function openReader(absolutePath: string): FileReader {
  const descriptor = fs.openSync(absolutePath, 'r');
  const sizeBytes = fs.fstatSync(descriptor).size;
  return {
    sizeBytes,
    readBytes(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, sizeBytes - offset)));
      fs.readSync(descriptor, bytes, 0, bytes.length, offset);
      return bytes;
    },
    close: () => fs.closeSync(descriptor),
  };
}

function openWriter(absolutePath: string): FileWriter {
  const descriptor = fs.openSync(absolutePath, 'w');
  return {
    writeBytes: (bytes) => fs.writeFileSync(descriptor, bytes),
    close: () => fs.closeSync(descriptor),
  };
}

/** A `FileStore` whose document directory is `rootDirectory`. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (filePath: FilePath): string => path.join(rootDirectory, filePath);

  function prepareDestination(filePath: FilePath): string {
    const absolutePath = resolvePath(filePath);
    fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
    return absolutePath;
  }

  return {
    openReader: (filePath) => openReader(resolvePath(filePath)),
    openWriter: (filePath) => openWriter(prepareDestination(filePath)),
    getFileSize(filePath) {
      const stats = fs.statSync(resolvePath(filePath), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    listNames(directoryPath) {
      const absolutePath = resolvePath(directoryPath);
      return fs.existsSync(absolutePath) ? fs.readdirSync(absolutePath) : [];
    },
    copyFile: async (sourcePath, destinationPath) =>
      fs.copyFileSync(resolvePath(sourcePath), prepareDestination(destinationPath)),
    moveFile: async (sourcePath, destinationPath) =>
      fs.renameSync(resolvePath(sourcePath), prepareDestination(destinationPath)),
    importFile: async (sourceUri, destinationPath) =>
      fs.copyFileSync(fileURLToPath(sourceUri), prepareDestination(destinationPath)),
    deletePath: (filePath) => fs.rmSync(resolvePath(filePath), { recursive: true, force: true }),
    getUri: (filePath) => pathToFileURL(resolvePath(filePath)).href,
    getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}
