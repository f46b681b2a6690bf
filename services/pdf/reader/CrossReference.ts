import type { PDFDict } from 'pdf-lib/cjs';
import { JobError } from '@/services/jobs/JobError';
import { MAX_OBJECT_COUNT } from '../limits';

export type ObjectLocation =
  | { kind: 'free' }
  | { kind: 'file'; offset: number; generationNumber: number }
  | { kind: 'objectStream'; streamNumber: number };

export interface CrossReferenceSectionInfo {
  offset: number;
  isStream: boolean;
  /** The lowest object number above those that the file uses. */
  size: number;
}

export interface CrossReference {
  /** By object number. */
  locations: Map<number, ObjectLocation>;
  trailer: PDFDict;
  /** The section that an incremental update would follow. Undefined when the data was rebuilt by a scan. */
  lastSection?: CrossReferenceSectionInfo;
}

export function assertObjectCount(objectCount: number): void {
  if (objectCount > MAX_OBJECT_COUNT) {
    throw new JobError('fileTooLarge', `objectCount=${objectCount} exceeds ${MAX_OBJECT_COUNT}`);
  }
}
