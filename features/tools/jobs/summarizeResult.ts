import type { ToolId } from '@/constants/toolIds';
import type { JobFailure } from '@/services/jobs/JobError';
import { getTool } from '@/services/tools/toolCatalog';
import { findItem, getFailure, type ProcessingJob } from './processingJob';
import type { InputFile } from '../inputs/InputFile';

const SHRINKING_TOOL_IDS: ToolId[] = ['compressPdf', 'compressImage'];

export interface ResultSummary {
  doneCount: number;
  /** Includes the inputs that were refused when they were picked. */
  inputCount: number;
  failedInputs: { input: InputFile; failure: JobFailure }[];
  /** Only for tools whose outputs are comparable to their inputs. */
  sizes?: { inputSizeBytes: number; outputSizeBytes: number };
  /** Only for a compression that saved at least 1%. */
  savedPercent?: number;
}

export function summarizeResult(
  job: ProcessingJob,
  inputs: InputFile[],
  outputs: { sizeBytes: number }[],
): ResultSummary {
  const failedInputs = inputs.flatMap((input) => {
    const item = findItem(job, input.path);
    const failure = input.failure ?? (item && getFailure(item));
    return failure ? [{ input, failure }] : [];
  });
  const counts = {
    doneCount: job.inputUris.filter((path) => findItem(job, path)?.state === 'done').length,
    inputCount: job.inputUris.length + inputs.filter((input) => input.failure).length,
    failedInputs,
  };
  const isShrinking = SHRINKING_TOOL_IDS.includes(job.tool);
  if (!isShrinking && getTool(job.tool).category !== 'image') return counts;

  const doneItems = job.items.filter((item) => item.state === 'done');
  const inputSizeBytes = doneItems.reduce((sum, item) => sum + item.inputSizeBytes, 0);
  const outputSizeBytes = outputs.reduce((sum, output) => sum + output.sizeBytes, 0);
  const savedPercent = Math.floor(100 - (100 * outputSizeBytes) / inputSizeBytes);
  return {
    ...counts,
    sizes: { inputSizeBytes, outputSizeBytes },
    savedPercent: isShrinking && savedPercent >= 1 ? savedPercent : undefined,
  };
}
