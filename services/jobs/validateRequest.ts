import { ValidationError } from 'yup';
import { MAX_INPUT_SIZE_BYTES } from '@/constants/limits';
import { detectFileFormat, getFileKind } from '@/services/files/fileFormats';
import type { FileStore } from '@/services/interfaces/FileStore';
import type { FileKind, ToolDefinition, ToolInput } from '@/services/tools/ToolDefinition';
import { JobError } from './JobError';

export function validateInputCount(tool: ToolDefinition, inputCount: number): void {
  const { minInputCount, maxInputCount } = tool;
  if (inputCount < minInputCount || inputCount > maxInputCount) {
    throw new JobError(
      'invalidOptions',
      `inputCount=${inputCount} is outside minInputCount=${minInputCount}, maxInputCount=${maxInputCount}`,
    );
  }
}

/** Returns `options` with the defaults of the tool's schema. */
export function parseOptions(tool: ToolDefinition, options: unknown): unknown {
  try {
    return tool.optionsSchema.validateSync(options ?? {});
  } catch (error) {
    // The message of a ValidationError can quote the value, which may be a password.
    const cause = error instanceof ValidationError ? `path=${error.path} rule=${error.type}` : 'rule=type';
    throw new JobError('invalidOptions', `options of toolId=${tool.id} are invalid: ${cause}`);
  }
}

export function validateInputSize(inputName: string, sizeBytes: number): void {
  if (sizeBytes > MAX_INPUT_SIZE_BYTES) {
    const message = `sizeBytes=${sizeBytes} exceeds MAX_INPUT_SIZE_BYTES=${MAX_INPUT_SIZE_BYTES}`;
    throw new JobError('fileTooLarge', message, { inputName });
  }
}

/** Returns the size of `input`. A file with an unknown signature passes, because its decoder may read it. */
export function validateInput(fileStore: FileStore, input: ToolInput, expectedKind: FileKind): number {
  const details = { inputName: input.name };
  const sizeBytes = fileStore.getFileSize(input.path);
  if (sizeBytes === null) throw new JobError('missingFile', `no file at path=${input.path}`, details);
  if (sizeBytes === 0) throw new JobError('corruptFile', `sizeBytes=0 at path=${input.path}`, details);
  validateInputSize(input.name, sizeBytes);

  const format = detectFileFormat(fileStore, input.path);
  if (format !== null && getFileKind(format) !== expectedKind) {
    throw new JobError('unsupportedFormat', `format=${format} is not of kind=${expectedKind}`, details);
  }
  return sizeBytes;
}
