import { JobError } from '@/services/jobs/JobError';
import type { CompressPdfOptions } from '@/services/tools/optionSchemas';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import { toName } from '../objects';
import { getPages, type PdfPage } from '../pageTree';
import type { PdfDocument } from '../PdfDocument';
import { createCompressor, type CompressedFile, type Compressor } from './createCompressor';
import { LEVEL_SETTINGS, SIZE_LIMIT_SETTINGS, type ImageSettings } from './imageSettings';
import { withPdfDocument } from '../reader/openPdfDocument';

// The smaller of the two meanings of KB, so that the output passes a limit in either.
const BYTES_PER_KB = 1000;
// A print profile, a design tool's editable source and stored thumbnails. None is part of what a page shows.
const PRODUCTION_KEYS = ['OutputIntents', 'PieceInfo', 'Thumb'];

/** Bisects the settings for the best quality that fits. When none fits, returns the smallest file. */
async function searchSettings(
  tool: ToolContext<unknown>,
  compressor: Compressor,
  maxSizeBytes: number,
): Promise<CompressedFile> {
  const candidates = compressor.hasPhotographs ? SIZE_LIMIT_SETTINGS : [null];
  const maxAttemptCount = Math.ceil(Math.log2(candidates.length + 1));

  async function searchRange(
    firstIndex: number,
    lastIndex: number,
    attemptIndex: number,
  ): Promise<CompressedFile> {
    const index = Math.floor((firstIndex + lastIndex) / 2);
    const file = await compressor.writeFile(candidates[index] ?? null, (fraction) =>
      tool.reportProgress((attemptIndex + fraction) / maxAttemptCount),
    );
    const isWithinLimit = file.sizeBytes <= maxSizeBytes;
    if (index === (isWithinLimit ? firstIndex : lastIndex)) return file;
    if (!isWithinLimit) {
      tool.services.fileStore.deletePath(file.output.path);
      return searchRange(index + 1, lastIndex, attemptIndex + 1);
    }
    const betterFile = await searchRange(firstIndex, index - 1, attemptIndex + 1);
    return betterFile.sizeBytes <= maxSizeBytes ? betterFile : file;
  }

  return searchRange(0, candidates.length - 1, 0);
}

/** Returns whether there was any. It can be most of a file, but has uses, so it is removed as a last resort. */
function removeProductionData({ catalog }: PdfDocument, pages: PdfPage[]): boolean {
  let isRemoved = false;
  for (const dict of [catalog, ...pages.map((page) => page.dict)]) {
    for (const key of PRODUCTION_KEYS) isRemoved = dict.delete(toName(key)) || isRemoved;
  }
  return isRemoved;
}

/** The output is never larger than the input: when nothing is gained, it is a copy. */
export function compressPdf(tool: ToolContext<CompressPdfOptions>): Promise<ToolOutput[]> {
  const { fileStore } = tool.services;
  const { compressionLevel, maxSizeKb } = tool.options;
  const [input] = tool.inputs;
  const inputSizeBytes = fileStore.getFileSize(input.path) ?? 0;

  return withPdfDocument(tool, input, async (pdf) => {
    const pages = await getPages(pdf, tool.checkpoint);

    async function copyInput(): Promise<ToolOutput> {
      const path = tool.createTemporaryPath('pdf');
      await fileStore.copyFile(input.path, path);
      const isEncrypted = pdf.password !== undefined;
      return { path, format: 'pdf', pageCount: pages.length, isEncrypted, notice: 'alreadySmall' };
    }

    async function compressOrCopy(settings: ImageSettings | null): Promise<ToolOutput> {
      const compressor = await createCompressor(tool, pdf, pages);
      const file = await compressor.writeFile(settings, tool.reportProgress);
      return file.sizeBytes < inputSizeBytes ? file.output : copyInput();
    }

    if (maxSizeKb === undefined) return [await compressOrCopy(LEVEL_SETTINGS[compressionLevel])];

    const maxSizeBytes = Math.floor(maxSizeKb * BYTES_PER_KB);
    if (inputSizeBytes <= maxSizeBytes) {
      // A copy would keep an encryption that needs no password, which upload forms often reject.
      const hasOwnerPasswordOnly = pdf.isEncrypted && pdf.password === undefined;
      return [await (hasOwnerPasswordOnly ? compressOrCopy(null) : copyInput())];
    }
    const compressor = await createCompressor(tool, pdf, pages);
    let file = await searchSettings(tool, compressor, maxSizeBytes);
    if (file.sizeBytes > maxSizeBytes && removeProductionData(pdf, pages)) {
      file = await searchSettings(tool, compressor, maxSizeBytes);
    }
    if (file.sizeBytes <= maxSizeBytes) return [file.output];
    const smallestSizeBytes = Math.min(file.sizeBytes, inputSizeBytes);
    const message = `smallestSizeBytes=${smallestSizeBytes} exceeds maxSizeBytes=${maxSizeBytes}`;
    throw new JobError('targetSizeUnreachable', message, { smallestSizeBytes });
  });
}
