import type { FilePath } from '@/services/interfaces/FileStore';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import type { PdfPage } from '../pageTree';
import type { PdfDocument } from '../PdfDocument';
import { savePdfOutput } from '../savePdfOutput';
import { collectDistinctStreams } from './collectStreams';
import { deflateStreams } from './deflateStreams';
import { findPhotographs } from './findPhotographs';
import { getTargetSize, type ImageSettings } from './imageSettings';
import { measureImages } from './measureImages';
import { recompressPhotograph } from './recompressPhotograph';

export interface CompressedFile {
  output: ToolOutput;
  sizeBytes: number;
}

export interface Compressor {
  /** False when every `settings` gives the same file. */
  hasPhotographs: boolean;
  /** Each call starts from the original images. With `settings` null, they are kept. */
  writeFile(
    settings: ImageSettings | null,
    reportProgress: (fraction: number) => void,
  ): Promise<CompressedFile>;
}

/** Analyses `pdf` once, for any number of attempts. */
export async function createCompressor(
  tool: ToolContext<unknown>,
  pdf: PdfDocument,
  pages: PdfPage[],
): Promise<Compressor> {
  const { checkpoint, services } = tool;
  const streams = await collectDistinctStreams(tool, pdf);
  const photographs = await findPhotographs(streams, checkpoint);
  const displayedSizes = await measureImages(
    pages,
    new Set(photographs.map(({ stream }) => stream)),
    checkpoint,
  );
  // Each photograph counts as one step of the progress, and so does writing the file.
  const stepCount = photographs.length + 1;

  return {
    hasPhotographs: photographs.length > 0,
    async writeFile(settings, reportProgress) {
      const jpegPaths: FilePath[] = [];
      for (const [index, photograph] of photographs.entries()) {
        await checkpoint.yieldIfDue();
        const { ref, stream, size } = photograph;
        const outputPath = tool.createTemporaryPath('jpg');
        jpegPaths.push(outputPath);
        const replacement =
          settings &&
          (await recompressPhotograph(tool, pdf, photograph, {
            size: getTargetSize(size, displayedSizes.get(stream), settings),
            quality: settings.quality,
            outputPath,
          }));
        pdf.context.assign(ref, replacement ?? stream);
        reportProgress((index + 1) / stepCount);
      }
      await deflateStreams(
        tool,
        pdf,
        streams.map(({ ref }) => ref),
      );
      const output = await savePdfOutput(tool, pdf, {
        pageCount: pages.length,
        useObjectStreams: true,
        reportProgress: (fraction) => reportProgress((photographs.length + fraction) / stepCount),
      });
      for (const path of jpegPaths) {
        services.fileStore.deletePath(path);
        await checkpoint.yieldIfDue();
      }
      return { output, sizeBytes: services.fileStore.getFileSize(output.path) ?? 0 };
    },
  };
}
