import { PDFArray, PDFDict, PDFName, PDFNumber, type PDFObject } from 'pdf-lib/cjs';
import {
  getDict,
  getEntry,
  getName,
  getOneOrMany,
  getValue,
  isString,
  resolveDict,
  resolveObject,
  setEntry,
} from '../objects';
import { getByteString } from '../strings';
import { buildTree, NAME_TREE, readTree } from '../trees';
import { getUniqueName, type Assembly, type Source } from './Assembly';

function createName(key: string): PDFName {
  return PDFName.of(key.replace(/#/g, '#23'));
}

/** Rewrites the destinations of one source for the output. */
export class DestinationMapper {
  readonly source: Source;
  /** The output key of each named destination on a kept page. */
  readonly outputKeys = new Map<string, string>();
  private readonly assembly: Assembly;
  private readonly actionLiveness = new Map<PDFDict, boolean>();

  constructor(assembly: Assembly, source: Source) {
    this.assembly = assembly;
    this.source = source;
  }

  /** Maps a destination array, or a dictionary with one in /D. Returns undefined when its page is not kept. */
  mapExplicitDestination(entry: PDFObject | undefined): PDFObject | undefined {
    const { context } = this.assembly;
    const value = resolveObject(context, entry);
    const array = value instanceof PDFDict ? getValue(value, 'D') : value;
    if (!(array instanceof PDFArray)) return undefined;
    const { outputIndexes, pages } = this.source;
    const page = array.get(0);
    if (!(page instanceof PDFNumber)) return outputIndexes.has(page) ? entry : undefined;
    // A page index is not valid here, but viewers accept it.
    const outputIndex = outputIndexes.get(pages[page.asNumber()]?.ref);
    return outputIndex === undefined ? undefined : context.obj([outputIndex, ...array.asArray().slice(1)]);
  }

  /** Remaps the destination in `key`. Deletes it and returns false when its page is not kept. */
  remapDestination(owner: PDFDict, key: string): boolean {
    const destination = this.mapDestination(getEntry(owner, key));
    this.assembly.edits.setEntry(owner, key, destination);
    return destination !== undefined;
  }

  /** Remaps the action in `key` and its /Next chain. Deletes it and returns false when nothing of it is left. */
  remapAction(owner: PDFDict, key: string): boolean {
    const firstAction = getDict(owner, key);
    if (!firstAction) return true;
    const pendingActions = [firstAction];
    for (let action = pendingActions.pop(); action; action = pendingActions.pop()) {
      // Several owners can share an action, and a key must be renamed only once.
      if (this.actionLiveness.has(action)) continue;
      const nextEntries = getOneOrMany(action, 'Next');
      const isLive = getName(action, 'S') !== 'GoTo' || this.remapDestination(action, 'D');
      this.actionLiveness.set(action, isLive || nextEntries.length > 0);
      for (const entry of nextEntries) {
        const nextAction = resolveDict(owner.context, entry);
        if (nextAction) pendingActions.push(nextAction);
      }
    }
    if (this.actionLiveness.get(firstAction)) return true;
    this.assembly.edits.setEntry(owner, key, undefined);
    return false;
  }

  /** Remaps the target of a link or bookmark. Returns false when that was a page that is not kept. */
  remapTarget(owner: PDFDict): boolean {
    if (!getEntry(owner, 'Dest')) return this.remapAction(owner, 'A');
    const hasLiveAction = getEntry(owner, 'A') !== undefined && this.remapAction(owner, 'A');
    return this.remapDestination(owner, 'Dest') || hasLiveAction;
  }

  remapAdditionalActions(owner: PDFDict): void {
    const actions = getDict(owner, 'AA');
    if (actions) for (const key of actions.keys()) this.remapAction(actions, key.decodeText());
  }

  private mapDestination(entry: PDFObject | undefined): PDFObject | undefined {
    const value = resolveObject(this.assembly.context, entry);
    if (!(value instanceof PDFName) && !isString(value)) return this.mapExplicitDestination(entry);
    const key = value instanceof PDFName ? value.decodeText() : getByteString(value);
    const outputKey = this.outputKeys.get(key);
    if (outputKey === undefined) return undefined;
    if (outputKey === key) return entry;
    return value instanceof PDFName ? createName(outputKey) : NAME_TREE.encodeKey(outputKey);
  }
}

/** Keeps the named destinations of kept pages, renaming collisions. Returns a mapper for each source. */
export async function copyNamedDestinations(
  assembly: Assembly,
  outputNames: PDFDict,
): Promise<DestinationMapper[]> {
  const { context, checkpoint } = assembly;
  const usedKeys = new Set<string>();
  // PDF 1.1 keeps destinations in a dictionary of the catalog; later versions use a name tree.
  const dictDestinations = context.obj({});
  const treeDestinations = new Map<string, PDFObject>();

  function addDestination(mapper: DestinationMapper, key: string, entry: PDFObject, isInTree: boolean): void {
    const destination = mapper.mapExplicitDestination(entry);
    if (!destination) return;
    const outputKey = mapper.outputKeys.get(key) ?? getUniqueName(key, usedKeys);
    usedKeys.add(outputKey);
    mapper.outputKeys.set(key, outputKey);
    if (isInTree) treeDestinations.set(outputKey, destination);
    else dictDestinations.set(createName(outputKey), destination);
  }

  const mappers = assembly.sources.map((source) => new DestinationMapper(assembly, source));
  for (const mapper of mappers) {
    const { catalog } = mapper.source.pdf;
    for (const [name, entry] of getDict(catalog, 'Dests')?.entries() ?? []) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      addDestination(mapper, name.decodeText(), entry, false);
    }
    for (const [key, entry] of await readTree(NAME_TREE, getDict(catalog, 'Names'), 'Dests', checkpoint)) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      addDestination(mapper, key, entry, true);
    }
  }
  setEntry(
    assembly.catalog,
    'Dests',
    dictDestinations.keys().length > 0 ? context.register(dictDestinations) : undefined,
  );
  setEntry(outputNames, 'Dests', await buildTree(NAME_TREE, context, treeDestinations, checkpoint));
  return mappers;
}
