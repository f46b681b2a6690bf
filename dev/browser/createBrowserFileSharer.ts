import { sanitizeFileName } from '@/services/files/fileNames';
import type { ExportedFile, FileSharer } from '@/services/interfaces/FileSharer';
import type { FileStore } from '@/services/interfaces/FileStore';

/** Sharing and saving both download the file. */
export function createBrowserFileSharer(fileStore: FileStore): FileSharer {
  function downloadFile({ path, name }: ExportedFile): void {
    if (fileStore.getFileSize(path) === null) throw new Error(`no file at path=${path}`);
    const link = document.createElement('a');
    link.href = fileStore.getUri(path);
    link.download = sanitizeFileName(name);
    link.click();
  }

  return {
    shareFile: async (file) => downloadFile(file),
    async saveToDevice(files) {
      files.forEach(downloadFile);
      return true;
    },
  };
}
