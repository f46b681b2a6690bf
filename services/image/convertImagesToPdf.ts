import { concatTransformationMatrix, drawObject, type PDFContext, type PDFRef } from 'pdf-lib/cjs';
import { JobError } from '@/services/jobs/JobError';
import { setPages } from '@/services/pdf/pageTree';
import { createPdfDocument } from '@/services/pdf/PdfDocument';
import { savePdfOutput } from '@/services/pdf/savePdfOutput';
import type { ImagesToPdfOptions } from '@/services/tools/optionSchemas';
import type { ToolContext, ToolInput, ToolOutput } from '@/services/tools/ToolDefinition';
import { embedImage } from './embedImage';
import { getImagePageLayout } from './imagePageLayout';

const IMAGE_NAME = 'Image';
/** The rest of the progress is the writing of the file. */
const EMBEDDING_FRACTION = 0.7;

async function createImagePage(
  job: ToolContext<ImagesToPdfOptions>,
  context: PDFContext,
  input: ToolInput,
): Promise<PDFRef> {
  const { ref, imageSize, orientation } = await embedImage(job, context, input.path);
  const { pageWidthPt, pageHeightPt, matrix } = getImagePageLayout(
    imageSize,
    job.options.pageSize,
    orientation,
  );
  const operators = [concatTransformationMatrix(...matrix), drawObject(IMAGE_NAME)];
  const page = context.obj({
    Type: 'Page',
    MediaBox: [0, 0, pageWidthPt, pageHeightPt],
    Resources: { XObject: { [IMAGE_NAME]: ref } },
    Contents: context.register(context.stream(operators.join('\n'))),
  });
  return context.register(page);
}

export async function convertImagesToPdf(job: ToolContext<ImagesToPdfOptions>): Promise<ToolOutput[]> {
  const pdf = createPdfDocument();
  const pageRefs: PDFRef[] = [];
  for (const input of job.inputs) {
    await job.checkpoint.yieldIfDue();
    try {
      pageRefs.push(await createImagePage(job, pdf.context, input));
    } catch (error) {
      if (!(error instanceof JobError)) throw error;
      throw new JobError(error.code, error.message, { ...error.details, inputName: input.name });
    }
    job.reportProgress((EMBEDDING_FRACTION * pageRefs.length) / job.inputs.length);
  }
  setPages(pdf, pageRefs);
  const reportProgress = (fraction: number): void =>
    job.reportProgress(EMBEDDING_FRACTION + (1 - EMBEDDING_FRACTION) * fraction);
  return [await savePdfOutput(job, pdf, { pageCount: pageRefs.length, reportProgress })];
}
