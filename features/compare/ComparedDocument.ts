import type { PdfSource } from '@/features/library/pageImages/PageImageSource';
import type { InputFile } from '@/features/tools/inputs/InputFile';

export const SLOTS = ['first', 'second'] as const;
export type Slot = (typeof SLOTS)[number];

export interface ComparedDocument extends PdfSource {
  name: string;
  pageCount: number;
}

export type DocumentPair = Record<Slot, ComparedDocument>;

/** Returns undefined while the input is absent, locked or unreadable. */
export function toComparedDocument(input: InputFile | undefined): ComparedDocument | undefined {
  if (!input?.pageCount || input.failure) return undefined;
  return { name: input.name, path: input.path, password: input.password, pageCount: input.pageCount };
}

export function getPairCount({ first, second }: DocumentPair): number {
  return Math.max(first.pageCount, second.pageCount);
}
