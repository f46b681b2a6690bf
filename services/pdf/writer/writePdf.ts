import { PDFRef, type PDFDict } from 'pdf-lib/cjs';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { Encryptor } from '../encryption';
import { getDict, getEntry, getItems, isString, resolveObject } from '../objects';
import type { PdfDocument, PdfJob } from '../PdfDocument';
import { createEncryptor } from '../security/createEncryptor';
import { createHexString } from '../strings';
import { ObjectQueue } from './ObjectQueue';
import { ObjectWriter } from './ObjectWriter';
import { writeOutputFile } from './OutputFile';
import { serializeObject } from './serializeObject';
import { writeCrossReferenceStream, writeCrossReferenceTable } from './writeCrossReference';
import { writeObjects } from './writeObjects';

const FILE_ID_LENGTH = 16;
const MIN_VERSIONS = { transparency: 1.4, objectStreams: 1.5, encryption: 1.7 };

export interface WriteOptions {
  /** Defaults to the password that the document needs. Null writes an unencrypted file. */
  password?: string | null;
  /** Makes the file smaller and the write slower. Defaults to `pdf.needsObjectStreams`. */
  useObjectStreams?: boolean;
  /** Is asked about each indirect dictionary. An excluded one is written as null. */
  isExcluded?(dict: PDFDict): boolean;
  reportProgress?(fraction: number): void;
}

export function getOutputPassword(pdf: PdfDocument, { password }: WriteOptions): string | undefined {
  return password === undefined ? pdf.password : (password ?? undefined);
}

function formatHeader(pdf: PdfDocument, useObjectStreams: boolean, encryptor?: Encryptor): string {
  let minVersion = useObjectStreams ? MIN_VERSIONS.objectStreams : MIN_VERSIONS.transparency;
  if (encryptor) minVersion = MIN_VERSIONS.encryption;
  // The comment with high bytes marks the file as binary.
  return `%PDF-${Math.max(pdf.version, minVersion).toFixed(1)}\n%\xe2\xe3\xcf\xd3\n`;
}

/** The first identifier is permanent; the second changes with each revision. */
function formatFileId(job: PdfJob, pdf: PdfDocument): string {
  const revisionId = createHexString(job.services.pdfCrypto.getRandomBytes(FILE_ID_LENGTH));
  const permanentId = resolveObject(pdf.context, getItems(pdf.trailer, 'ID')[0]);
  return `/ID[${isString(permanentId) ? permanentId : revisionId}${revisionId}]`;
}

function formatTrailerRef(pdf: PdfDocument, key: string, queue: ObjectQueue): string {
  const entry = getEntry(pdf.trailer, key);
  const dict = getDict(pdf.trailer, key);
  return dict
    ? `/${key} ${queue.formatRef(entry instanceof PDFRef ? entry : pdf.context.register(dict))}`
    : '';
}

/** Writes the objects that are reachable from the trailer and returns the size of the file. */
export async function writePdf(
  job: PdfJob,
  pdf: PdfDocument,
  outputPath: FilePath,
  options: WriteOptions = {},
): Promise<number> {
  const { checkpoint, services } = job;
  const { useObjectStreams = pdf.needsObjectStreams, isExcluded, reportProgress } = options;
  const password = getOutputPassword(pdf, options);
  const encryptor =
    password === undefined
      ? undefined
      : await createEncryptor({ pdfCrypto: services.pdfCrypto, checkpoint, context: pdf.context, password });
  const baseFile = useObjectStreams ? pdf.baseFile : undefined;
  const queue = new ObjectQueue(pdf.store, baseFile);

  return writeOutputFile(services.fileStore.openWriter(outputPath), async (output) => {
    const writer = new ObjectWriter(output, queue, checkpoint, encryptor);
    output.writeText(formatHeader(pdf, useObjectStreams, encryptor));
    let trailerEntries =
      formatTrailerRef(pdf, 'Root', queue) + formatTrailerRef(pdf, 'Info', queue) + formatFileId(job, pdf);
    if (encryptor) {
      const objectNumber = queue.allocateNumber();
      writer.writeObject(objectNumber, serializeObject(encryptor.encryptDict, queue));
      trailerEntries += `/Encrypt ${objectNumber} 0 R`;
    }

    await writeObjects({
      pdf,
      queue,
      writer,
      checkpoint,
      encryptor,
      useObjectStreams,
      baseFile,
      isExcluded,
      reportProgress,
    });
    const writeCrossReference = useObjectStreams ? writeCrossReferenceStream : writeCrossReferenceTable;
    await writeCrossReference(output, { rows: writer.rows, size: queue.size, trailerEntries }, checkpoint);
    reportProgress?.(1);
  });
}
