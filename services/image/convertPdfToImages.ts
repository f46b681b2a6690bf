import type { FilePath } from '@/services/interfaces/FileStore';
import type { RasterizedDocument } from '@/services/interfaces/PageRasterizer';
import { assertFreeSpace } from '@/services/jobs/freeSpace';
import { JobError } from '@/services/jobs/JobError';
import { getPages } from '@/services/pdf/pageTree';
import type { PdfDocument } from '@/services/pdf/PdfDocument';
import { withPdfDocument } from '@/services/pdf/reader/openPdfDocument';
import { writePdf } from '@/services/pdf/writer/writePdf';
import type { PdfToImagesOptions } from '@/services/tools/optionSchemas';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import { encodeSource, getEditedSize, HIGH_QUALITY, openImageSource } from './encodeImage';
import { getToolOutput } from './ImageJob';

/** A square page of this size is a 64 MB bitmap, and Android's renderer does not survive a failed allocation. */
const MAX_PAGE_DIMENSION_PX = 4096;

type ConversionJob = ToolContext<PdfToImagesOptions>;

async function writePlainCopy(job: ConversionJob, pdf: PdfDocument): Promise<FilePath> {
  const path = job.createTemporaryPath('pdf');
  await writePdf(job, pdf, path, { password: null });
  return path;
}

/** The system renderers take no password, and reject some damaged files that a rewrite repairs. */
async function openRasterizedDocument(job: ConversionJob, pdf: PdfDocument): Promise<RasterizedDocument> {
  const { pageRasterizer } = job.services;
  const openPlainCopy = async (): Promise<RasterizedDocument> =>
    pageRasterizer.openDocument(await writePlainCopy(job, pdf));
  return pdf.isEncrypted
    ? openPlainCopy()
    : pageRasterizer.openDocument(job.inputs[0].path).catch(openPlainCopy);
}

async function convertPage(
  job: ConversionJob,
  pages: RasterizedDocument,
  pageIndex: number,
): Promise<ToolOutput> {
  const { outputFormat, dpi } = job.options;
  const renderedFormat = outputFormat === 'jpg' ? 'jpg' : 'png';
  const outputPath = job.createTemporaryPath(renderedFormat);
  await pages
    .rasterizePage({
      pageIndex,
      dpi,
      maxDimensionPx: MAX_PAGE_DIMENSION_PX,
      outputFormat: renderedFormat,
      outputPath,
    })
    .catch((error: unknown) => {
      throw new JobError('corruptFile', `rasterizePage failed at pageIndex=${pageIndex}: ${String(error)}`);
    });
  // Also detects the truncated file that Android leaves on a full disk.
  const source = await openImageSource(job, outputPath);
  if (outputFormat === renderedFormat)
    return { path: outputPath, format: outputFormat, imageSize: getEditedSize(source) };
  const image = await encodeSource(job, source, outputFormat, HIGH_QUALITY);
  job.services.fileStore.deletePath(outputPath);
  return getToolOutput(image);
}

export function convertPdfToImages(job: ConversionJob): Promise<ToolOutput[]> {
  return withPdfDocument(job, job.inputs[0], async (pdf) => {
    const pageCount = (await getPages(pdf, job.checkpoint)).length;
    const pages = await openRasterizedDocument(job, pdf);
    try {
      const outputs: ToolOutput[] = [];
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
        await job.checkpoint.yieldIfDue();
        assertFreeSpace(job.services.fileStore, 0);
        // Leading zeros keep the files in page order when they are sorted by name.
        const label = String(pageIndex + 1).padStart(String(pageCount).length, '0');
        outputs.push({ ...(await convertPage(job, pages, pageIndex)), label });
        job.reportProgress(outputs.length / pageCount);
      }
      return outputs;
    } finally {
      await pages.close();
    }
  });
}
