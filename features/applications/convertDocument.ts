import type { ToolId } from '@/constants/toolIds';
import type { InputFile } from '@/features/tools/inputs/InputFile';
import { getSizeRange } from '@/services/image/sizeRange';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { CropBox, ImageSize } from '@/services/interfaces/ImageCodec';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import { createCheckpoint } from '@/services/jobs/createCheckpoint';
import type { JobOutput } from '@/services/jobs/runItem';
import { runSingleOutputJob } from '@/services/jobs/runSingleOutputJob';
import { MAX_SIZE_LIMIT_KB } from '@/services/tools/optionSchemas';
import { getTool } from '@/services/tools/toolCatalog';
import type { ToolInput } from '@/services/tools/ToolDefinition';
import { createId } from '@/utils/createId';
import type { Requirement } from './checklist';
import { padPdf } from './padPdf';

const PAGE_DPI = 300;

/** A box on the picture that the user saw, which for a PDF is a preview of its page. */
export interface CropSelection {
  cropBox: CropBox;
  imageSize: ImageSize;
}

export interface Conversion {
  requirement: Requirement;
  /** For an image format, one image or one PDF of one page. */
  inputs: [InputFile, ...InputFile[]];
  /** Without it, the image is cropped from its centre as far as the required pixels need. */
  cropSelection?: CropSelection;
  /** Receives the result and every intermediate file. */
  outputDirectory: FilePath;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1 over all steps. */
  onProgress(fraction: number): void;
}

type RunTool = (toolId: ToolId, inputs: ToolInput[], options?: object) => Promise<JobOutput & ToolInput>;

function createToolRunner(services: ProcessingServices, conversion: Conversion, stepCount: number): RunTool {
  const { outputDirectory, signal, onProgress } = conversion;
  let stepIndex = 0;
  return async (toolId, inputs, options) => {
    const output = await runSingleOutputJob(
      { tool: getTool(toolId), inputs, options, outputDirectory },
      services,
      {
        signal,
        onProgress: (fraction) => onProgress(Math.min(1, (stepIndex + fraction) / stepCount)),
      },
    );
    stepIndex += 1;
    return { ...output, name: conversion.inputs[0].name };
  };
}

function scaleCropSelection({ cropBox, imageSize }: CropSelection, targetSize = imageSize): CropBox {
  const scale = targetSize.widthPx / imageSize.widthPx;
  return {
    x: cropBox.x * scale,
    y: cropBox.y * scale,
    width: Math.max(1, cropBox.width * scale),
    height: Math.max(1, cropBox.height * scale),
  };
}

async function convertToImage(services: ProcessingServices, conversion: Conversion): Promise<FilePath> {
  const { requirement, inputs, cropSelection } = conversion;
  const { format: outputFormat, ...limits } = requirement;
  const [input] = inputs;
  const isPdf = input.kind === 'pdf';
  const runTool = createToolRunner(services, conversion, isPdf ? 2 : 1);
  const image = isPdf ? await runTool('convertPdfToImages', [input], { outputFormat, dpi: PAGE_DPI }) : input;
  const cropBox = cropSelection && scaleCropSelection(cropSelection, image.imageSize);
  return (await runTool('fitImage', [image], { ...limits, outputFormat, cropBox })).path;
}

/** Returns one unencrypted PDF of all `inputs`, in order. It may be an input itself. */
async function combineInputs(runTool: RunTool, inputs: Conversion['inputs']): Promise<ToolInput> {
  const parts: ToolInput[] = [];
  for (const input of inputs) {
    if (input.kind === 'image') parts.push(await runTool('convertImagesToPdf', [input]));
    else parts.push(input.isEncrypted ? await runTool('unlockPdf', [input]) : input);
  }
  const [firstPart] = parts;
  return firstPart && parts.length === 1 ? firstPart : runTool('mergePdf', parts);
}

function countPdfSteps(inputs: InputFile[]): number {
  const convertedCount = inputs.filter(({ kind, isEncrypted }) => kind === 'image' || isEncrypted).length;
  return convertedCount + (inputs.length > 1 ? 2 : 1);
}

async function convertToPdf(services: ProcessingServices, conversion: Conversion): Promise<FilePath> {
  const { requirement, inputs, outputDirectory, signal } = conversion;
  const runTool = createToolRunner(services, conversion, countPdfSteps(inputs));
  // A file within the limit is copied unchanged, so the result is never an input itself.
  const pdf = await runTool('compressPdf', [await combineInputs(runTool, inputs)], {
    maxSizeKb: requirement.maxSizeKb ?? MAX_SIZE_LIMIT_KB,
  });
  const job = {
    services,
    checkpoint: createCheckpoint(signal),
    createTemporaryPath: (extension: string) => `${outputDirectory}/${createId()}.${extension}`,
  };
  const { minSizeBytes } = getSizeRange(requirement);
  const paddedPath = await padPdf(job, pdf.path, minSizeBytes);
  if (paddedPath) return paddedPath;
  // The end of the file is damaged, and extracting every page writes a complete one.
  const repairedPdf = await runTool('extractPages', [pdf], { pageRanges: '1-' });
  return (await padPdf(job, repairedPdf.path, minSizeBytes)) ?? repairedPdf.path;
}

/** Chains the tools that `requirement` needs, and resolves to the path of the result. Rejects with a `JobError`. */
export function convertDocument(services: ProcessingServices, conversion: Conversion): Promise<FilePath> {
  return conversion.requirement.format === 'pdf'
    ? convertToPdf(services, conversion)
    : convertToImage(services, conversion);
}
