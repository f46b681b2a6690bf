import type { FilePath } from '@/services/interfaces/FileStore';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import type { ToolContext, ToolDefinition, ToolInput } from '@/services/tools/ToolDefinition';
import { classifyError } from './classifyError';
import type { JobError } from './JobError';
import { runItem, type ItemResult, type JobOutput } from './runItem';
import { parseOptions, validateInputCount } from './validateRequest';

export interface JobRequest {
  tool: ToolDefinition;
  inputs: ToolInput[];
  /** Validated by the tool's schema, which also supplies the defaults. */
  options: unknown;
  outputDirectory: FilePath;
}

export interface JobObserver {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1 over all items and never decreases. */
  onProgress?(fraction: number): void;
  onItemStart?(itemIndex: number): void;
  /** The next item starts when the returned promise resolves. */
  onItemEnd?(itemIndex: number, result: ItemResult): Promise<void>;
}

export interface JobResult {
  /** `failed` when any item failed, although the other items keep their outputs. */
  state: 'done' | 'failed' | 'cancelled';
  /** The error of the request, or of the first item that failed. */
  error?: JobError;
  /** One per input, or one for all inputs of a `combined` tool. Empty when the request is invalid. */
  items: ItemResult[];
  outputs: JobOutput[];
}

function groupInputs(tool: ToolDefinition, inputs: ToolInput[]): ToolContext<unknown>['inputs'][] {
  if (tool.inputMode === 'separate') return inputs.map((input) => [input]);
  const [firstInput, ...otherInputs] = inputs;
  return firstInput ? [[firstInput, ...otherInputs]] : [];
}

function summarizeItems(items: ItemResult[]): JobResult {
  const outputs = items.flatMap((item) => (item.state === 'done' ? item.outputs : []));
  if (items.some((item) => item.state === 'cancelled')) return { state: 'cancelled', items, outputs };
  const error = items.find((item) => item.state === 'failed')?.error;
  return { state: error ? 'failed' : 'done', error, items, outputs };
}

/** Runs the items one at a time, so memory does not grow with their count. A failure is a result. */
export async function runJob(
  request: JobRequest,
  services: ProcessingServices,
  observer: JobObserver = {},
): Promise<JobResult> {
  const { tool, outputDirectory } = request;
  const { signal } = observer;
  let options: unknown;
  try {
    validateInputCount(tool, request.inputs.length);
    options = parseOptions(tool, request.options);
  } catch (error) {
    return { state: 'failed', error: classifyError(error, services.fileStore), items: [], outputs: [] };
  }

  const inputGroups = groupInputs(tool, request.inputs);
  const items: ItemResult[] = [];
  let progress = 0;

  for (const [itemIndex, inputs] of inputGroups.entries()) {
    if (signal?.aborted) {
      items.push({ state: 'cancelled' });
      continue;
    }
    const reportProgress = (itemFraction: number): void => {
      const fraction = (itemIndex + Math.min(itemFraction, 1)) / inputGroups.length;
      if (fraction > progress) {
        progress = fraction;
        observer.onProgress?.(progress);
      }
    };
    observer.onItemStart?.(itemIndex);
    const result = await runItem(
      { tool, inputs, options, outputDirectory, signal, reportProgress },
      services,
    );
    items.push(result);
    await observer.onItemEnd?.(itemIndex, result);
    if (result.state !== 'cancelled') reportProgress(1);
  }
  return summarizeItems(items);
}
