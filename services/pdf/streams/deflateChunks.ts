import { Zlib, type ZlibOptions } from 'fflate';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { concatenateChunks } from './StreamBody';

// Takes about 8 ms without a JIT.
const STEP_LENGTH = 16 * 1024;
// A hash table of 65,536 entries, twice the window. The default for a stream allocates 2 MB, even for a few bytes.
const MEMORY_LEVEL = 4;

/** Yields FlateDecode data in steps that are short enough to run between two checkpoints. */
export function* deflateChunks(
  chunks: Iterable<Uint8Array>,
  level: ZlibOptions['level'],
): Generator<Uint8Array> {
  const outputs: Uint8Array[] = [];
  const zlib = new Zlib({ level, mem: MEMORY_LEVEL }, (output) => outputs.push(output));
  for (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += STEP_LENGTH) {
      zlib.push(chunk.subarray(offset, offset + STEP_LENGTH));
      // fflate would otherwise collect its first 96 KB and compress them in one step.
      zlib.flush();
      yield concatenateChunks(outputs.splice(0));
    }
  }
  zlib.push(new Uint8Array(0), true);
  yield* outputs;
}

/** Deflates object syntax or cross-reference rows, for which the fastest level is within 6% of level 3. */
export async function deflateStructure(
  chunks: Iterable<Uint8Array>,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const outputs: Uint8Array[] = [];
  await checkpoint.yieldIfDue();
  for (const output of deflateChunks(chunks, 1)) {
    outputs.push(output);
    await checkpoint.yieldIfDue();
  }
  return concatenateChunks(outputs);
}
