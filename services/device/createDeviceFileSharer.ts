import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getUniqueFileName, sanitizeFileName } from '@/services/files/fileNames';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { ExportedFile, FileSharer } from '@/services/interfaces/FileSharer';
import type { FilePath, FileStore } from '@/services/interfaces/FileStore';
import { joinFileUri } from './joinFileUri';

const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const NAME_COLLISION_CODES = ['ERR_DESTINATION_ALREADY_EXISTS'];

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof Object && 'code' in error && codes.includes(String(error.code));
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, CANCELLATION_CODES)) return null;
    throw error;
  }
}

export function createDeviceFileSharer(fileStore: FileStore): FileSharer {
  /** The share sheet and a copy into a directory both use the name on disk. */
  async function createNamedCopy(path: FilePath, name: string): Promise<File> {
    const directory = new Directory(fileStore.getUri(createTemporaryPath()));
    directory.create({ intermediates: true });
    const namedCopy = new File(joinFileUri(directory, name));
    await new File(fileStore.getUri(path)).copy(namedCopy);
    return namedCopy;
  }

  async function saveFile(file: ExportedFile, directory: Directory, usedNames: string[]): Promise<void> {
    const name = getUniqueFileName(sanitizeFileName(file.name), usedNames);
    usedNames.push(name);
    const namedCopy = await createNamedCopy(file.path, name);
    try {
      await namedCopy.copy(directory);
    } catch (error) {
      // Some Android providers list opaque identifiers, so only the copy reveals a collision.
      if (!hasErrorCode(error, NAME_COLLISION_CODES)) throw error;
      await saveFile(file, directory, usedNames);
    } finally {
      namedCopy.parentDirectory.delete();
    }
  }

  return {
    async shareFile({ path, name, mimeType }) {
      // The receiving app may read the copy after the sheet closes, so it stays until the next launch.
      const namedCopy = await createNamedCopy(path, sanitizeFileName(name));
      await shareAsync(namedCopy.uri, { mimeType });
    },

    async saveToDevice(files) {
      const directory = await pickDirectory();
      if (!directory) return false;
      const usedNames = directory.list().map((entry) => entry.name);
      for (const file of files) await saveFile(file, directory, usedNames);
      return true;
    },
  };
}
