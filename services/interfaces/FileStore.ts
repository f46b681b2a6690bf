/**
 * An ASCII path with `/` separators, relative to the app's document directory. A path that starts with
 * `cache/` is in the cache directory instead, which the system may purge and never backs up.
 */
export type FilePath = string;

export const CACHE_PATH_PREFIX = 'cache/';

export interface FileReader {
  readonly sizeBytes: number;
  /** Returns up to `length` bytes from `offset`; fewer at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  /** Appends `bytes`. The caller may reuse the array after the call. */
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/** App storage. Every method that creates a file also creates its parent directories. */
export interface FileStore {
  openReader(path: FilePath): FileReader;
  /** Creates or truncates the file. */
  openWriter(path: FilePath): FileWriter;
  /** Returns null when no file exists at `path`. */
  getFileSize(path: FilePath): number | null;
  /** Returns the names of the files and directories in `directoryPath`; empty when it does not exist. */
  listNames(directoryPath: FilePath): string[];
  copyFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  moveFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  /** Copies a file that a picker or native module produced into app storage. The source is kept. */
  importFile(sourceUri: string, destinationPath: FilePath): Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing when `path` does not exist. */
  deletePath(path: FilePath): void;
  /** Returns the URI that image views and native modules use for `path`. It must not be stored. */
  getUri(path: FilePath): string;
  /** Returns null when the system does not report free space. */
  getFreeBytes(): number | null;
}
