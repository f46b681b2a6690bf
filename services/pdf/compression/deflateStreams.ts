import { PDFName, PDFStream, type PDFRef } from 'pdf-lib/cjs';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { JobError } from '@/services/jobs/JobError';
import type { ToolContext } from '@/services/tools/ToolDefinition';
import { getName, setEntry } from '../objects';
import type { PdfDocument } from '../PdfDocument';
import { decodeStreamChunks, getFilterNames } from '../streams/decodeStream';
import { deflateChunks } from '../streams/deflateChunks';
import { getStreamBody, LazyStream } from '../streams/LazyStream';
import { createFileBody } from '../streams/StreamBody';
import { writeOutputFile, type OutputFile } from '../writer/OutputFile';

const DEFLATE_LEVEL = 6;
const MIN_STORED_LENGTH = 256;
const INEFFICIENT_FILTERS = ['ASCII85Decode', 'ASCIIHexDecode', 'LZWDecode', 'RunLengthDecode'];

/** Inflating and deflating a Flate stream again costs seconds per megabyte and gains little. */
function isWorthDeflating(stream: PDFStream): boolean {
  const [firstFilter, ...otherFilters] = getFilterNames(stream.dict);
  return (
    (firstFilter === undefined || INEFFICIENT_FILTERS.includes(firstFilter)) &&
    otherFilters.every((filter) => filter === 'FlateDecode' || INEFFICIENT_FILTERS.includes(filter)) &&
    // XMP stays readable for search indexers that do not parse PDF.
    getName(stream.dict, 'Type') !== 'Metadata' &&
    getStreamBody(stream).length >= MIN_STORED_LENGTH
  );
}

/** Appends the deflated stream to `output`. Returns false when the stream is damaged or decodes past the limit. */
async function writeDeflated(
  stream: PDFStream,
  output: OutputFile,
  checkpoint: Checkpoint,
): Promise<boolean> {
  try {
    for (const chunk of deflateChunks(decodeStreamChunks(stream), DEFLATE_LEVEL)) {
      output.writeBytes(chunk);
      await checkpoint.yieldIfDue();
    }
  } catch (error) {
    if (error instanceof JobError && error.code !== 'interrupted') return false;
    throw error;
  }
  return true;
}

/** Deflates those of `refs` that are uncompressed or have an inefficient filter. The bytes go to one temporary file. */
export async function deflateStreams(
  tool: ToolContext<unknown>,
  pdf: PdfDocument,
  refs: PDFRef[],
): Promise<void> {
  const { services, checkpoint } = tool;
  const path = tool.createTemporaryPath('bin');
  await writeOutputFile(services.fileStore.openWriter(path), async (output) => {
    for (const ref of refs) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      const stream = pdf.context.lookup(ref);
      if (!(stream instanceof PDFStream && isWorthDeflating(stream))) continue;
      const startOffset = output.offset;
      const isComplete = await writeDeflated(stream, output, checkpoint);
      const length = output.offset - startOffset;
      if (!isComplete || length >= getStreamBody(stream).length) continue;
      const dict = stream.dict.clone();
      setEntry(dict, 'Filter', PDFName.FlateDecode);
      setEntry(dict, 'DecodeParms', undefined);
      pdf.context.assign(
        ref,
        new LazyStream(dict, createFileBody(services.fileStore, path, startOffset, length)),
      );
    }
  });
}
