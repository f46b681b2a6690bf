import type { PDFDict } from 'pdf-lib/cjs';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { createCorruptFileError, isCorruptFileError } from '../errors';
import { getDict, getEntry, getItems, isString, resolveObject, setEntry } from '../objects';
import { ObjectStore } from '../ObjectStore';
import type { BaseFile, PdfDocument, PdfJob } from '../PdfDocument';
import { openDecryptor } from '../security/openDecryptor';
import { getStringBytes } from '../strings';
import type { CrossReference } from './CrossReference';
import { FileSource } from './FileSource';
import { PdfFile } from './PdfFile';
import { preloadObjectStreams } from './preloadObjectStreams';
import { readCrossReference } from './readCrossReference';
import { scanFile, type FileScan } from './scanFile';

// Deflating is slow, so object streams are rewritten only when they save more than this share of the file.
const MAX_GROWTH_RATIO = 0.15;
const TYPICAL_OBJECT_LENGTH = 150;

export interface PdfInput {
  path: FilePath;
  password?: string;
}

export interface OpenPdfDocument extends PdfDocument {
  readonly file: PdfFile;
  /** False when a wrong password was given for an encrypted file that opens without one. */
  readonly isPasswordCorrect: boolean;
  readonly lastSection: CrossReference['lastSection'];
  /** Objects and streams that are not in memory cannot be read afterwards. */
  close(): void;
}

type LoadedFile = Pick<OpenPdfDocument, 'file' | 'lastSection' | 'trailer' | 'catalog'>;

async function attachDecryptor(
  job: PdfJob,
  file: PdfFile,
  trailer: PDFDict,
  password?: string,
): Promise<void> {
  if (!getEntry(trailer, 'Encrypt')) return;
  const encryptDict = getDict(trailer, 'Encrypt');
  if (!encryptDict) throw createCorruptFileError('/Encrypt is not a dictionary');
  const firstId = resolveObject(file.context, getItems(trailer, 'ID')[0]);
  const fileId = isString(firstId) ? getStringBytes(firstId) : new Uint8Array(0);
  const { checkpoint, services } = job;
  file.decryptor = await openDecryptor({
    pdfCrypto: services.pdfCrypto,
    checkpoint,
    encryptDict,
    fileId,
    password,
  });
}

function getCatalog(trailer: PDFDict): PDFDict {
  const catalog = getDict(trailer, 'Root');
  if (!catalog || !getDict(catalog, 'Pages')) throw createCorruptFileError('no catalog with a page tree');
  return catalog;
}

async function loadIntactFile(job: PdfJob, file: PdfFile, password?: string): Promise<LoadedFile> {
  const { locations, trailer, lastSection } = await readCrossReference(file.source, file, job.checkpoint);
  file.locations = locations;
  // When every offset is wrong, a scan that yields is better than the one that a lookup would start.
  for (const [objectNumber, location] of locations) {
    if (location.kind !== 'file') continue;
    if (file.readObjectAt(objectNumber, location)) break;
    throw createCorruptFileError(`objectNumber=${objectNumber} is not at offset=${location.offset}`);
  }
  await attachDecryptor(job, file, trailer, password);
  return { file, lastSection, trailer, catalog: getCatalog(trailer) };
}

async function addObjectStreamMembers(file: PdfFile, scan: FileScan, checkpoint: Checkpoint): Promise<void> {
  for (const { objectNumber: streamNumber, offset } of scan.objectStreams) {
    await checkpoint.yieldIfDue();
    for (const objectNumber of file.getObjectStream(streamNumber)?.objectNumbers ?? []) {
      const location = file.locations.get(objectNumber);
      const isSuperseded = location?.kind === 'file' && location.offset >= offset;
      if (!isSuperseded) file.locations.set(objectNumber, { kind: 'objectStream', streamNumber });
    }
  }
}

async function loadDamagedFile(job: PdfJob, file: PdfFile, password?: string): Promise<LoadedFile> {
  const scan = scanFile(file.source, file);
  let step = scan.next();
  for (; !step.done; step = scan.next()) {
    if (job.checkpoint.isDue()) await job.checkpoint.yieldIfDue();
  }
  const { locations, trailer, catalogRef } = step.value;
  file.locations = file.scannedLocations = locations;
  await attachDecryptor(job, file, trailer, password);
  await addObjectStreamMembers(file, step.value, job.checkpoint);
  if (!getDict(getDict(trailer, 'Root'), 'Pages')) setEntry(trailer, 'Root', catalogRef);
  return { file, lastSection: undefined, trailer, catalog: getCatalog(trailer) };
}

function listPackedObjects({ locations }: PdfFile): { objectCount: number; streamNumbers: Set<number> } {
  const streamNumbers = new Set<number>();
  let objectCount = 0;
  locations.forEach((location) => {
    if (location.kind !== 'objectStream') return;
    objectCount += 1;
    streamNumbers.add(location.streamNumber);
  });
  return { objectCount, streamNumbers };
}

/** Each unused object number costs a cross-reference row, so a sparsely numbered file is renumbered. */
function getBaseFile({ file, lastSection }: LoadedFile): BaseFile | undefined {
  return lastSection && lastSection.size <= 2 * file.locations.size
    ? { file, size: lastSection.size }
    : undefined;
}

/** Reads only the cross-reference data and the catalog. Documents that share a `store` can be combined. */
export async function openPdfDocument(
  job: PdfJob,
  input: PdfInput,
  store = new ObjectStore(),
): Promise<OpenPdfDocument> {
  const reader = job.services.fileStore.openReader(input.path);
  try {
    const source = new FileSource(reader);
    const loaded = await loadIntactFile(job, new PdfFile(source, store), input.password).catch(
      (error: unknown) => {
        if (!isCorruptFileError(error)) throw error;
        return loadDamagedFile(job, new PdfFile(source, store), input.password);
      },
    );
    const { decryptor } = loaded.file;
    const { objectCount, streamNumbers } = listPackedObjects(loaded.file);
    await preloadObjectStreams(loaded.file, streamNumbers, job.checkpoint);
    const needsObjectStreams = objectCount * TYPICAL_OBJECT_LENGTH > source.length * MAX_GROWTH_RATIO;
    return {
      ...loaded,
      store,
      context: store.context,
      version: source.version,
      needsObjectStreams,
      baseFile: needsObjectStreams ? getBaseFile(loaded) : undefined,
      isEncrypted: decryptor !== undefined,
      password: decryptor?.requiresPassword ? input.password : undefined,
      isPasswordCorrect: decryptor?.isPasswordCorrect ?? true,
      close: () => reader.close(),
    };
  } catch (error) {
    reader.close();
    throw error;
  }
}

/** Opens the document for the duration of `callback`. */
export async function withPdfDocument<Result>(
  job: PdfJob,
  input: PdfInput,
  callback: (pdf: OpenPdfDocument) => Promise<Result>,
): Promise<Result> {
  const pdf = await openPdfDocument(job, input);
  try {
    return await callback(pdf);
  } finally {
    pdf.close();
  }
}
