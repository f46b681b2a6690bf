// File systems allow 255 bytes; the rest is left for a " (n)" suffix and the extension.
const MAX_BASE_NAME_BYTES = 230;
const FALLBACK_BASE_NAME = 'file';
const RESERVED_CHARACTERS = /[\\/:*?"<>|\p{Cc}]/gu;

export interface FileNameParts {
  baseName: string;
  /** With its leading dot, or empty. */
  extension: string;
}

export function splitFileName(name: string): FileNameParts {
  const extension = /.(\.[a-z][a-z0-9]{1,4})$/i.exec(name)?.[1] ?? '';
  return { baseName: name.slice(0, name.length - extension.length), extension };
}

function truncateToByteLength(text: string, maxByteLength: number): string {
  const encoder = new TextEncoder();
  let result = '';
  for (const character of text) {
    if (encoder.encode(result + character).length > maxByteLength) break;
    result += character;
  }
  return result;
}

/** Turns a display name into a name that file systems and ZIP archives accept. */
export function sanitizeFileName(name: string): string {
  const { baseName, extension } = splitFileName(name);
  const safeBaseName = baseName.replace(RESERVED_CHARACTERS, '_').replace(/^[.\s]+/, '');
  return (truncateToByteLength(safeBaseName, MAX_BASE_NAME_BYTES).trim() || FALLBACK_BASE_NAME) + extension;
}

/** Appends " (2)", " (3)" and so on until `name` differs from `usedNames`, ignoring case. */
export function getUniqueFileName(name: string, usedNames: Iterable<string>): string {
  const lowerCaseNames = new Set(Array.from(usedNames, (usedName) => usedName.toLowerCase()));
  const { baseName, extension } = splitFileName(name);
  let uniqueName = name;
  for (let copyNumber = 2; lowerCaseNames.has(uniqueName.toLowerCase()); copyNumber++) {
    uniqueName = `${baseName} (${copyNumber})${extension}`;
  }
  return uniqueName;
}
