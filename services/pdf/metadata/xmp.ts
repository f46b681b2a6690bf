import { DOMParser, XMLSerializer } from '@xmldom/xmldom';
import type { MetadataField } from './PdfMetadata';

const NAMESPACES = {
  rdf: 'http://www.w3.org/1999/02/22-rdf-syntax-ns#',
  dc: 'http://purl.org/dc/elements/1.1/',
  pdf: 'http://ns.adobe.com/pdf/1.3/',
  xmp: 'http://ns.adobe.com/xap/1.0/',
};

interface XmpProperty {
  prefix: keyof typeof NAMESPACES;
  name: string;
  /** The kind of RDF array that holds the value; omitted for plain text. */
  container?: 'Alt' | 'Seq' | 'Bag';
}

/** `current` properties are written. `legacy` ones, from older producers, are only read and removed. */
const PROPERTIES: Record<MetadataField, { current: XmpProperty[]; legacy: XmpProperty[] }> = {
  title: {
    current: [{ prefix: 'dc', name: 'title', container: 'Alt' }],
    legacy: [
      { prefix: 'pdf', name: 'Title' },
      { prefix: 'xmp', name: 'Title' },
    ],
  },
  author: {
    current: [{ prefix: 'dc', name: 'creator', container: 'Seq' }],
    legacy: [
      { prefix: 'pdf', name: 'Author' },
      { prefix: 'xmp', name: 'Author' },
    ],
  },
  subject: {
    current: [{ prefix: 'dc', name: 'description', container: 'Alt' }],
    legacy: [
      { prefix: 'pdf', name: 'Subject' },
      { prefix: 'xmp', name: 'Description' },
    ],
  },
  keywords: {
    current: [
      { prefix: 'pdf', name: 'Keywords' },
      { prefix: 'dc', name: 'subject', container: 'Bag' },
    ],
    legacy: [{ prefix: 'xmp', name: 'Keywords' }],
  },
};

const EMPTY_PACKET = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="${NAMESPACES.rdf}"/></x:xmpmeta>`;
const PACKET_HEADER = '<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>';
const PACKET_TRAILER = '<?xpacket end="w"?>';

/** The `rdf:RDF` element of a packet. */
export type XmpRoot = Element;

function findElements(parent: Document | Element, namespace: string, name: string): Element[] {
  return Array.from(parent.getElementsByTagNameNS(namespace, name));
}

function rejectXml(message: string): never {
  throw new SyntaxError(message);
}

/** Returns undefined when `xml` is malformed or is not XMP. */
function findRoot(xml: string): XmpRoot | undefined {
  try {
    const errorHandler = { warning: rejectXml, error: rejectXml, fatalError: rejectXml };
    // Some producers use the usual prefixes without declaring them.
    const options = { errorHandler, xmlns: { ...NAMESPACES } };
    const parser = new DOMParser(options);
    return findElements(parser.parseFromString(xml, 'text/xml'), NAMESPACES.rdf, 'RDF')[0];
  } catch {
    return undefined;
  }
}

/** A malformed packet gives an empty one, because its values could be neither read nor removed reliably. */
export function parseXmp(xml: string): XmpRoot {
  return findRoot(xml) ?? findRoot(EMPTY_PACKET) ?? rejectXml('EMPTY_PACKET is malformed');
}

export function serializeXmp(root: XmpRoot): string {
  const xml = new XMLSerializer().serializeToString(root.ownerDocument.documentElement);
  return [PACKET_HEADER, xml, PACKET_TRAILER].join('\n');
}

/** Nested descriptions are about other documents, such as placed images. */
function getDescriptions(root: XmpRoot): Element[] {
  return findElements(root, NAMESPACES.rdf, 'Description').filter(({ parentNode }) => parentNode === root);
}

function readProperty(description: Element, { prefix, name, container }: XmpProperty): string {
  const element = findElements(description, NAMESPACES[prefix], name).find(
    ({ parentNode }) => parentNode === description,
  );
  if (!element) return description.getAttributeNS(NAMESPACES[prefix], name) ?? '';
  const items = findElements(element, NAMESPACES.rdf, 'li').map(({ textContent }) => textContent);
  if (items.length === 0) return element.textContent ?? '';
  // The first item of an Alt is its default language.
  return container === 'Alt' ? (items[0] ?? '') : items.join(', ');
}

export function getXmpField(root: XmpRoot, field: MetadataField): string {
  const { current, legacy } = PROPERTIES[field];
  const descriptions = getDescriptions(root);
  const values = [...current, ...legacy].flatMap((property) =>
    descriptions.map((description) => readProperty(description, property).trim()),
  );
  return values.find(Boolean) ?? '';
}

/** Removes nested copies too: design tools repeat a document's own values in its history. */
function removeProperty(root: XmpRoot, { prefix, name }: XmpProperty): void {
  for (const element of findElements(root, NAMESPACES[prefix], name))
    element.parentNode?.removeChild(element);
  for (const description of findElements(root, NAMESPACES.rdf, 'Description')) {
    const attribute = description.getAttributeNodeNS(NAMESPACES[prefix], name);
    if (attribute) description.removeAttributeNode(attribute);
  }
}

function appendElement(parent: Element, prefix: XmpProperty['prefix'], name: string, text = ''): Element {
  const element = parent.ownerDocument.createElementNS(NAMESPACES[prefix], `${prefix}:${name}`);
  element.textContent = text;
  return parent.appendChild(element);
}

function appendProperty(description: Element, { prefix, name, container }: XmpProperty, value: string): void {
  const element = appendElement(description, prefix, name, container ? '' : value);
  if (!container) return;
  const list = appendElement(element, 'rdf', container);
  const texts = container === 'Bag' ? value.split(/[,;]/).map((text) => text.trim()) : [value];
  for (const text of texts.filter(Boolean)) {
    const item = appendElement(list, 'rdf', 'li', text);
    if (container === 'Alt') item.setAttribute('xml:lang', 'x-default');
  }
}

function createDescription(root: XmpRoot): Element {
  const description = appendElement(root, 'rdf', 'Description');
  description.setAttributeNS(NAMESPACES.rdf, 'rdf:about', '');
  return description;
}

/** An empty `value` removes the field. */
export function setXmpField(root: XmpRoot, field: MetadataField, value: string): void {
  const { current, legacy } = PROPERTIES[field];
  for (const property of [...current, ...legacy]) removeProperty(root, property);
  if (!value) return;
  const description = getDescriptions(root)[0] ?? createDescription(root);
  for (const property of current) appendProperty(description, property, value);
}
