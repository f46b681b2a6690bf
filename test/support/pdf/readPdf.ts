import { PDF, PdfRef, PdfStream, type PdfObject } from '@libpdf/core';
import { toText } from './buildPdf';

/**
 * A PDF value with its references resolved: a dictionary is an object, a name is "/Name", a string is its text,
 * and a stream is its dictionary with the decoded bytes in `data`.
 */
export interface PdfValue {
  [key: string]: PdfValue;
}

export interface ParsedPdf {
  catalog: PdfValue;
  pages: PdfValue[];
  pageTexts: string[];
  /** Every name, string and decoded stream in the file, reachable or not. */
  allText: string;
  isEncrypted: boolean;
}

/** Reads a PDF with @libpdf/core, which shares no code with the engine. Rejects a file that needs repair. */
export async function readPdf(bytes: Uint8Array, password?: string): Promise<ParsedPdf> {
  const pdf = await PDF.load(bytes, { credentials: password });
  if (pdf.recoveredViaBruteForce) throw new Error('the cross-reference data is invalid');
  const containers = new Map<PdfObject, object>();
  const texts: string[] = [];
  // @libpdf/core would try to decrypt the strings of the encryption dictionary.
  const encryptNumber = Number(/\/Encrypt (\d+)/.exec(toText(bytes))?.[1]);

  function recordText(text: string): string {
    texts.push(text);
    return text;
  }

  function convertObject(object: PdfObject | null): unknown {
    if (!object || object.type === 'null') return null;
    if (object.type === 'ref')
      return object.objectNumber === encryptNumber ? null : convertObject(pdf.getObject(object));
    if (object.type === 'name') return recordText(`/${object.value}`);
    if (object.type === 'string') return recordText(object.asString());
    if (object.type === 'number' || object.type === 'bool') return object.value;
    if (containers.has(object)) return containers.get(object);
    const container = object.type === 'array' ? [] : {};
    containers.set(object, container);
    const entries =
      object.type === 'array' ? [...object].entries() : [...object].map(([key, value]) => [key.value, value]);
    for (const [key, value] of entries) Reflect.set(container, key, convertObject(value));
    if (object instanceof PdfStream)
      Reflect.set(container, 'data', recordText(toText(object.getDecodedData())));
    return container;
  }

  const size = Math.max(...[...toText(bytes).matchAll(/\/Size (\d+)/g)].map((match) => Number(match[1])));

  for (let objectNumber = 1; objectNumber < size; objectNumber++) convertObject(PdfRef.of(objectNumber, 0));
  return {
    catalog: convertObject(pdf.getCatalog()) as PdfValue,
    pages: pdf.getPages().map((page) => convertObject(page.ref) as PdfValue),
    pageTexts: pdf.getPages().map((page) => page.extractText().text),
    allText: texts.join('\n'),
    isEncrypted: pdf.isEncrypted,
  };
}

/** Returns the 1-based number of the page that an explicit or named destination leads to, or 0. */
export function getTargetPageNumber({ catalog, pages }: ParsedPdf, destination: PdfValue | string): number {
  let target = destination;
  if (typeof destination === 'string') {
    const names = catalog.Names?.Dests?.Names;
    target = destination.startsWith('/')
      ? catalog.Dests[destination.slice(1)]
      : names[names.indexOf(destination) + 1];
  }
  return pages.indexOf((target.D ?? target)[0]) + 1;
}
