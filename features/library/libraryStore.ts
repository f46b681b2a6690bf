import { getFileKind, MIME_TYPES, type FileFormat } from '@/services/files/fileFormats';
import { getUniqueFileName, splitFileName } from '@/services/files/fileNames';
import { moveAllFiles } from '@/services/files/moveAllFiles';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { ImageSize } from '@/services/interfaces/ImageCodec';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createId } from '@/utils/createId';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { appendExtension, createDisplayName } from './displayNames';
import {
  LIBRARY_DIRECTORY,
  libraryFileCollection,
  MAX_RECENT_FILE_COUNT,
  RECENT_FILES_KEY,
  recentFilesCollection,
  type LibraryFile,
} from './libraryFile';
import { findFileKeys, getFileKey, parseFileKeys, resolveFileKeys } from './libraryIndex';
import { createThumbnailStore } from './thumbnailStore';
import { getStoredFileId, getTrashPath, moveIfPresent, settleTrash } from './trash';

/** Well beyond the time for which a toast offers Undo. */
export const UNDO_TIMEOUT_MS = 15_000;

export interface NewLibraryFile {
  /** A complete file, which is moved into the Library. */
  sourcePath: FilePath;
  name: string;
  format: FileFormat;
  sizeBytes: number;
  pageCount?: number;
  imageSize?: ImageSize;
  isEncrypted?: boolean;
  sourceJobId?: string;
  /** The current time, by default. */
  createdAt?: string;
}

export interface Deletion {
  /** Leaves out the files that were deleted already. */
  fileCount: number;
  /** Resolves to false when `UNDO_TIMEOUT_MS` has passed and the files are gone. */
  undoDeletion(): Promise<boolean>;
}

export interface LibraryStore {
  /** Adds all of the files, under unique names, or rejects and adds none. */
  addFiles(files: NewLibraryFile[]): Promise<LibraryFile[]>;
  /** Leaves out ids that have no readable record. */
  getFiles(ids: readonly string[]): Promise<LibraryFile[]>;
  isNameTaken(name: string, exceptId: string): boolean;
  /** Keeps the extension, and makes the name unique. */
  renameFile(id: string, name: string): Promise<void>;
  deleteFiles(ids: readonly string[]): Promise<Deletion>;
  markOpened(id: string): Promise<void>;
  updateFile(id: string, changes: Pick<Partial<LibraryFile>, 'lastPageNumber' | 'pageCount'>): Promise<void>;
  settleTrash(): Promise<void>;
  /** Returns the stored files that no key names. */
  findUnlistedPaths(): Promise<FilePath[]>;
}

function createRecord(newFile: NewLibraryFile, now: string): LibraryFile {
  const { name, format, sizeBytes, pageCount, imageSize, sourceJobId } = newFile;
  const id = createId();
  return {
    ...imageSize,
    id,
    name,
    uri: `${LIBRARY_DIRECTORY}/${id}.${format}`,
    kind: getFileKind(format),
    mime: MIME_TYPES[format],
    sizeBytes,
    pageCount,
    isEncrypted: newFile.isEncrypted ?? false,
    createdAt: newFile.createdAt ?? now,
    sourceJobId,
  };
}

