import { PDFDict, PDFName, PDFNull, PDFRef, PDFStream, type PDFObject } from 'pdf-lib/cjs';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import type { Encryptor } from '../encryption';
import { getDict, getNumber, resolveObject, toName } from '../objects';
import type { BaseFile, PdfDocument } from '../PdfDocument';
import type { ObjectQueue } from './ObjectQueue';
import { ObjectStreamCopier } from './ObjectStreamCopier';
import type { ObjectWriter } from './ObjectWriter';
import { serializeEntries, serializeObject } from './serializeObject';
import { getStreamBody } from '../streams/LazyStream';

interface ObjectsRequest {
  pdf: PdfDocument;
  queue: ObjectQueue;
  writer: ObjectWriter;
  checkpoint: Checkpoint;
  encryptor: Encryptor | undefined;
  useObjectStreams: boolean;
  baseFile: BaseFile | undefined;
  isExcluded?(dict: PDFDict): boolean;
  reportProgress?(fraction: number): void;
}

/** Writes the queued objects and every object that they refer to. */
export async function writeObjects(request: ObjectsRequest): Promise<void> {
  const { pdf, queue, writer, checkpoint, encryptor, useObjectStreams, baseFile } = request;
  const { isExcluded, reportProgress } = request;
  const fileSerialization = { formatRef: queue.formatRef, encryptor };
  const pageCount = getNumber(getDict(pdf.catalog, 'Pages'), 'Count') ?? 0;
  const pageType = toName('Page');
  let writtenPageCount = 0;

  function readObject(ref: PDFRef): PDFObject {
    const object = pdf.store.peek(ref) ?? PDFNull;
    // An indirect object cannot consist of a reference.
    if (object instanceof PDFRef) return resolveObject(pdf.context, object) ?? PDFNull;
    if (!(object instanceof PDFDict)) return object;
    if (isExcluded?.(object)) return PDFNull;
    if (object.get(PDFName.Type) === pageType && writtenPageCount < pageCount) {
      reportProgress?.(writtenPageCount++ / pageCount);
    }
    return object;
  }

  /** An object that is not in memory has no edits, but the exclusion test needs it parsed. */
  const mayDiffer = (ref: PDFRef): boolean => !!isExcluded || !!pdf.store.getLoaded(ref);

  async function writeQueuedObjects(copier?: ObjectStreamCopier): Promise<void> {
    for (let ref = queue.takeNext(); ref; ref = queue.takeNext()) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      const member = copier?.findMember(ref);
      if (member && !mayDiffer(ref) && copier?.queueStoredRefs(member)) {
        if (copier.deferMember(member)) await writer.copyObjectStream(member.objectStream);
        continue;
      }
      const object = readObject(ref);
      const objectNumber = queue.getNumber(ref);
      if (object instanceof PDFStream) {
        const entries = serializeEntries(object.dict, fileSerialization, PDFName.Length);
        await writer.writeStream(objectNumber, entries, getStreamBody(object));
      } else if (useObjectStreams) {
        // An object stream is encrypted as a whole, so its strings are not.
        const text = serializeObject(object, queue);
        if (member && copier?.matchStoredText(member, text)) {
          if (copier.deferMember(member)) await writer.copyObjectStream(member.objectStream);
        } else writer.addToObjectStream(objectNumber, text);
        if (writer.isObjectStreamFull) await writer.flushObjectStream();
      } else {
        writer.writeObject(objectNumber, serializeObject(object, fileSerialization));
      }
    }
  }

  if (baseFile) {
    const copier = new ObjectStreamCopier(baseFile, queue);
    await writeQueuedObjects(copier);
    queue.requeueRefs(copier.listDeferredRefs());
  }
  await writeQueuedObjects();
  await writer.flushObjectStream();
}
