import { PDFArray, PDFNumber, PDFRef, type PDFDict, type PDFObject } from 'pdf-lib/cjs';
import {
  addMissingEntries,
  createArrayIfAny,
  getDict,
  getEntry,
  getItems,
  getName,
  getNumber,
  getOneOrMany,
  getOwnDict,
  getValue,
  resolveDict,
  resolveObject,
  setEntry,
} from '../objects';
import { buildTree, NAME_TREE, NUMBER_TREE, readTree } from '../trees';
import { isAnnotation } from './annotations';
import type { Assembly, Source } from './Assembly';
import { listResources } from './resources';

/** These entries restate the content of an element, including any part on a removed page. */
const TEXT_KEYS = ['ActualText', 'Alt', 'E', 'T'];

export function isStructureElement(dict: PDFDict): boolean {
  return getEntry(dict, 'P') instanceof PDFRef && !!getName(dict, 'S') && !!getEntry(getDict(dict, 'P'), 'K');
}

function getNextKey(parentTree: Map<number, PDFObject>): number {
  return [...parentTree.keys()].reduce((nextKey, key) => Math.max(nextKey, key + 1), 0);
}

/**
 * Adds the kept pages, annotations and XObjects to `parentTree`, and returns the values it adds. Their keys are
 * shifted past those of earlier sources, so the objects of the first source are unchanged.
 */
async function renumberParents(
  assembly: Assembly,
  { pdf, keptPages, annotations }: Source,
  parentTree: Map<number, PDFObject>,
): Promise<PDFObject[]> {
  const { context, edits, checkpoint } = assembly;
  const sourceTree = await readTree(
    NUMBER_TREE,
    getDict(pdf.catalog, 'StructTreeRoot'),
    'ParentTree',
    checkpoint,
  );
  const resources = await listResources(assembly, keptPages);
  const keyOffset = getNextKey(parentTree);
  const values: PDFObject[] = [];
  for (const owner of [...resources.map(({ dict }) => dict), ...annotations]) {
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
    const key = getEntry(owner, 'StructParents') ? 'StructParents' : 'StructParent';
    const sourceKey = getNumber(owner, key) ?? -1;
    const value = sourceKey >= 0 ? sourceTree.get(sourceKey) : undefined;
    edits.setEntry(owner, key, value && context.obj(keyOffset + sourceKey));
    if (!value) continue;
    parentTree.set(keyOffset + sourceKey, value);
    values.push(value);
  }
  return values;
}

/** Works up from the kept content, so the elements of removed pages are never read. */
async function findKeptElements(
  { context, checkpoint }: Assembly,
  parentValues: PDFObject[],
): Promise<Map<PDFObject, PDFDict>> {
  const elements = new Map<PDFObject, PDFDict>();
  for (const parentValue of parentValues) {
    const value = resolveObject(context, parentValue);
    for (const firstEntry of value instanceof PDFArray ? value.asArray() : [parentValue]) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      for (let entry: PDFObject | undefined = firstEntry; entry && !elements.has(entry);) {
        const element = resolveDict(context, entry);
        if (!element || !getName(element, 'S')) break;
        elements.set(entry, element);
        entry = getEntry(element, 'P');
      }
    }
  }
  return elements;
}

async function pruneElements(
  { context, edits, checkpoint }: Assembly,
  source: Source,
  elements: Map<PDFObject, PDFDict>,
): Promise<void> {
  const isPageKept = (page: PDFObject | undefined): boolean => !page || source.outputIndexes.has(page);

  function isKidKept(kid: PDFObject, parent: PDFDict): boolean {
    if (elements.has(kid)) return true;
    if (kid instanceof PDFNumber) return isPageKept(getEntry(parent, 'Pg'));
    const dict = resolveDict(context, kid);
    if (!dict) return false;
    const object = getOwnDict(getValue(dict, 'Obj'));
    if (object && isAnnotation(object)) return source.annotations.has(object);
    if (object || getEntry(dict, 'MCID')) return isPageKept(getEntry(dict, 'Pg') ?? getEntry(parent, 'Pg'));
    // An empty cell has no content to find it by, but it keeps the columns of its row aligned.
    const isEmptyCell =
      getName(parent, 'S') === 'TR' && !!getName(dict, 'S') && getOneOrMany(dict, 'K').length === 0;
    if (isEmptyCell) elements.set(kid, dict);
    return isEmptyCell;
  }

  for (const element of elements.values()) {
    const kids = getOneOrMany(element, 'K');
    const keptKids: PDFObject[] = [];
    for (const kid of kids) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      if (isKidKept(kid, element)) keptKids.push(kid);
    }
    if (keptKids.length === kids.length) continue;
    edits.setEntry(element, 'K', context.obj(keptKids));
    for (const key of TEXT_KEYS) edits.setEntry(element, key, undefined);
  }
}

/** Combines the accessibility tags of the sources. Returns the kept elements when pages are removed. */
export async function copyStructureTrees(assembly: Assembly): Promise<PDFDict[]> {
  const { context, edits, checkpoint } = assembly;
  const isTagged = assembly.sources.some(({ pdf }) => getDict(pdf.catalog, 'StructTreeRoot'));
  if (!isTagged || assembly.isReorderOnly) return [];
  const roleMap = context.obj({});
  const classMap = context.obj({});
  const root = context.obj({ Type: 'StructTreeRoot', RoleMap: roleMap, ClassMap: classMap });
  const rootRef = context.register(root);
  const parentTree = new Map<number, PDFObject>();
  const idTree = new Map<string, PDFObject>();
  let topElements: PDFObject[] = [];
  let namespaces: PDFObject[] = [];
  let keptElements: PDFDict[] = [];

  for (const source of assembly.sources) {
    const sourceRoot = getDict(source.pdf.catalog, 'StructTreeRoot');
    const parentValues = await renumberParents(assembly, source, parentTree);
    const elements = assembly.hasRemovedPages ? await findKeptElements(assembly, parentValues) : undefined;
    if (elements) await pruneElements(assembly, source, elements);
    const isKept = (entry: PDFObject): boolean => !elements || elements.has(entry);
    keptElements = keptElements.concat([...(elements?.values() ?? [])]);
    topElements = topElements.concat(getOneOrMany(sourceRoot, 'K').filter(isKept));
    namespaces = namespaces.concat(getItems(sourceRoot, 'Namespaces'));
    for (const [id, entry] of await readTree(NAME_TREE, sourceRoot, 'IDTree', checkpoint)) {
      if (isKept(entry) && !idTree.has(id)) idTree.set(id, entry);
    }
    addMissingEntries(roleMap, getDict(sourceRoot, 'RoleMap'));
    addMissingEntries(classMap, getDict(sourceRoot, 'ClassMap'));
    edits.replaceObject(getEntry(source.pdf.catalog, 'StructTreeRoot'), rootRef);
  }
  setEntry(root, 'K', context.obj(topElements));
  setEntry(root, 'Namespaces', createArrayIfAny(context, namespaces));
  setEntry(root, 'ParentTree', await buildTree(NUMBER_TREE, context, parentTree, checkpoint));
  setEntry(root, 'ParentTreeNextKey', context.obj(getNextKey(parentTree)));
  setEntry(root, 'IDTree', await buildTree(NAME_TREE, context, idTree, checkpoint));
  setEntry(assembly.catalog, 'StructTreeRoot', rootRef);
  return keptElements;
}
