import { concatBytes } from './bytes';
import type { StreamBody } from '../streams/StreamBody';

/** Stateful. A chunk may have any length, the caller may reuse its array, and a result may be empty. */
export interface ChunkCipher {
  update(bytes: Uint8Array): Uint8Array;
  finish(): Uint8Array;
}

export function applyCipher(cipher: ChunkCipher, bytes: Uint8Array): Uint8Array {
  return concatBytes(cipher.update(bytes), cipher.finish());
}

/** `maxChunkLength` bounds the work between two results, after each of which the consumer may yield. */
export function* applyCipherToBody(
  cipher: ChunkCipher,
  body: StreamBody,
  maxChunkLength = Number.MAX_SAFE_INTEGER,
): Iterable<Uint8Array> {
  for (const chunk of body.readChunks()) {
    for (let offset = 0; offset < chunk.length; offset += maxChunkLength) {
      yield cipher.update(chunk.subarray(offset, offset + maxChunkLength));
    }
  }
  yield cipher.finish();
}
