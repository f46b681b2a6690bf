const DEVANAGARI_ZERO = 0x0966;

/** Replaces Devanagari digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}
