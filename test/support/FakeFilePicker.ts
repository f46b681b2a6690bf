import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FilePicker, PickedFile } from '@/services/interfaces/FilePicker';

/** An absolute path, or contents with a name. `sizeBytes` overrides the size that the picker reports. */
export type QueuedFile = string | { name: string; bytes: Uint8Array; sizeBytes?: number | null };

/** Answers each pick, from any source, with the next queued selection; with none queued, the user cancels. */
export class FakeFilePicker implements FilePicker {
  isCameraAllowed = true;
  private readonly selections: QueuedFile[][] = [];
  private readonly copyDirectories = new Set<string>();

  queueSelection(...files: QueuedFile[]): void {
    this.selections.push(files);
  }

  async pickDocuments(): Promise<PickedFile[]> {
    return (this.selections.shift() ?? []).map((file) => this.toPickedFile(file));
  }

  pickGalleryImages(): Promise<PickedFile[]> {
    return this.pickDocuments();
  }

  async capturePhoto(): Promise<PickedFile[] | 'permissionDenied'> {
    return this.isCameraAllowed ? this.pickDocuments() : 'permissionDenied';
  }

  releaseFile({ uri }: PickedFile): void {
    const directory = path.dirname(fileURLToPath(uri));
    if (this.copyDirectories.delete(directory)) fs.rmSync(directory, { recursive: true });
  }

  private toPickedFile(file: QueuedFile): PickedFile {
    if (typeof file === 'string') {
      return { uri: pathToFileURL(file).href, name: path.basename(file), sizeBytes: fs.statSync(file).size };
    }
    const { name, bytes, sizeBytes = bytes.length } = file;
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dinpatra-pick-'));
    this.copyDirectories.add(directory);
    const copyPath = path.join(directory, 'picked');
    fs.writeFileSync(copyPath, bytes);
    return { uri: pathToFileURL(copyPath).href, name, sizeBytes };
  }
}
