import { concatenateChunks } from '../streams/StreamBody';

/** Returns the only non-empty part itself, so that large chunks are not copied. */
export function concatBytes(...parts: Uint8Array[]): Uint8Array {
  return concatenateChunks(parts.filter((part) => part.length > 0));
}

export function startsWithBytes(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((byte, index) => byte === bytes[index]);
}

export function encodeLittleEndian(value: number, byteCount: number): Uint8Array {
  return Uint8Array.from({ length: byteCount }, (_, index) => value >> (8 * index));
}
