import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ToolId } from '@/constants/toolIds';
import { runToolById } from '@/dev/job/runToolById';
import { createNodeFileStore } from '@/dev/node/createNodeFileStore';
import { createNodeProcessingServices } from '@/dev/node/createNodeProcessingServices';
import { readFileBytes, writeFileBytes } from '@/services/files/fileBytes';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import type { JobObserver, JobResult } from '@/services/jobs/runJob';
import { readPdf, type ParsedPdf } from './readPdf';

export interface PdfToolRequest extends JobObserver {
  options?: object;
  password?: string;
}

/** Writes `inputs` to a temporary file store for the duration of `callback`. */
export async function withInputFiles<Result>(
  inputs: Uint8Array[],
  callback: (services: ProcessingServices, inputPaths: string[]) => Promise<Result>,
): Promise<Result> {
  const directory = mkdtempSync(path.join(tmpdir(), 'dinpatra-pdf-'));
  try {
    const fileStore = createNodeFileStore(directory);
    const inputPaths = inputs.map((_, index) => `input${index + 1}.pdf`);
    inputs.forEach((bytes, index) => writeFileBytes(fileStore, inputPaths[index], bytes));
    return await callback(createNodeProcessingServices(fileStore), inputPaths);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

/** Runs a tool through the job runner and returns its result with the bytes of each output. */
export function runPdfTool(
  toolId: ToolId,
  inputs: Uint8Array[],
  { options, password, ...observer }: PdfToolRequest = {},
): Promise<JobResult & { files: Uint8Array[] }> {
  return withInputFiles(inputs, async (services, inputPaths) => {
    const result = await runToolById(services, { toolId, inputPaths, options, password }, observer);
    return {
      ...result,
      files: result.outputs.map((output) => readFileBytes(services.fileStore, output.path)),
    };
  });
}

/** Runs a tool that is expected to succeed and parses its first output. */
export async function runAndRead(
  toolId: ToolId,
  inputs: Uint8Array[],
  request: PdfToolRequest = {},
): Promise<ParsedPdf> {
  const { error, files } = await runPdfTool(toolId, inputs, request);
  if (error) throw error;
  return readPdf(files[0], request.password);
}
