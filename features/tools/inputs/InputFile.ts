import type { LibraryFile } from '@/features/library/libraryFile';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { ImageSize } from '@/services/interfaces/ImageCodec';
import type { JobFailure } from '@/services/jobs/JobError';
import type { FileKind } from '@/services/tools/ToolDefinition';

/** A file in app storage that has not been inspected yet. */
export interface InputSource {
  name: string;
  /** The Library file itself, or the copy of a picked file. */
  path: FilePath;
}

/** A file on a tool's screen. It lives in memory only, because it can hold a password. */
export interface InputFile extends InputSource {
  id: string;
  kind: FileKind;
  sizeBytes: number;
  pageCount?: number;
  /** As displayed, after the EXIF orientation. */
  imageSize?: ImageSize;
  isEncrypted?: boolean;
  requiresPassword?: boolean;
  isSigned?: boolean;
  /** Set only once it has been verified. */
  password?: string;
  /** Why the file cannot be processed. */
  failure?: JobFailure;
}

export function isInputLocked(input: InputFile): boolean {
  return input.requiresPassword === true && input.password === undefined;
}

export function toInputSource({ name, uri }: LibraryFile): InputSource {
  return { name, path: uri };
}
