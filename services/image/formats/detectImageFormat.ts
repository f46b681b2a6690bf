import type { InputImageFormat } from '../ImageInfo';
import { readLatin1, type ByteSource } from './byteSource';
import { PNG_SIGNATURE } from './png';

const SIGNATURE_LENGTH = 48;
const BMP_HEADER_LENGTHS = [12, 40, 52, 56, 64, 108, 124];

/** Identifies the format by the first bytes. Returns null for anything that is not a known image format. */
export function detectImageFormat(source: ByteSource): InputImageFormat | null {
  const start = readLatin1(source, 0, SIGNATURE_LENGTH);
  if (start.startsWith('\xff\xd8\xff')) return 'jpg';
  if (start.startsWith(PNG_SIGNATURE)) return 'png';
  if (start.startsWith('RIFF') && start.startsWith('WEBP', 8)) return 'webp';
  if (/^GIF8[79]a/.test(start)) return 'gif';
  if (start.startsWith('II*\0') || start.startsWith('MM\0*')) return 'tiff';
  if (start.startsWith('BM') && BMP_HEADER_LENGTHS.includes(start.charCodeAt(14))) return 'bmp';
  if (start.startsWith('ftyp', 4)) {
    if (/avi[fs]/.test(start)) return 'avif';
    if (/hei[cxms]|hev[cx]|m[is]f1/.test(start)) return 'heic';
  }
  return null;
}
