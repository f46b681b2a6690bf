import { splitFileName } from '@/services/files/fileNames';

export const MAX_BASE_NAME_LENGTH = 120;

/** Replaces control characters, unpaired surrogates and runs of spaces, which a storage key cannot hold or a row show. */
export function cleanDisplayName(name: string): string {
  return name.replace(/[\p{Cc}\p{Cs}\s\uffff]+/gu, ' ').trim();
}

/** Returns `text` followed by `extension`, which the user may have typed already. */
export function appendExtension(text: string, extension: string): string {
  const name = cleanDisplayName(text);
  const isTyped = name.toLowerCase().endsWith(extension.toLowerCase());
  return (isTyped ? name.slice(0, name.length - extension.length).trimEnd() : name) + extension;
}

const EXTENSIONS_OF_FORMATS = /^\.(pdf|jpe?g|jfif|png|webp|gif|bmp|tiff?|avif|hei[cf])$/i;

/** Gives `name` the extension of its real `format`, and shortens it to `MAX_BASE_NAME_LENGTH`. */
export function createDisplayName(name: string, format: string): string {
  const cleanName = cleanDisplayName(name);
  const { baseName, extension } = splitFileName(cleanName);
  const characters = Array.from(EXTENSIONS_OF_FORMATS.test(extension) ? baseName : cleanName);
  return `${characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trimEnd() || format}.${format}`;
}
