const POLYNOMIAL = 0xedb88320;

const BYTE_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) crc = crc & 1 ? POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

const shiftByte = (crc: number): number => (BYTE_TABLE[crc & 0xff] ?? 0) ^ (crc >>> 8);

/** The effect of each value of the high and the low half of a 32-bit word. They take 512 KB, so they are lazy. */
let halfWordTables: { high: Int32Array; low: Int32Array } | undefined;

function createHalfWordTables(): { high: Int32Array; low: Int32Array } {
  const high = new Int32Array(0x10000).map((_, value) => shiftByte(shiftByte(value)));
  return { high, low: high.map((crc) => (high[crc & 0xffff] ?? 0) ^ (crc >>> 16)) };
}

/**
 * Continues the CRC-32 of ZIP and PNG over `bytes`. Without a JIT, reading little-endian words is six times as
 * fast as the loop over bytes in fflate, which decides how long a backup takes.
 */
export function updateCrc32(bytes: Uint8Array, previousCrc = 0): number {
  const { high, low } = (halfWordTables ??= createHalfWordTables());
  const alignedBytes = bytes.byteOffset % 4 === 0 ? bytes : bytes.slice();
  const wordCount = bytes.length >>> 2;
  const words = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, wordCount);
  let crc = ~previousCrc;
  for (let index = 0; index < wordCount; index += 1) {
    crc ^= words[index] ?? 0;
    crc = (low[crc & 0xffff] ?? 0) ^ (high[crc >>> 16] ?? 0);
  }
  for (const byte of bytes.subarray(wordCount * 4)) crc = shiftByte(crc ^ byte);
  return ~crc >>> 0;
}
