import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { grayscale, PDFDocument, rgb, StandardFonts } from 'pdf-lib/cjs';
import { createNodeFileStore } from '@/dev/node/createNodeFileStore';
import { createNodePdfCrypto } from '@/dev/node/createNodePdfCrypto';
import { createCheckpoint } from '@/services/jobs/createCheckpoint';
import { withPdfDocument } from '@/services/pdf/reader/openPdfDocument';
import { writePdf } from '@/services/pdf/writer/writePdf';
import { createPhoto } from './imageFixtures';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

/** A4 pages with a heading and lines of text. The document's title is `name`. */
export async function createPdfInput(name: string, pageCount = 1): Promise<NamedBytes> {
  const document = await PDFDocument.create();
  document.setTitle(name);
  const font = await document.embedFont(StandardFonts.HelveticaBold);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = document.addPage();
    page.drawText(`Section ${pageNumber}`, { x: 70, y: 730, size: 44, font, color: rgb(0.2, 0.25, 0.4) });
    for (let lineIndex = 0; lineIndex < 14; lineIndex++) {
      const width = 455 - 60 * ((lineIndex + pageNumber) % 3);
      page.drawRectangle({ x: 70, y: 670 - 40 * lineIndex, width, height: 12, color: grayscale(0.86) });
    }
  }
  return { name, bytes: await document.save() };
}

/** Has two pages. */
export async function createProtectedPdfInput(name: string, password: string): Promise<NamedBytes> {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dinpatra-protect-'));
  fs.writeFileSync(path.join(directory, 'input.pdf'), (await createPdfInput(name, 2)).bytes);
  const services = { fileStore: createNodeFileStore(directory), pdfCrypto: createNodePdfCrypto() };
  const job = { services, checkpoint: createCheckpoint() };
  await withPdfDocument(job, { path: 'input.pdf' }, (pdf) => writePdf(job, pdf, 'output.pdf', { password }));
  const bytes = fs.readFileSync(path.join(directory, 'output.pdf'));
  fs.rmSync(directory, { recursive: true });
  return { name, bytes };
}

export async function createScanInput(name: string): Promise<NamedBytes> {
  const document = await PDFDocument.create();
  const image = await document.embedJpg(
    new Uint8Array(await createPhoto(2000, 2800).jpeg({ quality: 95 }).toBuffer()),
  );
  document.addPage().drawImage(image, { width: 595, height: 842 });
  return { name, bytes: await document.save() };
}

export async function createPhotoInput(name: string): Promise<NamedBytes> {
  return { name, bytes: await createPhoto().jpeg().toBuffer() };
}

export function createCorruptPdfInput(name: string): NamedBytes {
  return { name, bytes: Buffer.from('%PDF-1.7\nthe download stopped here') };
}
