import { useEffect, useState } from 'react';
import { useFeatureStore } from '@/hooks/useRuntime';
import type { PageImage, PageRequest, PdfSource } from './PageImageSource';
import { createPageImageStore } from './pageImageStore';

export interface PageImageState {
  image?: PageImage;
  hasFailed: boolean;
}

/** Renders one page. A request that changes or unmounts before its turn is dropped. */
export function usePageImage({
  path,
  password,
  pageIndex,
  maxDimensionPx,
}: PdfSource & PageRequest): PageImageState {
  const { retainSource } = useFeatureStore(createPageImageStore);
  const requestKey = JSON.stringify([path, password, pageIndex, maxDimensionPx]);
  const [result, setResult] = useState<PageImageState & { requestKey: string }>();
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const publishState = (state: PageImageState): void => {
      if (!signal.aborted) setResult({ ...state, requestKey });
    };
    retainSource({ path, password }, signal)
      .loadImage({ pageIndex, maxDimensionPx }, signal)
      .then(
        (image) => publishState({ image, hasFailed: false }),
        () => publishState({ hasFailed: true }),
      );
    return () => controller.abort();
  }, [maxDimensionPx, pageIndex, password, path, requestKey, retainSource]);
  // A recycled list cell must not show the page that it held before.
  return result?.requestKey === requestKey ? result : { hasFailed: false };
}

/** Keeps a document open, with its rendered pages, while no page of it is on screen. */
export function useRetainedPageImages({ path, password }: PdfSource): void {
  const { retainSource } = useFeatureStore(createPageImageStore);
  useEffect(() => {
    const controller = new AbortController();
    retainSource({ path, password }, controller.signal);
    return () => controller.abort();
  }, [password, path, retainSource]);
}
