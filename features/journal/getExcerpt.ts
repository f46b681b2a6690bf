import { normalizeSearchText } from '@/utils/matchesQuery';

const MAX_WORD_COUNT = 45;
const LEADING_WORD_COUNT = 5;

/** Returns the words around the first word of `query`, on one line; without a query, the first words. */
export function getExcerpt(text: string, query = ''): string {
  const [queryWord = ''] = normalizeSearchText(query).trim().split(/\s+/);
  const words = text.trim().split(/\s+/, queryWord === '' ? MAX_WORD_COUNT : undefined);
  const matchIndex = words.findIndex((word) => normalizeSearchText(word).includes(queryWord));
  const startIndex = Math.max(0, matchIndex - LEADING_WORD_COUNT);
  return (startIndex > 0 ? '… ' : '') + words.slice(startIndex, startIndex + MAX_WORD_COUNT).join(' ');
}
