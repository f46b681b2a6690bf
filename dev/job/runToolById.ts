import type { ToolId } from '@/constants/toolIds';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import { runJob, type JobObserver, type JobResult } from '@/services/jobs/runJob';
import { getTool } from '@/services/tools/toolCatalog';

export interface ToolRequest {
  toolId: ToolId;
  /** Paths in `services.fileStore`. */
  inputPaths: string[];
  options?: object;
  password?: string;
}

/** Runs one job for a test or benchmark. The outputs are in the file store's `outputs` directory. */
export function runToolById(
  services: ProcessingServices,
  { toolId, inputPaths, options, password }: ToolRequest,
  observer?: JobObserver,
): Promise<JobResult> {
  const inputs = inputPaths.map((path) => ({ path, name: path.slice(path.lastIndexOf('/') + 1), password }));
  return runJob({ tool: getTool(toolId), inputs, options, outputDirectory: 'outputs' }, services, observer);
}
