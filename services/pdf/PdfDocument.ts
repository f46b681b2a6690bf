import type { PDFContext, PDFDict } from 'pdf-lib/cjs';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { ObjectStore } from './ObjectStore';
import type { PdfFile } from './reader/PdfFile';

export type PdfServices = Pick<ProcessingServices, 'fileStore' | 'pdfCrypto'>;

/** The part of a `ToolContext` that reading and writing need. */
export interface PdfJob {
  services: PdfServices;
  checkpoint: Checkpoint;
}

/** An input whose objects keep their numbers in the output, so that its object streams can be copied. */
export interface BaseFile {
  file: PdfFile;
  /** The lowest object number above those that the file uses. */
  size: number;
}

export interface PdfDocument {
  readonly store: ObjectStore;
  /** Loads objects on lookup. Its object numbers are not those of the file. */
  readonly context: PDFContext;
  /** The writer uses its /Root, /Info and /ID. */
  readonly trailer: PDFDict;
  readonly catalog: PDFDict;
  /** The version in the file header, such as 1.7. */
  readonly version: number;
  /** True when the file would grow noticeably if it were written without object streams. */
  readonly needsObjectStreams: boolean;
  readonly baseFile?: BaseFile;
  readonly isEncrypted: boolean;
  /** Defined only when the document cannot be opened without it. */
  readonly password: string | undefined;
}

/** Returns a document without pages. It can refer to every object in `store`. */
export function createPdfDocument(store = new ObjectStore()): PdfDocument {
  const { context } = store;
  const catalog = context.obj({ Type: 'Catalog' });
  const trailer = context.obj({ Root: context.register(catalog) });
  return {
    store,
    context,
    trailer,
    catalog,
    version: 1.7,
    needsObjectStreams: false,
    isEncrypted: false,
    password: undefined,
  };
}
