import { normalizeDigits } from './normalizeDigits';

const GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
const PLAIN_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a typed number. Accepts Devanagari digits, spaces and grouping commas (1,000 and 1,00,000). Any other
 * comma is a decimal separator, as some keypads offer no point.
 * Returns undefined for empty text and NaN for text that is not a number.
 */
export function parseNumber(text: string): number | undefined {
  const compactText = normalizeDigits(text).replace(/\s/g, '');
  if (compactText === '') return undefined;
  const plainText = compactText.replaceAll(',', GROUPED_NUMBER.test(compactText) ? '' : '.');
  return PLAIN_NUMBER.test(plainText) ? Number(plainText) : NaN;
}
