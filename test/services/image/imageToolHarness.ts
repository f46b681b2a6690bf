import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { Sharp } from 'sharp';
import type { ToolId } from '@/constants/toolIds';
import { runToolById } from '@/dev/job/runToolById';
import { createNodeFileStore } from '@/dev/node/createNodeFileStore';
import { createNodeProcessingServices } from '@/dev/node/createNodeProcessingServices';
import { readFileBytes, writeFileBytes } from '@/services/files/fileBytes';
import { createId } from '@/utils/createId';

type Input = Sharp | Uint8Array;

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dinpatra-image-'));
afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

export const services = createNodeProcessingServices(createNodeFileStore(rootDirectory));

export async function writeInput(input: Input): Promise<string> {
  const inputPath = `inputs/${createId()}`;
  writeFileBytes(services.fileStore, inputPath, 'toBuffer' in input ? await input.toBuffer() : input);
  return inputPath;
}

export function readBytes(filePath: string): Buffer {
  return Buffer.from(readFileBytes(services.fileStore, filePath));
}

export async function runTool(
  toolId: ToolId,
  inputs: Input | Input[],
  options: object = {},
  password?: string,
) {
  const inputPaths = await Promise.all((Array.isArray(inputs) ? inputs : [inputs]).map(writeInput));
  return runToolById(services, { toolId, inputPaths, options, password });
}

/** Returns the first output with its bytes, or throws the job's error. */
export async function getOutput(...parameters: Parameters<typeof runTool>) {
  const { outputs, error } = await runTool(...parameters);
  if (error) throw error;
  return { ...outputs[0], bytes: readBytes(outputs[0].path) };
}
