import { PDFDict, PDFStream, type PDFName, type PDFObject } from 'pdf-lib/cjs';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { getDict, getEntry, getName, getOneOrMany, getOwnDict, resolveObject } from '../objects';
import { getInheritedValue, type PdfPage } from '../pageTree';
import { NAME_PATTERN_SOURCE, parseName } from '../reader/ObjectParser';
import { decodeStreamChunks } from '../streams/decodeStream';
import { decodeLatin1 } from '../strings';
import { listTreeNodes } from '../trees';
import type { Assembly } from './Assembly';

/** The resource types that can hold text or pictures. */
export const RESOURCE_TYPES = ['XObject', 'Font', 'Pattern', 'Shading', 'ExtGState', 'Properties'];

const NAME_PATTERN = new RegExp(NAME_PATTERN_SOURCE, 'g');
const MAX_NAME_LENGTH = 512;

/** Returns the /Resources of a page, form, tiling pattern or Type 3 font. */
export function getResources(owner: PDFDict | undefined): PDFDict | undefined {
  const resources = owner && getInheritedValue(owner, 'Resources');
  return resources instanceof PDFDict ? resources : undefined;
}

/** Returns the dictionaries that map the resource names of `owner` to resources, one for each type. */
export function getResourceTables(owner: PDFDict | undefined): PDFDict[] {
  const resources = getResources(owner);
  const tables: PDFDict[] = [];
  for (const type of resources ? RESOURCE_TYPES : []) {
    const table = getDict(resources, type);
    if (table) tables.push(table);
  }
  return tables;
}

/** Lists the pages and every resource that they can reach. Each table is read once, however many pages share it. */
export async function listResources(
  { context, checkpoint }: Assembly,
  pages: PdfPage[],
): Promise<{ entry: PDFObject; dict: PDFDict }[]> {
  const visitedTables = new Set<PDFDict>();
  function getChildren(owner: PDFDict): PDFObject[] {
    const softMaskGroup = getEntry(getDict(owner, 'SMask'), 'G');
    let children = softMaskGroup ? [softMaskGroup] : [];
    for (const table of getResourceTables(owner)) {
      if (!visitedTables.has(table)) children = children.concat(table.values());
      visitedTables.add(table);
    }
    return children;
  }
  return listTreeNodes(
    context,
    pages.map((page) => page.dict),
    checkpoint,
    getChildren,
  );
}

/** Returns the content streams that run when `object` is drawn; none for an image or an ordinary font. */
export function getContentStreams(object: PDFObject | undefined): PDFStream[] {
  const dict = getOwnDict(object);
  if (!dict || getName(dict, 'Subtype') === 'Image') return [];
  if (object instanceof PDFStream) return [object];
  const entries = getDict(dict, 'CharProcs')?.values() ?? getOneOrMany(dict, 'Contents');
  return entries
    .map((entry) => resolveObject(dict.context, entry))
    .filter((value) => value instanceof PDFStream);
}

/** Returns every name in the streams. Strings are not parsed, so the result may have extra names but lacks none. */
export async function readContentNames(streams: PDFStream[], checkpoint: Checkpoint): Promise<PDFName[]> {
  const tokens = new Set<string>();
  for (const stream of streams) {
    let unfinishedToken = '';
    for (const chunk of decodeStreamChunks(stream)) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      const text = unfinishedToken + decodeLatin1(chunk);
      const matches = text.match(NAME_PATTERN) ?? [];
      const lastToken = matches[matches.length - 1] ?? '';
      // A name at the end of a chunk may continue in the next one.
      unfinishedToken = text.endsWith(lastToken) ? (matches.pop() ?? '').slice(0, MAX_NAME_LENGTH) : '';
      for (const token of matches) tokens.add(token);
    }
    if (unfinishedToken) tokens.add(unfinishedToken);
  }
  return [...tokens].map(parseName);
}
