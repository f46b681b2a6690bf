import type { FilePath } from './FileStore';

export interface ExportedFile {
  path: FilePath;
  /** The file name that the recipient sees, with its extension. May contain any character. */
  name: string;
  mimeType: string;
}

export interface FileSharer {
  /** Opens the system share sheet. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Copies `files` to a directory that the user picks, overwriting nothing. Resolves to false on cancel. */
  saveToDevice(files: ExportedFile[]): Promise<boolean>;
}
