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

function addPage(groups: number[][], pageNumber: number): number[][] {
  const precedingGroup = groups.find((group) => group.at(-1) === pageNumber - 1);
  const adjacentGroup = precedingGroup ?? groups.find((group) => group[0] === pageNumber + 1);
  if (!adjacentGroup) return [...groups, [pageNumber]].sort(([first = 0], [second = 0]) => first - second);
  const extendedGroup = [...adjacentGroup, pageNumber].sort((first, second) => first - second);
  return groups.map((group) => (group === adjacentGroup ? extendedGroup : group));
}

/** Returns `text` with `pageNumber` added or removed. A split keeps the boundaries between its ranges. */
export function togglePage(toolId: RangeToolId, text: string, pageCount: number, pageNumber: number): string {
  const { ranges = [] } = parsePageRanges(text, pageCount);
  const groups = ranges.map((range) => getPageNumbers([range]));
  const nextGroups = groups.flat().includes(pageNumber)
    ? groups.map((group) => group.filter((groupPageNumber) => groupPageNumber !== pageNumber))
    : addPage(groups, pageNumber);
  if (toolId !== 'splitPdf') return formatPageNumbers(nextGroups.flat());
  return nextGroups.map(formatPageNumbers).filter(Boolean).join(',');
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
