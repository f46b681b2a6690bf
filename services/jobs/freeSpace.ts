import type { FileStore } from '@/services/interfaces/FileStore';
import { JobError } from './JobError';

/** Left free for the records and the system. Below it, a failed write is attributed to a full disk. */
const FREE_SPACE_MARGIN_BYTES = 16 * 1024 * 1024;

export function hasFreeSpace(fileStore: FileStore, requiredBytes: number): boolean {
  const freeBytes = fileStore.getFreeBytes();
  return freeBytes === null || freeBytes >= requiredBytes + FREE_SPACE_MARGIN_BYTES;
}

export function assertFreeSpace(fileStore: FileStore, requiredBytes: number): void {
  if (!hasFreeSpace(fileStore, requiredBytes)) {
    throw new JobError('notEnoughSpace', `requiredBytes=${requiredBytes} exceeds the free space`);
  }
}
