import { PDFStream } from 'pdf-lib/cjs';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { JobError } from '@/services/jobs/JobError';
import { getNumber } from '../objects';
import { ObjectStream } from './ObjectStream';
import type { PdfFile } from './PdfFile';
import { decodeStreamInSteps } from '../streams/decodeStream';

// Stored lengths. Inflating 24 KB takes about 25 ms without a JIT.
const MIN_STREAM_LENGTH = 24 * 1024;
const MAX_TOTAL_LENGTH = 512 * 1024;

/** Inflates the large object streams between checkpoints, because a lookup would do it without yielding. */
export async function preloadObjectStreams(
  file: PdfFile,
  streamNumbers: Iterable<number>,
  checkpoint: Checkpoint,
): Promise<void> {
  let totalLength = 0;
  for (const streamNumber of streamNumbers) {
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
    try {
      const stream = file.readObject(streamNumber);
      if (!(stream instanceof PDFStream)) continue;
      const length = getNumber(stream.dict, 'Length') ?? 0;
      if (length < MIN_STREAM_LENGTH || totalLength + length > MAX_TOTAL_LENGTH) continue;
      totalLength += length;
      file.addObjectStream(
        streamNumber,
        new ObjectStream(stream, await decodeStreamInSteps(stream, checkpoint)),
      );
    } catch (error) {
      // A damaged or oversized stream fails the job only when one of its objects is used.
      if (!(error instanceof JobError) || error.code === 'interrupted') throw error;
    }
  }
}
