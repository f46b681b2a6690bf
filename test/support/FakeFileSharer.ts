import { readFileBytes } from '@/services/files/fileBytes';
import type { ExportedFile, FileSharer } from '@/services/interfaces/FileSharer';
import type { FileStore } from '@/services/interfaces/FileStore';

export interface RecordedFile extends ExportedFile {
  /** The contents at the time of the call; empty when the sharer was created without a file store. */
  bytes: Uint8Array;
}

export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: RecordedFile[] = [];
  readonly savedFiles: RecordedFile[] = [];
  isSaveCancelled = false;
  private readonly fileStore?: FileStore;

  constructor(fileStore?: FileStore) {
    this.fileStore = fileStore;
  }

  async shareFile(file: ExportedFile): Promise<void> {
    this.sharedFiles.push(this.recordFile(file));
  }

  async saveToDevice(files: ExportedFile[]): Promise<boolean> {
    if (this.isSaveCancelled) return false;
    this.savedFiles.push(...files.map((file) => this.recordFile(file)));
    return true;
  }

  private recordFile(file: ExportedFile): RecordedFile {
    return { ...file, bytes: this.fileStore ? readFileBytes(this.fileStore, file.path) : new Uint8Array(0) };
  }
}
