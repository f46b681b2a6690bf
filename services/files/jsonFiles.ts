import type { FilePath, FileStore } from '@/services/interfaces/FileStore';
import { readFileBytes, writeFileBytes } from './fileBytes';

export function writeJsonFile(fileStore: FileStore, path: FilePath, value: unknown): void {
  writeFileBytes(fileStore, path, new TextEncoder().encode(JSON.stringify(value)));
}

export function readJsonFile(fileStore: FileStore, path: FilePath): unknown {
  return JSON.parse(new TextDecoder().decode(readFileBytes(fileStore, path)));
}
