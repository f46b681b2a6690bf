import { strFromU8, strToU8 } from 'fflate';
import { PDFDict, PDFHexString, PDFRef } from 'pdf-lib/cjs';
import { JobError } from '@/services/jobs/JobError';
import { getDict, getEntry, getStream, getText, setEntry } from '../objects';
import type { PdfDocument } from '../PdfDocument';
import { METADATA_FIELDS, type MetadataField, type PdfMetadata } from './PdfMetadata';
import { getXmpField, parseXmp, serializeXmp, setXmpField, type XmpRoot } from './xmp';
import { decodeStream } from '../streams/decodeStream';

const INFO_KEYS: Record<MetadataField, string> = {
  title: 'Title',
  author: 'Author',
  subject: 'Subject',
  keywords: 'Keywords',
};
// macOS repeats the keywords under this key.
const APPLE_KEYWORDS_KEY = 'AAPL:Keywords';
// Parsing cannot yield. A larger packet holds an image editor's history, and is replaced.
const MAX_XMP_LENGTH = 1024 * 1024;
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ufffd]/g;

function normalizeValue(value: string): string {
  return value.replace(NON_XML_CHARACTERS, '').trim();
}

function readXmp({ catalog }: PdfDocument): XmpRoot {
  const stream = getStream(catalog, 'Metadata');
  try {
    return parseXmp(stream ? strFromU8(decodeStream(stream, MAX_XMP_LENGTH)) : '');
  } catch (error) {
    if (error instanceof JobError) return parseXmp('');
    throw error;
  }
}

/** PDF 2.0 files may have a value in XMP only. */
function readField(info: PDFDict | undefined, xmp: XmpRoot, field: MetadataField): string {
  return normalizeValue(getText(info, INFO_KEYS[field]) ?? '') || normalizeValue(getXmpField(xmp, field));
}

export function getMetadata(pdf: PdfDocument): PdfMetadata {
  const info = getDict(pdf.trailer, 'Info');
  const xmp = readXmp(pdf);
  return {
    title: readField(info, xmp, 'title'),
    author: readField(info, xmp, 'author'),
    subject: readField(info, xmp, 'subject'),
    keywords: readField(info, xmp, 'keywords'),
  };
}

/** Writes the same values to the Info dictionary and to XMP. An empty string removes a field from both. */
export function setMetadata(pdf: PdfDocument, changes: Partial<PdfMetadata>): void {
  const { context, catalog, trailer } = pdf;
  // Edited in place, because other objects may refer to it and would keep the old values in the file.
  const existingInfo = getDict(trailer, 'Info');
  const info = existingInfo ?? PDFDict.withContext(context);
  const xmp = readXmp(pdf);
  for (const field of METADATA_FIELDS) {
    const oldValue = readField(info, xmp, field);
    const value = normalizeValue(changes[field] ?? oldValue);
    const isKept = value !== '' && value === oldValue;
    setEntry(info, INFO_KEYS[field], value ? PDFHexString.fromText(value) : undefined);
    if (field === 'keywords' && !isKept) setEntry(info, APPLE_KEYWORDS_KEY, undefined);
    // An unchanged XMP value keeps its translations and its list items.
    if (!isKept || value !== getXmpField(xmp, field)) setXmpField(xmp, field, value);
  }
  if (!existingInfo) setEntry(trailer, 'Info', context.register(info));

  const stream = context.stream(strToU8(serializeXmp(xmp)), { Type: 'Metadata', Subtype: 'XML' });
  const existingRef = getEntry(catalog, 'Metadata');
  if (existingRef instanceof PDFRef && getStream(catalog, 'Metadata')) context.assign(existingRef, stream);
  else setEntry(catalog, 'Metadata', context.register(stream));
}
