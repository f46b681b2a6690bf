import sharp from 'sharp';
import { drawSamplePdf } from '@/dev/sampleData/drawSamplePdf';
import { inspectFile } from '@/features/library/importFiles';
import { libraryFileCollection, type LibraryFile } from '@/features/library/libraryFile';
import { getFileKey, parseFileKeys } from '@/features/library/libraryIndex';
import { createLibraryStore } from '@/features/library/libraryStore';
import { writeFileBytes } from '@/services/files/fileBytes';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { buildPdf } from './pdf/buildPdf';
import { encryptPdf } from './pdf/fixtures';

/** Page N shows the text "Page N". */
export function createPdfBytes(pageCount = 3) {
  return buildPdf({ pages: Array(pageCount).fill('') });
}

export function createLongPdfBytes(pageCount: number) {
  const headings = Array.from({ length: pageCount }, (_, index) => `Chapter ${index + 1}`);
  return drawSamplePdf({ title: 'Book', headings, color: [0, 0, 0], seed: 0 });
}

export function createProtectedPdfBytes(password: string, pageCount = 3) {
  return encryptPdf(createPdfBytes(pageCount), password);
}

export async function createPngBytes() {
  const image = sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } });
  return new Uint8Array(await image.png().toBuffer());
}

export async function createNewFile({ services }: AppRuntime, name: string, bytes = createPdfBytes()) {
  const path = createTemporaryPath();
  writeFileBytes(services.fileStore, path, bytes);
  return (await inspectFile(services, path, name)).file;
}

export async function addLibraryFile(runtime: AppRuntime, name: string, bytes?: Uint8Array) {
  const [file] = await runtime
    .getStore(createLibraryStore)
    .addFiles([await createNewFile(runtime, name, bytes)]);
  return file!;
}

/** Writes records without files, named "File 1.pdf" (the oldest) and so on. */
export async function addLibraryRecords({ repository }: AppRuntime, count: number) {
  const files = Array.from({ length: count }, (_, index): LibraryFile => ({
    id: `file${index + 1}`,
    name: `File ${index + 1}.pdf`,
    uri: `library/file${index + 1}.pdf`,
    kind: 'pdf',
    mime: 'application/pdf',
    sizeBytes: 1000,
    isEncrypted: false,
    createdAt: new Date(Date.UTC(2026, 0, 1, index)).toISOString(),
  }));
  const collection = repository.getCollection(libraryFileCollection);
  await Promise.all(files.map((file) => collection.write(getFileKey(file), file)));
}

export function listLibraryNames({ repository }: AppRuntime) {
  return parseFileKeys(repository.getCollection(libraryFileCollection).listKeys())
    .map(({ name }) => name)
    .sort();
}
