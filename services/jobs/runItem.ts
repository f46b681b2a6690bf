import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { FilePath, FileStore } from '@/services/interfaces/FileStore';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import type { ToolContext, ToolDefinition, ToolOutput } from '@/services/tools/ToolDefinition';
import { createId } from '@/utils/createId';
import { classifyError } from './classifyError';
import { createCheckpoint } from './createCheckpoint';
import { assertFreeSpace } from './freeSpace';
import { JobError } from './JobError';
import { validateInput } from './validateRequest';

export interface JobOutput extends ToolOutput {
  sizeBytes: number;
}

export type ItemResult =
  { state: 'done'; outputs: JobOutput[] } | { state: 'failed'; error: JobError } | { state: 'cancelled' };

export interface ItemRequest extends Pick<ToolContext<unknown>, 'inputs' | 'options' | 'reportProgress'> {
  tool: ToolDefinition;
  outputDirectory: FilePath;
  signal?: AbortSignal;
}

function measureOutput(fileStore: FileStore, output: ToolOutput): JobOutput {
  const sizeBytes = fileStore.getFileSize(output.path);
  if (!sizeBytes) throw new JobError('unexpected', `output at path=${output.path} is missing or empty`);
  return { ...output, sizeBytes };
}

/** Runs the tool once. Either every output reaches `outputDirectory`, or none does. */
export async function runItem(request: ItemRequest, services: ProcessingServices): Promise<ItemResult> {
  const { tool, inputs, options, outputDirectory, signal, reportProgress } = request;
  const { fileStore } = services;
  const temporaryPaths: FilePath[] = [];
  const checkpoint = createCheckpoint(signal);
  const outputs: JobOutput[] = [];

  try {
    const inputSizes = inputs.map((input) => validateInput(fileStore, input, tool.inputKind));
    assertFreeSpace(
      fileStore,
      inputSizes.reduce((sum, sizeBytes) => sum + sizeBytes),
    );
    await checkpoint.yieldIfDue();

    const toolOutputs = await tool.runTool({
      inputs,
      options,
      services,
      checkpoint,
      reportProgress,
      createTemporaryPath(extension) {
        const path = createTemporaryPath(extension);
        temporaryPaths.push(path);
        return path;
      },
    });

    for (const output of toolOutputs) {
      await checkpoint.yieldIfDue();
      const path = `${outputDirectory}/${createId()}.${output.format}`;
      outputs.push({ ...measureOutput(fileStore, output), path });
      await fileStore.moveFile(output.path, path);
    }
    return { state: 'done', outputs };
  } catch (error) {
    const jobError = classifyError(error, fileStore);
    outputs.forEach((output) => fileStore.deletePath(output.path));
    return signal?.aborted ? { state: 'cancelled' } : { state: 'failed', error: jobError };
  } finally {
    temporaryPaths.forEach((path) => fileStore.deletePath(path));
  }
}
