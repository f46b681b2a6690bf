import type { FilePath } from '@/services/interfaces/FileStore';
import { createCheckpoint, type Checkpoint } from '@/services/jobs/createCheckpoint';
import { JobError } from '@/services/jobs/JobError';
import { getDict, getItems } from './objects';
import { getPages } from './pageTree';
import type { PdfDocument, PdfServices } from './PdfDocument';
import { withPdfDocument } from './reader/openPdfDocument';
import { listTreeNodes } from './trees';

export interface PdfSummary {
  /** Null while the password is unknown. */
  pageCount: number | null;
  isEncrypted: boolean;
  requiresPassword: boolean;
  isSigned: boolean;
}

async function hasSignature({ context, catalog }: PdfDocument, checkpoint: Checkpoint): Promise<boolean> {
  if (getDict(getDict(catalog, 'Perms'), 'DocMDP')) return true;
  const fields = await listTreeNodes(context, getItems(getDict(catalog, 'AcroForm'), 'Fields'), checkpoint);
  return fields.some(({ dict }) => getItems(getDict(dict, 'V'), 'ByteRange').length > 0);
}

/** Reads no page content. Resolves when the password is missing, and rejects when it is incorrect. */
export async function inspectPdf(
  services: PdfServices,
  path: FilePath,
  password?: string,
): Promise<PdfSummary> {
  const checkpoint = createCheckpoint();
  try {
    return await withPdfDocument(
      { services, checkpoint },
      { path, password: password || undefined },
      async (pdf) => ({
        pageCount: (await getPages(pdf, checkpoint)).length,
        isEncrypted: pdf.isEncrypted,
        requiresPassword: pdf.password !== undefined,
        isSigned: await hasSignature(pdf, checkpoint),
      }),
    );
  } catch (error) {
    if (!(error instanceof JobError) || error.code !== 'passwordRequired') throw error;
    return { pageCount: null, isEncrypted: true, requiresPassword: true, isSigned: false };
  }
}
