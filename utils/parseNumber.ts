import { normalizeDigits } from './normalizeDigits';

/**
 * Parses a typed number. Accepts Devanagari digits, spaces and grouping commas (1,000 and 1,00,000). A comma
 * before one or two final digits is a decimal separator, as some keypads offer no point.
 * Returns undefined for empty text and NaN for text that is not a number.
 */
export function parseNumber(text: string): number | undefined {
  const compactText = normalizeDigits(text).replace(/\s/g, '');
  if (compactText === '') return undefined;
  const plainText = compactText.replace(/^(-?\d*),(\d{1,2})$/, '$1.$2').replace(/,(?=\d{2})/g, '');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plainText) ? Number(plainText) : NaN;
}
