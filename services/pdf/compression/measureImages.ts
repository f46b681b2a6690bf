import { PDFDict, PDFNumber, PDFStream, type PDFObject } from 'pdf-lib/cjs';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { JobError } from '@/services/jobs/JobError';
import { getDict, getItems, getName, getOneOrMany, resolveObject } from '../objects';
import { getInheritedValue, type PdfPage } from '../pageTree';
import { getPageGeometry, getUserUnit } from '../stamps/pageGeometry';
import type { Size } from '../stamps/stampPlacement';
import { decodeStreamChunks } from '../streams/decodeStream';
import { decodeLatin1 } from '../strings';
import { findPlacements, type LinearMatrix, type Placement } from './findPlacements';

/** The largest size at which each image is drawn. Infinity stands for a size that is not known. */
export type DisplayedSizes = Map<PDFStream, Size>;

const MAX_CONTENT_LENGTH = 64 * 1024;
const MAX_FORM_DEPTH = 32;
const UNKNOWN_SIZE: Size = { width: Infinity, height: Infinity };

function addSize(sizes: DisplayedSizes, image: PDFStream, { width, height }: Size): void {
  const size = sizes.get(image);
  sizes.set(image, { width: Math.max(width, size?.width ?? 0), height: Math.max(height, size?.height ?? 0) });
}

function getAxisLengths([a, b, c, d]: LinearMatrix): Size {
  return { width: Math.hypot(a, b), height: Math.hypot(c, d) };
}

function getFormScale({ dict }: PDFStream): number {
  const [a = 1, b = 0, c = 0, d = 1] = getItems(dict, 'Matrix').map((item) =>
    item instanceof PDFNumber ? item.asNumber() : undefined,
  );
  return Math.max(Math.hypot(a, b), Math.hypot(c, d));
}

/** Returns undefined for content that is damaged or too long to scan between two yields. */
async function readPlacements(
  contents: (PDFObject | undefined)[],
  checkpoint: Checkpoint,
): Promise<Placement[] | undefined> {
  let text = '';
  try {
    for (const stream of contents.filter((object) => object instanceof PDFStream)) {
      for (const chunk of decodeStreamChunks(stream, MAX_CONTENT_LENGTH - text.length)) {
        text += decodeLatin1(chunk);
        await checkpoint.yieldIfDue();
      }
      text += '\n';
    }
  } catch (error) {
    if (error instanceof JobError && error.code !== 'interrupted') return undefined;
    throw error;
  }
  return findPlacements(text);
}

/** Returns the size in points at which `pages` draw each of `images`. An image that none draws is absent. */
export async function measureImages(
  pages: PdfPage[],
  images: Set<PDFStream>,
  checkpoint: Checkpoint,
): Promise<DisplayedSizes> {
  const sizesByForm = new Map<PDFStream, DisplayedSizes>();

  /** Returns the images that `xObject` draws, with their sizes in the units of the content that draws it. */
  async function measureForm(
    xObject: PDFStream,
    resources: PDFDict | undefined,
    depth: number,
  ): Promise<DisplayedSizes> {
    let sizes = sizesByForm.get(xObject);
    if (sizes) return sizes;
    // Stored before the recursion, so that a form that draws itself ends it.
    sizesByForm.set(xObject, (sizes = new Map()));
    if (depth > MAX_FORM_DEPTH) return sizes;
    const scale = getFormScale(xObject);
    for (const [image, size] of await measureContent(
      [xObject],
      getDict(xObject.dict, 'Resources') ?? resources,
      depth + 1,
    )) {
      sizes.set(image, { width: size.width * scale, height: size.height * scale });
    }
    return sizes;
  }

  async function measureContent(
    contents: (PDFObject | undefined)[],
    resources: PDFDict | undefined,
    depth: number,
  ): Promise<DisplayedSizes> {
    const sizes: DisplayedSizes = new Map();
    const xObjects = getDict(resources, 'XObject');
    if (!xObjects) return sizes;
    const placements = await readPlacements(contents, checkpoint);
    for (const { name, matrix } of placements ??
      xObjects.keys().map((key) => ({ name: key, matrix: undefined }))) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      const xObject = resolveObject(xObjects.context, xObjects.get(name));
      if (!(xObject instanceof PDFStream)) continue;
      const axisLengths = matrix ? getAxisLengths(matrix) : UNKNOWN_SIZE;
      if (images.has(xObject)) addSize(sizes, xObject, axisLengths);
      if (getName(xObject.dict, 'Subtype') !== 'Form') continue;
      const scale = Math.max(axisLengths.width, axisLengths.height);
      for (const [image, size] of await measureForm(xObject, resources, depth)) {
        addSize(sizes, image, { width: size.width * scale, height: size.height * scale });
      }
    }
    return sizes;
  }

  const displayedSizes: DisplayedSizes = new Map();
  for (const { dict } of images.size > 0 ? pages : []) {
    await checkpoint.yieldIfDue();
    const resources = getInheritedValue(dict, 'Resources');
    if (!(resources instanceof PDFDict)) continue;
    const contents = getOneOrMany(dict, 'Contents').map((item) => resolveObject(dict.context, item));
    const page = getPageGeometry(dict);
    const toPoints = (length: number): number =>
      Number.isFinite(length) ? length * getUserUnit(dict) : Math.max(page.width, page.height);
    for (const [image, { width, height }] of await measureContent(contents, resources, 0)) {
      addSize(displayedSizes, image, { width: toPoints(width), height: toPoints(height) });
    }
  }
  return displayedSizes;
}
