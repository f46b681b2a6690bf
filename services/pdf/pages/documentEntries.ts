import type { PDFDict, PDFObject } from 'pdf-lib/cjs';
import { isCorruptFileError } from '../errors';
import { createArrayIfAny, getArray, getDict, getEntry, getItems, getStream, setEntry } from '../objects';
import { decodeStream } from '../streams/decodeStream';
import { decodeLatin1, encodeLatin1 } from '../strings';
import { buildTree, NAME_TREE, readTree } from '../trees';
import { getUniqueName, type Assembly } from './Assembly';
import type { DestinationMapper } from './destinations';

/** Entries that hold only for the original pages: signatures, private editing data, and XFA or portfolio views. */
const WHOLE_DOCUMENT_KEYS = [
  'Perms',
  'DSS',
  'Legal',
  'PieceInfo',
  'SpiderInfo',
  'DPartRoot',
  'NeedsRendering',
  'Collection',
];
/** The name trees that do not list pages or their content. */
const DOCUMENT_NAME_TREES = ['EmbeddedFiles', 'JavaScript', 'AP', 'Renditions', 'AlternatePresentations'];
const PAGE_NAME_TREES = ['Pages', 'Templates', 'IDS', 'URLS'];
/** Entries that later inputs supply when the first has none. */
const FALLBACK_KEYS = ['MarkInfo', 'Lang', 'OutputIntents', 'URI'];
const XMP_THUMBNAILS_PATTERN = /<(x[am]p:(?:Thumbnails|PageInfo))>[^]*?(?:<\/\1>|$)/g;

/** Combines attachments and the other name trees, renaming collisions. */
export async function copyNameTrees(assembly: Assembly, outputNames: PDFDict): Promise<void> {
  const { context, sources, checkpoint } = assembly;
  for (const treeKey of assembly.hasRemovedPages
    ? DOCUMENT_NAME_TREES
    : [...DOCUMENT_NAME_TREES, ...PAGE_NAME_TREES]) {
    const values = new Map<string, PDFObject>();
    for (const { pdf } of sources) {
      for (const [key, value] of await readTree(
        NAME_TREE,
        getDict(pdf.catalog, 'Names'),
        treeKey,
        checkpoint,
      )) {
        values.set(getUniqueName(key, values), value);
      }
    }
    setEntry(outputNames, treeKey, await buildTree(NAME_TREE, context, values, checkpoint));
  }
  setEntry(assembly.catalog, 'Names', outputNames.keys().length > 0 ? outputNames : undefined);
}

/** Some authoring programs put pictures of the pages in the XMP metadata. */
function removeXmpThumbnails({ context, catalog }: Assembly): void {
  const metadata = getStream(catalog, 'Metadata');
  if (!metadata) return;
  try {
    const xml = decodeLatin1(decodeStream(metadata));
    const cleanXml = xml.replace(XMP_THUMBNAILS_PATTERN, '');
    if (cleanXml.length === xml.length) return;
    const stream = context.stream(encodeLatin1(cleanXml), { Type: 'Metadata', Subtype: 'XML' });
    setEntry(catalog, 'Metadata', context.register(stream));
  } catch (error) {
    if (!isCorruptFileError(error)) throw error;
    setEntry(catalog, 'Metadata', undefined);
  }
}

/** Adjusts the entries that the output's catalog took from the first source, whose mapper is `firstMapper`. */
export function updateDocumentEntries(assembly: Assembly, firstMapper: DestinationMapper): void {
  const { context, catalog, sources, edits } = assembly;
  if (getArray(catalog, 'OpenAction')) firstMapper.remapDestination(catalog, 'OpenAction');
  else firstMapper.remapAction(catalog, 'OpenAction');
  firstMapper.remapAdditionalActions(catalog);
  if (assembly.isReorderOnly) return;

  for (const key of WHOLE_DOCUMENT_KEYS) setEntry(catalog, key, undefined);
  for (const key of FALLBACK_KEYS) {
    setEntry(catalog, key, sources.map(({ pdf }) => getEntry(pdf.catalog, key)).find(Boolean));
  }
  setEntry(
    catalog,
    'AF',
    createArrayIfAny(
      context,
      sources.flatMap(({ pdf }) => getItems(pdf.catalog, 'AF')),
    ),
  );
  if (!assembly.hasRemovedPages) return;
  removeXmpThumbnails(assembly);
  for (const { keptPages } of sources)
    for (const { dict } of keptPages) edits.setEntry(dict, 'PieceInfo', undefined);
}
