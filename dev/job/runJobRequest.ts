import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { array, mixed, object, string, ValidationError } from 'yup';
import { getUniqueFileName, sanitizeFileName } from '@/services/files/fileNames';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { FilePath, FileStore } from '@/services/interfaces/FileStore';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import { classifyError } from '@/services/jobs/classifyError';
import { getOutputName } from '@/services/jobs/getOutputName';
import { JobError, type JobErrorCode } from '@/services/jobs/JobError';
import { runJob, type JobResult } from '@/services/jobs/runJob';
import { getTool } from '@/services/tools/toolCatalog';

const requestSchema = object({
  toolId: string().required(),
  inputPaths: array(string().required()).required(),
  options: mixed().nullable(),
  password: string().nullable(),
  outputDirectory: string().required(),
});

export interface JobResponse {
  state: JobResult['state'];
  errorCode?: JobErrorCode;
  outputPaths: string[];
}

const getAbsolutePath = (fileStore: FileStore, filePath: FilePath): string =>
  fileURLToPath(fileStore.getUri(filePath));

/** Makes `sourcePath` readable at `filePath` without copying it. A missing source stays missing. */
function linkInput(fileStore: FileStore, sourcePath: string, filePath: FilePath): void {
  if (!fs.existsSync(sourcePath)) return;
  const linkPath = getAbsolutePath(fileStore, filePath);
  fs.mkdirSync(path.dirname(linkPath), { recursive: true });
  // Creating a symbolic link is a privileged operation on Windows.
  if (process.platform === 'win32') fs.copyFileSync(sourcePath, linkPath);
  else fs.symlinkSync(path.resolve(sourcePath), linkPath);
}

function exportOutput(sourcePath: string, name: string, outputDirectory: string): string {
  fs.mkdirSync(outputDirectory, { recursive: true });
  const uniqueName = getUniqueFileName(sanitizeFileName(name), fs.readdirSync(outputDirectory));
  const outputPath = path.resolve(outputDirectory, uniqueName);
  fs.copyFileSync(sourcePath, outputPath, fs.constants.COPYFILE_FICLONE);
  return outputPath;
}

function reportFailure(error: JobError, outputPaths: string[]): JobResponse {
  console.error(`${error.code}: ${error.message}`);
  return { state: 'failed', errorCode: error.code, outputPaths };
}

/** Runs one entry of REQUESTS.json. Never rejects; the cause of a failure goes to standard error. */
export async function runJobRequest(entry: unknown, services: ProcessingServices): Promise<JobResponse> {
  const { fileStore } = services;
  const jobDirectory = createTemporaryPath();
  try {
    const { toolId, inputPaths, options, password, outputDirectory } = requestSchema.validateSync(entry);
    const inputs = inputPaths.map((inputPath, index) => {
      const filePath = `${jobDirectory}/input-${index}`;
      linkInput(fileStore, inputPath, filePath);
      return { path: filePath, name: path.basename(inputPath), password: password ?? undefined };
    });
    const request = { tool: getTool(toolId), inputs, options, outputDirectory: jobDirectory };
    const { state, error, items } = await runJob(request, services);

    const outputPaths = inputs.flatMap(({ name }, index) => {
      const item = items[index];
      if (item?.state !== 'done') return [];
      return item.outputs.map((output) =>
        exportOutput(getAbsolutePath(fileStore, output.path), getOutputName(name, output), outputDirectory),
      );
    });
    return error ? reportFailure(error, outputPaths) : { state, outputPaths };
  } catch (error) {
    if (error instanceof ValidationError) {
      return reportFailure(new JobError('invalidOptions', `request field=${error.path} is invalid`), []);
    }
    return reportFailure(classifyError(error, fileStore), []);
  } finally {
    fileStore.deletePath(jobDirectory);
  }
}
