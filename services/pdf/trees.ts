import { PDFNumber, type PDFContext, type PDFDict, type PDFObject } from 'pdf-lib/cjs';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { getEntry, getItems, getOwnDict, isString, resolveObject } from './objects';
import { createLiteralString, encodeLatin1, getByteString } from './strings';

const MAX_LEAF_ENTRY_COUNT = 256;

export interface TreeNode {
  /** The node as its parent stores it; usually a reference. */
  entry: PDFObject;
  dict: PDFDict;
  parent: TreeNode | undefined;
}

/** Lists the nodes of a tree in preorder, without recursion. A node that repeats is skipped, which breaks cycles. */
export async function listTreeNodes(
  context: PDFContext,
  roots: PDFObject[],
  checkpoint: Checkpoint,
  getChildren = (dict: PDFDict): PDFObject[] => getItems(dict, 'Kids'),
): Promise<TreeNode[]> {
  const nodes: TreeNode[] = [];
  const visitedDicts = new Set<PDFDict>();
  const pendingNodes: { entry: PDFObject; parent?: TreeNode }[] = roots.map((entry) => ({ entry })).reverse();
  for (let pending = pendingNodes.pop(); pending; pending = pendingNodes.pop()) {
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
    const dict = getOwnDict(resolveObject(context, pending.entry));
    if (!dict || visitedDicts.has(dict)) continue;
    visitedDicts.add(dict);
    const node = { entry: pending.entry, dict, parent: pending.parent };
    nodes.push(node);
    for (const entry of getChildren(dict).reverse()) pendingNodes.push({ entry, parent: node });
  }
  return nodes;
}

/** The two kinds of key-value tree differ in the array that a leaf holds and in the type of their keys. */
export interface TreeKind<Key> {
  leafKey: 'Names' | 'Nums';
  decodeKey(object: PDFObject | undefined): Key | undefined;
  encodeKey(key: Key): PDFObject;
}

/** Its keys are byte strings, held as Latin-1 text. */
export const NAME_TREE: TreeKind<string> = {
  leafKey: 'Names',
  decodeKey: (object) => (isString(object) ? getByteString(object) : undefined),
  encodeKey: (key) => createLiteralString(encodeLatin1(key)),
};

export const NUMBER_TREE: TreeKind<number> = {
  leafKey: 'Nums',
  decodeKey: (object) => (object instanceof PDFNumber ? object.asNumber() : undefined),
  encodeKey: (key) => PDFNumber.of(key),
};

/** Returns the unresolved values of the tree in the entry `treeKey` of `owner`. */
export async function readTree<Key>(
  kind: TreeKind<Key>,
  owner: PDFDict | undefined,
  treeKey: string,
  checkpoint: Checkpoint,
): Promise<Map<Key, PDFObject>> {
  const values = new Map<Key, PDFObject>();
  const root = getEntry(owner, treeKey);
  if (!owner || !root) return values;
  for (const { dict } of await listTreeNodes(owner.context, [root], checkpoint)) {
    const items = getItems(dict, kind.leafKey);
    for (let index = 0; index < items.length; index += 2) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      const key = kind.decodeKey(resolveObject(owner.context, items[index]));
      const value = items[index + 1];
      if (key !== undefined && value) values.set(key, value);
    }
  }
  return values;
}

/** Returns the root of a new tree, or undefined when `values` is empty. */
export async function buildTree<Key extends string | number>(
  kind: TreeKind<Key>,
  context: PDFContext,
  values: Map<Key, PDFObject>,
  checkpoint: Checkpoint,
): Promise<PDFObject | undefined> {
  if (values.size === 0) return undefined;
  const keys = [...values.keys()].sort((first, second) => (first < second ? -1 : 1));
  const leafRefs: PDFObject[] = [];
  for (let index = 0; index < keys.length; index += MAX_LEAF_ENTRY_COUNT) {
    await checkpoint.yieldIfDue();
    const items = keys
      .slice(index, index + MAX_LEAF_ENTRY_COUNT)
      .flatMap((key) => [kind.encodeKey(key), values.get(key)]);
    if (keys.length <= MAX_LEAF_ENTRY_COUNT) return context.register(context.obj({ [kind.leafKey]: items }));
    const limits = [items[0], items[items.length - 2]];
    leafRefs.push(context.register(context.obj({ Limits: limits, [kind.leafKey]: items })));
  }
  return context.register(context.obj({ Kids: leafRefs }));
}
