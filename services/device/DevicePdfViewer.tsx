import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { MAX_ZOOM_SCALE, type PdfViewerProps } from '@/services/interfaces/PdfViewer';

const FIT_WIDTH_POLICY = 0;

export function DevicePdfViewer({
  source,
  initialPageNumber,
  backgroundColor,
  onLoad,
  onPageChange,
  onError,
  ref,
}: PdfViewerProps): ReactNode {
  const pdfRef = useRef<PdfRef>(null);
  // Android reloads the document after any native prop changes, and iOS returns to `page`.
  const [nativeProps] = useState({
    source: { uri: source.uri },
    password: source.password ?? '',
    page: initialPageNumber,
    style: [styles.fill, { backgroundColor }],
  });
  useImperativeHandle(ref, () => ({ goToPage: (pageNumber) => pdfRef.current?.setPage(pageNumber) }));
  return (
    <Pdf
      {...nativeProps}
      ref={pdfRef}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={MAX_ZOOM_SCALE}
      enableDoubleTapZoom
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={(pageCount) => onLoad?.(pageCount)}
      onPageChanged={(pageNumber) => onPageChange?.(pageNumber)}
      // The library's errors have no code.
      onError={({ message }) => onError(/password/i.test(message) ? 'passwordRequired' : 'corruptFile')}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
