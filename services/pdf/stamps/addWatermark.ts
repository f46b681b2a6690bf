import type { PDFContext, PDFRef } from 'pdf-lib/cjs';
import { JobError } from '@/services/jobs/JobError';
import type { WatermarkOptions } from '@/services/tools/optionSchemas';
import type { ToolContext, ToolOutput } from '@/services/tools/ToolDefinition';
import { findUnsupportedCharacters } from './findUnsupportedCharacters';
import { shapeText } from './shapeText';
import { formatNumbers, stampPages } from './stampPages';
import { getWatermarkMatrix, WATERMARK_GRAY_LEVEL } from './stampPlacement';
import type { TextOutline } from './TextOutline';
import { withPdfDocument } from '../reader/openPdfDocument';

const PATH_OPERATORS = { M: 'm', L: 'l', C: 'c', Z: 'h' };

function createWatermarkForm(context: PDFContext, outline: TextOutline, opacity: number): PDFRef {
  const path = outline.segments
    .map(({ command, coordinates }) => `${coordinates.join(' ')} ${PATH_OPERATORS[command]}`)
    .join('\n');
  return context.register(
    context.stream(`/Opacity gs ${WATERMARK_GRAY_LEVEL} g\n${path}\nf`, {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, outline.width, outline.height],
      Resources: { ExtGState: { Opacity: { ca: opacity } } },
    }),
  );
}

export async function addWatermark(tool: ToolContext<WatermarkOptions>): Promise<ToolOutput[]> {
  const { options, services, checkpoint } = tool;
  const characters = (await findUnsupportedCharacters(services.fontLoader, options.text)).join(' ');
  if (characters) {
    throw new JobError('unsupportedCharacters', `no font has characters=${characters}`, { characters });
  }
  const outline = await shapeText(services.fontLoader, options.text, checkpoint);
  if (outline.segments.length === 0) throw new JobError('invalidOptions', 'text has no visible character');

  return withPdfDocument(tool, tool.inputs[0], async (pdf) => [
    await stampPages(tool, pdf, {
      resourceCategory: 'XObject',
      resourceRef: createWatermarkForm(pdf.context, outline, options.opacityPercent / 100),
      artifactSubtype: 'Watermark',
      getOperators: (page, formName) =>
        `${formatNumbers(getWatermarkMatrix(outline, page, options))} cm ${formName} Do`,
    }),
  ]);
}
