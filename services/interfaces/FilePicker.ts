import type { FilePath } from './FileStore';

/** Where the gallery and the camera leave their copies. A kill before `releaseFile` strands one there. */
export const PICKER_SCRATCH_DIRECTORY: FilePath = 'cache/ImagePicker';

export interface PickedFile {
  /** Valid for `FileStore.importFile` only. */
  uri: string;
  name: string;
  /** Null when the system does not report it. */
  sizeBytes: number | null;
}

export interface PickOptions {
  maxFileCount: number;
}

/** Each method resolves to an empty array when the user cancels. */
export interface FilePicker {
  pickDocuments(options: PickOptions & { mimeTypes: string[] }): Promise<PickedFile[]>;
  pickGalleryImages(options: PickOptions): Promise<PickedFile[]>;
  /** Opens the system camera for one photo. */
  capturePhoto(): Promise<PickedFile[] | 'permissionDenied'>;
  /** Deletes the temporary copy that the picker may have made. Call it once `file` is imported or refused. */
  releaseFile(file: PickedFile): void;
}
