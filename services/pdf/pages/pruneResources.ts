import { PDFDict, PDFStream, type PDFName, type PDFObject } from 'pdf-lib/cjs';
import { isCorruptFileError } from '../errors';
import { getDict, getOwnDict, getStream, resolveObject } from '../objects';
import type { Assembly, Source } from './Assembly';
import {
  getContentStreams,
  getResources,
  getResourceTables,
  listResources,
  readContentNames,
  RESOURCE_TYPES,
} from './resources';

// Decoding the content of a page takes about this many times as long as listing its resources.
const DECODING_COST_RATIO = 20;

/** False when no removed page lists the resource, which then stays without proof that it is used. */
type SharingTest = (entry: PDFObject) => boolean;

async function createSharingTest(
  assembly: Assembly,
  { keptPages, removedPages }: Source,
): Promise<SharingTest> {
  if (keptPages.length * DECODING_COST_RATIO < removedPages.length) return () => true;
  const sharedEntries = new Set((await listResources(assembly, removedPages)).map(({ entry }) => entry));
  return (entry) => sharedEntries.has(entry);
}

/** Finds the resources that removed pages list and kept pages do not use. */
class ResourcePruner {
  /** Pages and resources that the output draws. It grows while it is iterated. */
  readonly usedObjects = new Set<PDFObject>();
  private readonly assembly: Assembly;
  private readonly mayBeShared: SharingTest;
  private readonly usedEntries = new Set<PDFObject>();
  /** For each table, the shared entries that no content is yet known to use. */
  private readonly unprovenEntries = new Map<PDFDict, Map<PDFName, PDFObject>>();
  private readonly contentNames = new Map<PDFObject, PDFName[]>();

  constructor(assembly: Assembly, mayBeShared: SharingTest) {
    this.assembly = assembly;
    this.mayBeShared = mayBeShared;
  }

  markUsed(entry: PDFObject): void {
    if (this.usedEntries.has(entry)) return;
    this.usedEntries.add(entry);
    const object = resolveObject(this.assembly.context, entry);
    if (object) this.usedObjects.add(getSoftMaskGroup(object) ?? object);
  }

  /** Decoding content is slow, so it is skipped when the owner has no entry left to prove. */
  async markResourcesOf(owner: PDFObject): Promise<void> {
    const tables = getResourceTables(getOwnDict(owner));
    if (tables.filter((table) => this.hasUnprovenEntry(table)).length === 0) return;
    try {
      await this.markNamedResources(owner);
    } catch (error) {
      if (!isCorruptFileError(error)) throw error;
      // A viewer may decode more of a damaged stream than this engine does.
      for (const table of tables) for (const entry of table.values()) this.markUsed(entry);
    }
  }

  removeUnusedEntries(): void {
    for (const [table, entries] of this.unprovenEntries) {
      for (const [name, entry] of entries) {
        if (!this.usedEntries.has(entry)) this.assembly.edits.setEntry(table, name, undefined);
      }
    }
  }

  private hasUnprovenEntry(table: PDFDict): boolean {
    let entries = this.unprovenEntries.get(table);
    if (!entries) {
      this.unprovenEntries.set(table, (entries = table.asMap()));
      for (const entry of entries.values()) if (!this.mayBeShared(entry)) this.markUsed(entry);
    }
    for (const [name, entry] of entries) {
      if (!this.usedEntries.has(entry)) return true;
      entries.delete(name);
    }
    return false;
  }

  /** A form looks up a name that its own resources lack in those of `owner`, so nested content is read too. */
  private async markNamedResources(owner: PDFObject): Promise<void> {
    const ownerResources = getResources(getOwnDict(owner));
    const drawnObjects = new Set([owner]);
    for (const drawnObject of drawnObjects) {
      const names = await this.getContentNames(drawnObject);
      for (const type of names.length > 0 ? RESOURCE_TYPES : []) {
        const ownTable = getDict(getResources(getOwnDict(drawnObject)), type);
        const ownerTable = getDict(ownerResources, type);
        for (const name of ownTable || ownerTable ? names : []) {
          const entry = ownTable?.get(name) ?? ownerTable?.get(name);
          const object = resolveObject(this.assembly.context, entry);
          if (entry) this.markUsed(entry);
          if (object) drawnObjects.add(getSoftMaskGroup(object) ?? object);
        }
      }
    }
  }

  private async getContentNames(object: PDFObject): Promise<PDFName[]> {
    const names =
      this.contentNames.get(object) ??
      (await readContentNames(getContentStreams(object), this.assembly.checkpoint));
    this.contentNames.set(object, names);
    return names;
  }
}

function getSoftMaskGroup(graphicsState: PDFObject): PDFStream | undefined {
  return getStream(getDict(getOwnDict(graphicsState), 'SMask'), 'G');
}

function getAppearanceStreams(annotation: PDFDict): PDFStream[] {
  const resolveValues = (dict: PDFDict | undefined): (PDFObject | undefined)[] =>
    dict?.values().map((value) => resolveObject(annotation.context, value)) ?? [];
  return resolveValues(getDict(annotation, 'AP'))
    .flatMap((appearance) => (appearance instanceof PDFDict ? resolveValues(appearance) : appearance))
    .filter((appearance) => appearance instanceof PDFStream);
}

/** Pages often share one /Resources dictionary, which would carry the images of removed pages into the output. */
export async function pruneResources(assembly: Assembly, source: Source): Promise<void> {
  const { checkpoint } = assembly;
  const pruner = new ResourcePruner(assembly, await createSharingTest(assembly, source));
  for (const { dict } of source.keptPages) pruner.markUsed(dict);
  for (const annotation of source.annotations) {
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
    if (getDict(annotation, 'AP'))
      for (const stream of getAppearanceStreams(annotation)) pruner.markUsed(stream);
  }
  for (const owner of pruner.usedObjects) {
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
    await pruner.markResourcesOf(owner);
  }
  pruner.removeUnusedEntries();
}
