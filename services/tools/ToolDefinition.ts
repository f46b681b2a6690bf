import type { Schema } from 'yup';
import type { IconName } from '@/constants/icons';
import type { ToolId } from '@/constants/toolIds';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { ImageFormat, ImageSize } from '@/services/interfaces/ImageCodec';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';

export type FileKind = 'pdf' | 'image';
export type ToolCategory = 'organize' | 'optimize' | 'edit' | 'image';

export interface ToolInput {
  /** Read-only for the tool. */
  path: FilePath;
  /** The display name, with its extension. */
  name: string;
  password?: string;
}

/** `alreadySmall` and `pngNotSmaller` mean that the output is a copy, because compression gained nothing. */
export const OUTPUT_NOTICES = ['alreadySmall', 'pngNotSmaller'] as const;
export type OutputNotice = (typeof OUTPUT_NOTICES)[number];

export interface ToolOutput {
  /** A path from `createTemporaryPath`; the runner moves the file into the Library. */
  path: FilePath;
  format: 'pdf' | ImageFormat;
  /** Tells several outputs of one input apart in their names, such as the page range "1-3". */
  label?: string;
  pageCount?: number;
  imageSize?: ImageSize;
  isEncrypted?: boolean;
  notice?: OutputNotice;
}

export interface ToolContext<Options> {
  /** Every input of a `combined` tool; otherwise the one input of the current item. */
  inputs: [ToolInput, ...ToolInput[]];
  options: Options;
  services: ProcessingServices;
  checkpoint: Checkpoint;
  /** `fraction` is the measured progress of this call, from 0 to 1. */
  reportProgress(fraction: number): void;
  /** Returns an unused path. The runner deletes the file when the item ends, unless it is an output. */
  createTemporaryPath(extension: string): FilePath;
}

export interface ToolDefinition<Options = unknown> {
  id: ToolId;
  category: ToolCategory;
  icon: IconName;
  inputKind: FileKind;
  /** `separate` runs the tool once per input; `combined` runs it once with all inputs, in order. */
  inputMode: 'separate' | 'combined';
  minInputCount: number;
  maxInputCount: number;
  /** Validates the options and supplies their defaults, for the form and the runner alike. */
  optionsSchema: Schema<Options>;
  /** Rejects with a `JobError`. Loads its engine code with `import()`, so that startup does not evaluate it. */
  runTool(context: ToolContext<Options>): Promise<ToolOutput[]>;
}
