import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { PageImageSource, type PdfSource } from './PageImageSource';

export interface PageImageStore {
  /** Views of the same document share one source, which closes when the last `signal` is aborted. */
  retainSource(source: PdfSource, signal: AbortSignal): PageImageSource;
}

export function createPageImageStore({ services }: AppRuntime): PageImageStore {
  const entries = new Map<string, { pageImages: PageImageSource; referenceCount: number }>();
  return {
    retainSource(source, signal) {
      const key = JSON.stringify([source.path, source.password]);
      const entry = entries.get(key) ?? {
        pageImages: new PageImageSource(services, source),
        referenceCount: 0,
      };
      entries.set(key, entry);
      entry.referenceCount += 1;
      signal.addEventListener('abort', () =>
        // Deferred, because React runs every effect cleanup of a commit before the effects that retain again.
        queueMicrotask(() => {
          entry.referenceCount -= 1;
          if (entry.referenceCount > 0) return;
          entries.delete(key);
          void entry.pageImages.close();
        }),
      );
      return entry.pageImages;
    },
  };
}
