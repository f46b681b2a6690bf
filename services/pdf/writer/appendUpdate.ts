import type { PDFRef } from 'pdf-lib/cjs';
import type { FilePath } from '@/services/interfaces/FileStore';
import { getEntry } from '../objects';
import type { PdfPage } from '../pageTree';
import type { PdfJob } from '../PdfDocument';
import { writeOutputFile } from './OutputFile';
import { serializeEntries, serializeObject } from './serializeObject';
import {
  writeCrossReferenceStream,
  writeCrossReferenceTable,
  type CrossReferenceRow,
} from './writeCrossReference';
import type { CrossReferenceSectionInfo } from '../reader/CrossReference';
import type { OpenPdfDocument } from '../reader/openPdfDocument';
import { createRangeBody } from '../streams/StreamBody';

export interface UpdateRequest {
  /** From `getUpdatableSection`. */
  previousSection: CrossReferenceSectionInfo;
  /** They refer only to objects of the input file. */
  changedPages: PdfPage[];
  outputPath: FilePath;
  reportProgress(fraction: number): void;
}

/** Returns undefined when the file must be rewritten, because it is encrypted or its offsets are damaged. */
export function getUpdatableSection(pdf: OpenPdfDocument): CrossReferenceSectionInfo | undefined {
  return pdf.isEncrypted || pdf.file.scannedLocations ? undefined : pdf.lastSection;
}

/**
 * Copies the input and appends the pages as an incremental update. The previous revision stays in the file, so
 * this is only for changes that remove and hide nothing.
 */
export async function appendUpdate(
  { services, checkpoint }: PdfJob,
  pdf: OpenPdfDocument,
  request: UpdateRequest,
): Promise<void> {
  const { previousSection, changedPages, outputPath, reportProgress } = request;
  const { source, locations } = pdf.file;
  const getObjectNumber = (ref: PDFRef): number => pdf.file.getObjectNumber(ref) ?? 0;

  function getGenerationNumber(objectNumber: number): number {
    const location = locations.get(objectNumber);
    return location?.kind === 'file' ? location.generationNumber : 0;
  }

  function formatRef(ref: PDFRef): string {
    const objectNumber = getObjectNumber(ref);
    return locations.has(objectNumber) ? `${objectNumber} ${getGenerationNumber(objectNumber)} R` : 'null';
  }

  await writeOutputFile(services.fileStore.openWriter(outputPath), async (output) => {
    await output.writeBody(createRangeBody(source), checkpoint, () =>
      reportProgress(output.offset / source.length),
    );
    output.writeText('\n');
    const rows: CrossReferenceRow[] = [];
    for (const { ref, dict } of changedPages) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      const objectNumber = getObjectNumber(ref);
      const generationNumber = getGenerationNumber(objectNumber);
      rows.push({
        objectNumber,
        type: 1,
        offsetOrStreamNumber: output.offset,
        generationOrIndex: generationNumber,
      });
      output.writeText(
        `${objectNumber} ${generationNumber} obj\n${serializeObject(dict, { formatRef })}\nendobj\n`,
      );
    }
    rows.sort((first, second) => first.objectNumber - second.objectNumber);

    const trailer = pdf.context.obj({
      Root: getEntry(pdf.trailer, 'Root'),
      Info: getEntry(pdf.trailer, 'Info'),
      ID: getEntry(pdf.trailer, 'ID'),
      Prev: previousSection.offset,
    });
    const section = {
      rows,
      size: previousSection.size,
      trailerEntries: serializeEntries(trailer, { formatRef }),
    };
    const writeCrossReference = previousSection.isStream
      ? writeCrossReferenceStream
      : writeCrossReferenceTable;
    await writeCrossReference(output, section, checkpoint);
  });
}
