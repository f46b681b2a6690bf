import { createMessage, type Message } from '@/locales/translate';
import {
  formatPageNumbers,
  formatPageRange,
  getPageNumbers,
  parsePageRanges,
} from '@/services/tools/pageRanges';

export type RangeToolId = 'splitPdf' | 'extractPages' | 'deletePages';

export interface PageSelection {
  pageNumbers: number[];
  /** What the tool will make of the selection, or why it cannot. */
  message: Message;
  isValid: boolean;
}

export interface RangePreset {
  name: 'everyPage' | 'halves' | 'oddPages' | 'evenPages';
  text: string;
}

export function selectPages(toolId: RangeToolId, text: string, pageCount: number): PageSelection {
  const { ranges, error } = parsePageRanges(text, pageCount);
  if (error) {
    const message = createMessage(`tools.ranges.errors.${error.code}`, { part: error.part, pageCount });
    return { pageNumbers: [], message, isValid: false };
  }
  const pageNumbers = getPageNumbers(ranges);
  const count = {
    splitPdf: ranges.length,
    extractPages: pageNumbers.length,
    deletePages: pageCount - pageNumbers.length,
  }[toolId];
  if (count === 0)
    return { pageNumbers, message: createMessage('tools.ranges.errors.allPagesDeleted'), isValid: false };
  return {
    pageNumbers,
    message: createMessage(`tools.ranges.summaries.${toolId}`, { count }),
    isValid: true,
  };
}

/** Returns the range text for `pageNumbers` with `pageNumber` added or removed, in page order. */
export function togglePage(pageNumbers: number[], pageNumber: number): string {
  const nextPageNumbers = pageNumbers.includes(pageNumber)
    ? pageNumbers.filter((selectedNumber) => selectedNumber !== pageNumber)
    : [...pageNumbers, pageNumber];
  return formatPageNumbers(nextPageNumbers.sort((first, second) => first - second));
}

export function getRangePresets(toolId: RangeToolId, pageCount: number): RangePreset[] {
  if (pageCount < 2) return [];
  const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 1);
  if (toolId !== 'splitPdf') {
    return [
      { name: 'oddPages', text: pageNumbers.filter((pageNumber) => pageNumber % 2 === 1).join(',') },
      { name: 'evenPages', text: pageNumbers.filter((pageNumber) => pageNumber % 2 === 0).join(',') },
    ];
  }
  const middlePageNumber = Math.ceil(pageCount / 2);
  const halves = [
    { firstPageNumber: 1, lastPageNumber: middlePageNumber },
    { firstPageNumber: middlePageNumber + 1, lastPageNumber: pageCount },
  ];
  return [
    { name: 'everyPage', text: pageNumbers.join(',') },
    { name: 'halves', text: halves.map(formatPageRange).join(',') },
  ];
}
