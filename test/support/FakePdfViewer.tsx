import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';
import { useServices } from '@/hooks/useRuntime';
import type { PdfViewerProps } from '@/services/interfaces/PdfViewer';
import { JobError } from '@/services/jobs/JobError';

/** Opens the real file, and shows the text "PDF page <pageNumber>" in place of its pages. */
export function FakePdfViewer({
  source,
  initialPageNumber,
  onLoad,
  onPageChange,
  onError,
  ref,
}: PdfViewerProps) {
  const services = useServices();
  const [pageNumber, setPageNumber] = useState<number>();

  function goToPage(nextPageNumber: number) {
    setPageNumber(nextPageNumber);
    onPageChange?.(nextPageNumber);
  }

  const handleOpen = useEffectEvent((pageCount: number | null) => {
    if (pageCount === null) return onError('passwordRequired');
    onLoad?.(pageCount);
    goToPage(initialPageNumber);
  });
  const handleFailure = useEffectEvent((error: unknown) =>
    onError(
      error instanceof JobError && error.code === 'incorrectPassword' ? 'passwordRequired' : 'corruptFile',
    ),
  );

  useImperativeHandle(ref, () => ({ goToPage }));
  useEffect(() => {
    import('@/services/pdf/inspectPdf')
      .then(({ inspectPdf }) => inspectPdf(services, source.path, source.password))
      .then(
        ({ pageCount }) => handleOpen(pageCount),
        (error) => handleFailure(error),
      );
  }, [services, source.password, source.path]);
  return pageNumber === undefined ? null : <Text>{`PDF page ${pageNumber}`}</Text>;
}
