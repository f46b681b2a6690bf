import { Zlib } from 'fflate';
import type { FilePath, FileWriter } from '@/services/interfaces/FileStore';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { encodeLatin1, withFileSource, type ByteSource } from './formats/byteSource';
import {
  createPngChunk,
  createPngHeaderChunk,
  PNG_COLOR_SPACE_CHUNK_TYPES,
  PNG_COLOR_TYPES,
  PNG_SIGNATURE,
  readPngChunks,
  readPngHeader,
  type PngHeader,
} from './formats/png';
import { readPngRows, type PngRow } from './formats/pngRows';
import type { ImageJob } from './ImageJob';

const WHITE = 255;
const OPAQUE = 255;

interface PixelLayout {
  colorCount: number;
  /** Of a 16-bit sample, only the first byte, which is the high one, is read. */
  sampleLength: number;
}

/** `colors` holds the result for `previousRow`, so only the pixels that differ from it are composited. */
function compositeRow(row: PngRow, previousRow: PngRow, colors: Uint8Array, layout: PixelLayout): void {
  const { colorCount, sampleLength } = layout;
  const { bytes, words } = row;
  const previousWords = previousRow.words;
  const alphaOffset = colorCount * sampleLength;
  const pixelLength = alphaOffset + sampleLength;
  const wordsPerPixel = pixelLength / words.BYTES_PER_ELEMENT;
  for (let wordIndex = 0, wordCount = words.length; wordIndex < wordCount; wordIndex += 1) {
    if (words[wordIndex] === previousWords[wordIndex]) continue;
    const pixelIndex = Math.floor(wordIndex / wordsPerPixel);
    const offset = pixelIndex * pixelLength;
    const alpha = bytes[offset + alphaOffset] ?? 0;
    for (let colorIndex = 0; colorIndex < colorCount; colorIndex += 1) {
      const color = bytes[offset + colorIndex * sampleLength] ?? 0;
      colors[pixelIndex * colorCount + colorIndex] =
        alpha === OPAQUE ? color : WHITE - Math.round(((WHITE - color) * alpha) / OPAQUE);
    }
  }
}

async function writeOpaquePng(
  source: ByteSource,
  header: PngHeader,
  writer: FileWriter,
  checkpoint: Checkpoint,
): Promise<void> {
  const isGray = header.colorType === PNG_COLOR_TYPES.grayAlpha;
  const layout = { colorCount: isGray ? 1 : 3, sampleLength: header.bitDepth / 8 };
  const pixelLength = (layout.colorCount + 1) * layout.sampleLength;
  const chunks = await readPngChunks(source, checkpoint);

  writer.writeBytes(encodeLatin1(PNG_SIGNATURE));
  const colorType = isGray ? PNG_COLOR_TYPES.gray : PNG_COLOR_TYPES.rgb;
  writer.writeBytes(createPngHeaderChunk({ ...header, bitDepth: 8, colorType }));
  for (const { type, offset, length } of chunks) {
    if (PNG_COLOR_SPACE_CHUNK_TYPES.includes(type)) writer.writeBytes(source.readBytes(offset, length));
  }

  // The file is read once by the codec and deleted, so compressing it would only cost time.
  const deflater = new Zlib({ level: 0 }, (bytes) => writer.writeBytes(createPngChunk('IDAT', bytes)));
  // The first byte is the filter type, none. The row above the first counts as transparent, and so as white.
  const scanline = new Uint8Array(1 + header.widthPx * layout.colorCount).fill(WHITE, 1);
  for (const { row, previousRow } of readPngRows(source, chunks, { widthPx: header.widthPx, pixelLength })) {
    compositeRow(row, previousRow, scanline.subarray(1), layout);
    deflater.push(scanline);
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
  }
  deflater.push(new Uint8Array(0), true);
  writer.writeBytes(createPngChunk('IEND', new Uint8Array(0)));
}

/** Composites a PNG that the codec wrote on white, one row at a time. Returns the path of the opaque PNG. */
export function flattenPng(job: ImageJob, path: FilePath): Promise<FilePath> {
  const { fileStore } = job.services;
  return withFileSource(fileStore, path, async (source) => {
    const header = readPngHeader(source);
    if (header.colorType < PNG_COLOR_TYPES.grayAlpha) return path;
    const outputPath = job.createTemporaryPath('png');
    const writer = fileStore.openWriter(outputPath);
    try {
      await writeOpaquePng(source, header, writer, job.checkpoint);
    } finally {
      writer.close();
    }
    return outputPath;
  });
}
