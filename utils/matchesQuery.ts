import { normalizeDigits } from './normalizeDigits';

/** Folds case, digits, the nukta and joiners, which Hindi keyboards enter inconsistently. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text.normalize('NFD').toLowerCase()).replace(/\u093c|\u200c|\u200d/g, '');
}

/** True when `text` contains every word of `query`. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
