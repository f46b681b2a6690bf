import type { ReorderPagesOptions } from '@/services/tools/optionSchemas';

export interface ArrangedPage {
  /** The page's number in the input file, which also identifies it. */
  pageNumber: number;
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees: number;
}

/** The pages of the output, in order. */
export type Arrangement = readonly ArrangedPage[];
export type PageSelection = ReadonlySet<number>;

export function createArrangement(pageCount: number): Arrangement {
  return Array.from({ length: pageCount }, (_, index) => ({ pageNumber: index + 1, rotationDegrees: 0 }));
}

export function isSameArrangement(first: Arrangement, second: Arrangement): boolean {
  return (
    first.length === second.length &&
    first.every(
      (page, index) =>
        page.pageNumber === second[index]?.pageNumber &&
        page.rotationDegrees === second[index].rotationDegrees,
    )
  );
}

export function keepPages(pages: Arrangement, selection: PageSelection): Arrangement {
  return pages.filter(({ pageNumber }) => selection.has(pageNumber));
}

export function removePages(pages: Arrangement, selection: PageSelection): Arrangement {
  return pages.filter(({ pageNumber }) => !selection.has(pageNumber));
}

export function rotatePages(pages: Arrangement, selection: PageSelection): Arrangement {
  return pages.map((page) =>
    selection.has(page.pageNumber) ? { ...page, rotationDegrees: (page.rotationDegrees + 90) % 360 } : page,
  );
}

/** Gathers the selected pages, in their order, so that the first is at `targetIndex` or as near to it as fits. */
export function movePages(pages: Arrangement, selection: PageSelection, targetIndex: number): Arrangement {
  const otherPages = removePages(pages, selection);
  const index = Math.max(0, targetIndex);
  return [...otherPages.slice(0, index), ...keepPages(pages, selection), ...otherPages.slice(index)];
}

export function toReorderOptions(pages: Arrangement): ReorderPagesOptions {
  return {
    pageOrder: pages.map(({ pageNumber }) => pageNumber),
    deletesOmittedPages: true,
    rotationsDegrees: pages.map(({ rotationDegrees }) => rotationDegrees),
  };
}
