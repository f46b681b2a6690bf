import { PDFArray, PDFName, PDFRef, PDFStream } from 'pdf-lib/cjs';
import { collectReachableRefs } from '../collectReachableRefs';
import { resolveObject } from '../objects';
import type { PdfDocument, PdfJob } from '../PdfDocument';
import { getStreamBody } from '../streams/LazyStream';
import { serializeEntries, serializeObject, type Serialization } from '../writer/serializeObject';

export interface IndirectStream {
  ref: PDFRef;
  stream: PDFStream;
}

type StreamGroup = [IndirectStream, ...IndirectStream[]];

// Smaller streams are mostly form field appearances, which some readers edit in place and so must not share.
const MIN_SHARED_LENGTH = 1024;
// Forms become equal once their images are shared, and images once their masks and colour profiles are.
const ROUND_COUNT = 3;

/** Formats an alias as its target, and an indirect array, such as a colour space, as its items. */
function createKeySerialization({ context }: PdfDocument): Serialization {
  const formatTarget = (ref: PDFRef): string => {
    const target = context.lookup(ref);
    return (target instanceof PDFRef ? target : ref).toString();
  };
  return {
    formatRef(ref) {
      const object = resolveObject(context, ref);
      return object instanceof PDFArray
        ? serializeObject(object, { formatRef: formatTarget })
        : formatTarget(ref);
    },
  };
}

async function hashBody({ services, checkpoint }: PdfJob, stream: PDFStream): Promise<string> {
  let hash = '';
  for (const chunk of getStreamBody(stream).readChunks()) {
    hash += services.pdfCrypto.computeHash('sha256', chunk).join();
    await checkpoint.yieldIfDue();
  }
  return hash;
}

/** Returns the groups of two or more streams with the same key. A stream without a key is in none. */
async function groupStreams(
  { checkpoint }: PdfJob,
  streams: IndirectStream[],
  getKey: (stream: PDFStream) => string | undefined | Promise<string>,
): Promise<StreamGroup[]> {
  const groups = new Map<string, StreamGroup>();
  for (const indirectStream of streams) {
    await checkpoint.yieldIfDue();
    const key = await getKey(indirectStream.stream);
    if (key === undefined) continue;
    const group = groups.get(key);
    if (group) group.push(indirectStream);
    else groups.set(key, [indirectStream]);
  }
  return [...groups.values()].filter((group) => group.length > 1);
}

/** Makes each duplicate an alias of the first equal stream, and returns the duplicates. */
async function aliasDuplicates(
  job: PdfJob,
  pdf: PdfDocument,
  streams: IndirectStream[],
): Promise<Set<PDFRef>> {
  const sameLengthGroups = await groupStreams(job, streams, (stream) => {
    const { length } = getStreamBody(stream);
    return length >= MIN_SHARED_LENGTH ? `${length}` : undefined;
  });
  const sameBodyGroups = await groupStreams(job, sameLengthGroups.flat(), (stream) => hashBody(job, stream));
  const serialization = createKeySerialization(pdf);
  const getDictKey = ({ dict }: PDFStream): string => serializeEntries(dict, serialization, PDFName.Length);
  const duplicateRefs = new Set<PDFRef>();
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    for (const group of sameBodyGroups) {
      const remainingStreams = group.filter(({ ref }) => !duplicateRefs.has(ref));
      for (const [original, ...duplicates] of await groupStreams(job, remainingStreams, getDictKey)) {
        for (const { ref } of duplicates) {
          pdf.context.assign(ref, original.ref);
          duplicateRefs.add(ref);
        }
      }
    }
  }
  return duplicateRefs;
}

/** Merges equal streams into one and returns those that remain. */
export async function collectDistinctStreams(job: PdfJob, pdf: PdfDocument): Promise<IndirectStream[]> {
  const streams: IndirectStream[] = [];
  for (const ref of await collectReachableRefs(pdf, job.checkpoint)) {
    if (job.checkpoint.isDue()) await job.checkpoint.yieldIfDue();
    const stream = pdf.context.lookup(ref);
    if (stream instanceof PDFStream) streams.push({ ref, stream });
  }
  const duplicateRefs = await aliasDuplicates(job, pdf, streams);
  return streams.filter(({ ref }) => !duplicateRefs.has(ref));
}
