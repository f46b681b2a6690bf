import type { FilePath, FileStore } from '@/services/interfaces/FileStore';
import type { FileKind } from '@/services/tools/ToolDefinition';
import { readFileBytes } from './fileBytes';

export const MIME_TYPES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  gif: 'image/gif',
  bmp: 'image/bmp',
  tiff: 'image/tiff',
  avif: 'image/avif',
  heic: 'image/heic',
} as const;

export type FileFormat = keyof typeof MIME_TYPES;

// A PDF header may follow up to 1,024 bytes of other data.
const HEADER_LENGTH = 1024;

// PDF is last because its signature is not anchored.
const SIGNATURES: [FileFormat, RegExp][] = [
  ['jpg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['gif', /^GIF8[79]a/],
  ['bmp', /^BM.{8}..\0\0..\0\0/s],
  ['tiff', /^(II[*+]\0|MM\0[*+])/],
  ['avif', /^.{4}ftyp(.{4}){0,8}avi[fs]/s],
  ['heic', /^.{4}ftyp(hei[cmsx]|hev[cmsx]|m[is]f1)/s],
  ['pdf', /%PDF-/],
];

/** Identifies a file by its first bytes. Returns null for an unknown signature. */
export function detectFileFormat(fileStore: FileStore, path: FilePath): FileFormat | null {
  const header = String.fromCharCode(...readFileBytes(fileStore, path, HEADER_LENGTH));
  return SIGNATURES.find(([, signature]) => signature.test(header))?.[0] ?? null;
}

export function getFileKind(format: FileFormat): FileKind {
  return format === 'pdf' ? 'pdf' : 'image';
}