export function createLibraryStore(runtime: AppRuntime): LibraryStore {
  const { fileStore, clock } = runtime.services;
  const collection = runtime.repository.getCollection(libraryFileCollection);
  const recentFiles = runtime.repository.getCollection(recentFilesCollection);
  // A file and its record change in separate steps, which another change must not come between.
  const enqueueTask = createTaskQueue();

  const getKeys = (): readonly string[] => collection.store.getState().keys;
  const hasRecord = (id: string): boolean => findFileKeys(getKeys(), id).length > 0;
  const getFiles: LibraryStore['getFiles'] = (ids) => collection.readMany(resolveFileKeys(getKeys(), ids));
  const writeRecords = (files: LibraryFile[]): Promise<unknown> =>
    Promise.all(files.map((file) => collection.write(getFileKey(file), file)));

  function getLowerCaseNames(exceptId?: string): Set<string> {
    const entries = parseFileKeys(getKeys()).filter(({ id }) => id !== exceptId);
    return new Set(entries.map(({ name }) => name.toLowerCase()));
  }

  function reserveName(name: string, lowerCaseNames: Set<string>): string {
    const uniqueName = lowerCaseNames.has(name.toLowerCase())
      ? getUniqueFileName(name, lowerCaseNames)
      : name;
    lowerCaseNames.add(uniqueName.toLowerCase());
    return uniqueName;
  }

  async function addFiles(newFiles: NewLibraryFile[]): Promise<LibraryFile[]> {
    const now = clock.getNow().toISOString();
    const usedNames = getLowerCaseNames();
    const moves = newFiles.map((newFile) => {
      const name = reserveName(createDisplayName(newFile.name, newFile.format), usedNames);
      return { sourcePath: newFile.sourcePath, file: createRecord({ ...newFile, name }, now) };
    });
    await moveAllFiles(
      fileStore,
      moves.map(({ sourcePath, file }) => ({ sourcePath, destinationPath: file.uri })),
    );
    const files = moves.map(({ file }) => file);
    await writeRecords(files);
    return files;
  }

  async function renameFile(id: string, text: string): Promise<void> {
    const oldKeys = findFileKeys(getKeys(), id);
    const [file] = await getFiles([id]);
    if (!file) return;
    const name = reserveName(
      appendExtension(text, splitFileName(file.name).extension),
      getLowerCaseNames(id),
    );
    const key = getFileKey({ ...file, name });
    await Promise.all([
      collection.write(key, { ...file, name }),
      ...oldKeys.filter((oldKey) => oldKey !== key).map((oldKey) => collection.remove(oldKey)),
    ]);
  }

  async function restoreFiles(files: LibraryFile[]): Promise<void> {
    const usedNames = getLowerCaseNames();
    // Back in the Library's directory a file is safe from `settleTrash`, even if its record is never written.
    await Promise.allSettled(files.map(({ uri }) => moveIfPresent(fileStore, getTrashPath(uri), uri)));
    await writeRecords(files.map((file) => ({ ...file, name: reserveName(file.name, usedNames) })));
  }

  async function deleteFiles(ids: readonly string[]): Promise<Deletion> {
    const files = await getFiles(ids);
    // A file that cannot be moved, as on a full disk, stays where it is until the timeout.
    await Promise.allSettled(files.map(({ uri }) => moveIfPresent(fileStore, uri, getTrashPath(uri))));
    for (const { uri } of files) runtime.getStore(createThumbnailStore).deleteThumbnail(uri);
    await Promise.all(
      files.flatMap(({ id }) => findFileKeys(getKeys(), id)).map((key) => collection.remove(key)),
    );
    let canUndo = true;
    const cancelTimeout = clock.scheduleCallback(new Date(clock.getNow().getTime() + UNDO_TIMEOUT_MS), () => {
      canUndo = false;
      for (const path of files.flatMap(({ uri }) => [uri, getTrashPath(uri)])) fileStore.deletePath(path);
    });
    runtime.addCleanup(cancelTimeout);
    return {
      fileCount: files.length,
      async undoDeletion() {
        if (!canUndo) return false;
        canUndo = false;
        cancelTimeout();
        await enqueueTask(() => restoreFiles(files));
        return true;
      },
    };
  }

  async function updateFile(id: string, changes: Partial<LibraryFile>): Promise<void> {
    const [file] = await getFiles([id]);
    if (file) await writeRecords([{ ...file, ...changes }]);
  }

  async function markOpened(id: string): Promise<void> {
    // The list is derived data, so an unreadable one is replaced instead of blocking every later change.
    await recentFiles.load([RECENT_FILES_KEY]);
    if (recentFiles.isUnreadable(RECENT_FILES_KEY)) await recentFiles.setAside(RECENT_FILES_KEY);
    await Promise.all([
      updateFile(id, { lastOpenedAt: clock.getNow().toISOString() }),
      recentFiles.update(RECENT_FILES_KEY, (recent) => ({
        fileIds: [...new Set([id, ...(recent?.fileIds ?? [])])]
          .filter(hasRecord)
          .slice(0, MAX_RECENT_FILE_COUNT),
      })),
    ]);
  }

  async function findUnlistedPaths(): Promise<FilePath[]> {
    const unlistedNames = fileStore
      .listNames(LIBRARY_DIRECTORY)
      .filter((name) => !hasRecord(getStoredFileId(name)));
    return unlistedNames.map((name) => `${LIBRARY_DIRECTORY}/${name}`);
  }

  return {
    getFiles,
    isNameTaken: (name, exceptId) => getLowerCaseNames(exceptId).has(name.toLowerCase()),
    addFiles: (files) => enqueueTask(() => addFiles(files)),
    renameFile: (id, name) => enqueueTask(() => renameFile(id, name)),
    deleteFiles: (ids) => enqueueTask(() => deleteFiles(ids)),
    markOpened: (id) => enqueueTask(() => markOpened(id)),
    updateFile: (id, changes) => enqueueTask(() => updateFile(id, changes)),
    settleTrash: () => enqueueTask(() => settleTrash(fileStore, hasRecord)),
    findUnlistedPaths: () => enqueueTask(findUnlistedPaths),
  };
}
