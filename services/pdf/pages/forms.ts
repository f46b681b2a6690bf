import { PDFBool, PDFHexString, type PDFDict, type PDFName, type PDFObject } from 'pdf-lib/cjs';
import { MAX_NESTING_DEPTH } from '../limits';
import {
  addMissingEntries,
  createArrayIfAny,
  getDict,
  getEntry,
  getItems,
  getName,
  getNumber,
  getText,
  getValue,
  isString,
  resolveDict,
  setEntry,
} from '../objects';
import { NAME_PATTERN_SOURCE, parseName } from '../reader/ObjectParser';
import { createLiteralString, encodeLatin1, getByteString } from '../strings';
import { listTreeNodes, type TreeNode } from '../trees';
import { getUniqueName, type Assembly } from './Assembly';
import type { DestinationMapper } from './destinations';

const NAME_PATTERN = new RegExp(NAME_PATTERN_SOURCE, 'g');

/** Returns the top-level field of each widget. Viewers show it even when /Fields omits it. */
function findWidgetRoots(annotations: Set<PDFDict>): PDFDict[] {
  const widgets = [...annotations].filter((annotation) => getName(annotation, 'Subtype') === 'Widget');
  return widgets.map((widget) => {
    let root = widget;
    for (let depth = 0; depth < MAX_NESTING_DEPTH && getDict(root, 'Parent'); depth++)
      root = getDict(root, 'Parent') ?? root;
    return root;
  });
}

/** Removes the fields that have lost all their widgets, and with them their values. */
function pruneFields({ context, edits }: Assembly, nodes: TreeNode[], annotations: Set<PDFDict>): void {
  for (const { entry, dict } of [...nodes].reverse()) {
    const kids = getItems(dict, 'Kids');
    const keptKids = kids.filter((kid) => resolveDict(context, kid));
    if (keptKids.length < kids.length) edits.setEntry(dict, 'Kids', context.obj(keptKids));
    const isWidget = getEntry(dict, 'Rect') ?? getEntry(dict, 'P');
    const isOrphan = kids.length > 0 ? keptKids.length === 0 : isWidget;
    if (isOrphan && !annotations.has(dict)) edits.removeObject(entry);
  }
}

/** Fields with equal names share one value, so a top-level name that an earlier source uses gets a suffix. */
function renameFields({ edits }: Assembly, nodes: TreeNode[], earlierNames: Set<string>): void {
  const namedNodes = new Set<TreeNode | undefined>();
  const fieldsByName = new Map<string, PDFDict[]>();
  for (const node of nodes) {
    const name = getText(node.dict, 'T');
    const hasNamedAncestor = namedNodes.has(node.parent);
    if (name !== undefined || hasNamedAncestor) namedNodes.add(node);
    if (name === undefined || hasNamedAncestor) continue;
    const fields = fieldsByName.get(name) ?? [];
    fields.push(node.dict);
    fieldsByName.set(name, fields);
  }
  const collisions = [...fieldsByName].filter(([name]) => earlierNames.has(name));
  for (const name of fieldsByName.keys()) earlierNames.add(name);
  for (const [name, fields] of collisions) {
    const uniqueName = getUniqueName(name, earlierNames);
    earlierNames.add(uniqueName);
    for (const field of fields) edits.setEntry(field, 'T', PDFHexString.fromText(uniqueName));
  }
}

/** Adds the default fonts of `form` to `outputFonts`. Returns the new names of those that collide. */
function mergeFonts(outputFonts: PDFDict, form: PDFDict | undefined): Map<PDFName, PDFName> {
  const { context } = outputFonts;
  const renamedFonts = new Map<PDFName, PDFName>();
  const getBaseFont = (font: PDFObject): string | undefined =>
    getName(resolveDict(context, font), 'BaseFont');
  for (const [name, font] of getDict(getDict(form, 'DR'), 'Font')?.entries() ?? []) {
    const earlierFont = outputFonts.get(name);
    if (earlierFont && getBaseFont(earlierFont) === getBaseFont(font)) continue;
    const uniqueName = parseName(
      getUniqueName(name.asString(), { has: (token) => outputFonts.has(parseName(token)) }),
    );
    outputFonts.set(uniqueName, font);
    if (uniqueName !== name) renamedFonts.set(name, uniqueName);
  }
  return renamedFonts;
}

/** Moves the form's text defaults to its top-level fields, since the output has one set of defaults. */
function preserveTextStyles(
  { edits }: Assembly,
  nodes: TreeNode[],
  form: PDFDict | undefined,
  renamedFonts: Map<PDFName, PDFName>,
): void {
  for (const { dict, parent } of nodes) {
    for (const key of parent ? [] : ['DA', 'Q'])
      edits.setEntry(dict, key, getEntry(dict, key) ?? getEntry(form, key));
    const appearance = getValue(dict, 'DA');
    if (renamedFonts.size === 0 || !isString(appearance)) continue;
    const text = getByteString(appearance).replace(
      NAME_PATTERN,
      (token) => renamedFonts.get(parseName(token))?.asString() ?? token,
    );
    edits.setEntry(dict, 'DA', createLiteralString(encodeLatin1(text)));
  }
}

/** Builds one interactive form from the fields that are on kept pages. */
export async function copyForms(assembly: Assembly, mappers: DestinationMapper[]): Promise<void> {
  const { context, checkpoint } = assembly;
  const forms = assembly.sources.flatMap(({ pdf }) => getDict(pdf.catalog, 'AcroForm') ?? []);
  const fieldNames = new Set<string>();
  const fonts = context.obj({});
  for (const mapper of mappers) {
    const { pdf, annotations } = mapper.source;
    const form = getDict(pdf.catalog, 'AcroForm');
    const nodes = await listTreeNodes(
      context,
      [...getItems(form, 'Fields'), ...findWidgetRoots(annotations)],
      checkpoint,
    );
    if (assembly.hasRemovedPages) pruneFields(assembly, nodes, annotations);
    await checkpoint.yieldIfDue();
    for (const { dict } of nodes) mapper.remapAdditionalActions(dict);
    renameFields(assembly, nodes, fieldNames);
    await checkpoint.yieldIfDue();
    const renamedFonts = mergeFonts(fonts, form);
    if (forms.length > 1) preserveTextStyles(assembly, nodes, form, renamedFonts);
  }
  if (forms.length === 0 || assembly.isReorderOnly) return;

  const getKeptFields = (key: string): PDFObject[] =>
    forms.flatMap((form) => getItems(form, key)).filter((field) => resolveDict(context, field));
  const resources = context.obj({ Font: fonts });
  for (const form of forms) {
    // The default resources can be the dictionary that the pages use.
    const defaults = getDict(form, 'DR');
    addMissingEntries(
      resources,
      assembly.hasRemovedPages ? context.obj({ Encoding: getEntry(defaults, 'Encoding') }) : defaults,
    );
  }
  // /XFA is left out: it describes the original pages and repeats every value.
  const outputForm = context.obj({
    Fields: getKeptFields('Fields'),
    CO: createArrayIfAny(context, getKeptFields('CO')),
    DR: resources,
    DA: getEntry(forms[0], 'DA'),
    Q: forms.length === 1 ? getEntry(forms[0], 'Q') : undefined,
    NeedAppearances: forms.some((form) => getValue(form, 'NeedAppearances') === PDFBool.True) || undefined,
    SigFlags: forms.reduce((flags, form) => flags | (getNumber(form, 'SigFlags') ?? 0), 0) || undefined,
  });
  setEntry(assembly.catalog, 'AcroForm', context.register(outputForm));
}
