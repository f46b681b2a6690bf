import { PDFDict, PDFName, PDFNull, PDFRef, PDFStream, type PDFObject } from 'pdf-lib/cjs';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { Encryptor } from '../encryption';
import { getDict, getEntry, getItems, getNumber, isString, resolveObject, toName } from '../objects';
import type { PdfDocument, PdfJob } from '../PdfDocument';
import { createEncryptor } from '../security/createEncryptor';
import { getStreamBody } from '../streams/LazyStream';
import { createHexString } from '../strings';
import { ObjectQueue } from './ObjectQueue';
import { ObjectWriter } from './ObjectWriter';
import { writeOutputFile } from './OutputFile';
import { serializeEntries, serializeObject } from './serializeObject';
import { writeCrossReferenceStream, writeCrossReferenceTable } from './writeCrossReference';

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
  const queue = new ObjectQueue(pdf.store);
  const plainSerialization = { formatRef: queue.formatRef };
  const fileSerialization = { formatRef: queue.formatRef, encryptor };
  const pageCount = getNumber(getDict(pdf.catalog, 'Pages'), 'Count') ?? 0;
  let writtenPageCount = 0;

  function readObject(ref: PDFRef): PDFObject {
    const object = pdf.store.peek(ref) ?? PDFNull;
    // An indirect object cannot consist of a reference.
    if (object instanceof PDFRef) return resolveObject(pdf.context, object) ?? PDFNull;
    if (!(object instanceof PDFDict)) return object;
    if (isExcluded?.(object)) return PDFNull;
    if (object.get(PDFName.Type) === toName('Page') && writtenPageCount < pageCount) {
      reportProgress?.(writtenPageCount++ / pageCount);
    }
    return object;
  }

  return writeOutputFile(services.fileStore.openWriter(outputPath), async (output) => {
    const writer = new ObjectWriter(output, queue, checkpoint, encryptor);
    output.writeText(formatHeader(pdf, useObjectStreams, encryptor));
    let trailerEntries =
      formatTrailerRef(pdf, 'Root', queue) + formatTrailerRef(pdf, 'Info', queue) + formatFileId(job, pdf);
    if (encryptor) {
      const objectNumber = queue.allocateNumber();
      writer.writeObject(objectNumber, serializeObject(encryptor.encryptDict, plainSerialization));
      trailerEntries += `/Encrypt ${objectNumber} 0 R`;
    }

    for (let ref = queue.takeNext(); ref; ref = queue.takeNext()) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      const object = readObject(ref);
      const objectNumber = queue.getNumber(ref);
      if (object instanceof PDFStream) {
        const entries = serializeEntries(object.dict, fileSerialization, PDFName.Length);
        await writer.writeStream(objectNumber, entries, getStreamBody(object));
      } else if (useObjectStreams) {
        // An object stream is encrypted as a whole, so its strings are not.
        writer.addToObjectStream(objectNumber, serializeObject(object, plainSerialization));
        if (writer.isObjectStreamFull) await writer.flushObjectStream();
      } else {
        writer.writeObject(objectNumber, serializeObject(object, fileSerialization));
      }
    }
    await writer.flushObjectStream();
    const writeCrossReference = useObjectStreams ? writeCrossReferenceStream : writeCrossReferenceTable;
    await writeCrossReference(output, { rows: writer.rows, size: queue.size, trailerEntries }, checkpoint);
    reportProgress?.(1);
  });
}
