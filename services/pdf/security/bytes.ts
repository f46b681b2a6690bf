import { mergeUint8Arrays } from 'pdf-lib/cjs';

/** Returns the only non-empty part itself, so that large chunks are not copied. */
export function concatBytes(...parts: Uint8Array[]): Uint8Array {
  const filledParts = parts.filter((part) => part.length > 0);
  return filledParts.length === 1 && filledParts[0] ? filledParts[0] : mergeUint8Arrays(filledParts);
}

export function startsWithBytes(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((byte, index) => byte === bytes[index]);
}

export function encodeLittleEndian(value: number, byteCount: number): Uint8Array {
  return Uint8Array.from({ length: byteCount }, (_, index) => value >> (8 * index));
}
