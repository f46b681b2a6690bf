import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createLibraryStore } from './libraryStore';

export function startLibrary(runtime: AppRuntime): Promise<void> {
  return runtime.getStore(createLibraryStore).settleTrash();
}
