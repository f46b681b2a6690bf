import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Overlay } from '@/components/Overlay';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/constants/theme';
import { PageNumberDialog } from '@/features/viewer/components/PageNumberDialog';
import { PageStepper } from '@/features/viewer/components/PageStepper';
import { useServices } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { PdfViewerHandle } from '@/services/interfaces/PdfViewer';
import { getPairCount, SLOTS, type ComparedDocument, type DocumentPair } from '../ComparedDocument';
import { AbsentPage } from './AbsentPage';

function DocumentPane({ pdf, pageNumber }: { pdf: ComparedDocument; pageNumber: number }): ReactNode {
  const { PdfViewer, fileStore } = useServices();
  const { colors, colorScheme } = useTheme();
  const { t } = useTranslation();
  const viewerRef = useRef<PdfViewerHandle>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const lastPageNumber = Math.min(pageNumber, pdf.pageCount);
  const [visiblePageNumber, setVisiblePageNumber] = useState(lastPageNumber);
  const isAbsent = pageNumber > pdf.pageCount;
  useEffect(() => {
    if (isLoaded) viewerRef.current?.goToPage(lastPageNumber);
  }, [isLoaded, lastPageNumber]);
  return (
    <View style={styles.pane}>
      <Row>
        <Text size="caption" weight="bold" numberOfLines={1} ellipsizeMode="middle" style={styles.fill}>
          {pdf.name}
        </Text>
        <Text size="caption" color="textSecondary">
          {isAbsent ? '' : t('viewer.page', { pageNumber: visiblePageNumber })}
        </Text>
      </Row>
      {hasFailed && <Notice tone="danger" message={t('viewer.unreadable.title')} />}
      <View style={[styles.frame, { borderColor: colors.border }]}>
        <PdfViewer
          key={colorScheme}
          ref={viewerRef}
          source={{ path: pdf.path, uri: fileStore.getUri(pdf.path), password: pdf.password }}
          initialPageNumber={lastPageNumber}
          backgroundColor={colors.border}
          onLoad={() => setIsLoaded(true)}
          onPageChange={setVisiblePageNumber}
          onError={() => setHasFailed(true)}
        />
        {isAbsent && (
          <AbsentPage
            pageNumber={pageNumber}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
          />
        )}
      </View>
    </View>
  );
}

interface ZoomedPairProps {
  documents: DocumentPair;
  pageNumber: number;
  onChange(pageNumber: number): void;
  onClose(): void;
}

/** One page of both documents, each at full width and zoomable. It is open while it is rendered. */
export function ZoomedPair({ documents, pageNumber, onChange, onClose }: ZoomedPairProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const pageCount = getPairCount(documents);
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top + spacing.sm,
    paddingBottom: insets.bottom + spacing.sm,
  };
  return (
    <>
      <Overlay onClose={onClose}>
        <View aria-hidden={isDialogOpen} style={[styles.screen, frameStyle]}>
          <Row gap="xs">
            <IconButton
              icon="close"
              color="text"
              background="fill"
              label={t('common.close')}
              onPress={onClose}
            />
            <View style={styles.fill} />
            <PageStepper
              pageNumber={pageNumber}
              pageCount={pageCount}
              onChange={onChange}
              onPressNumber={() => setIsDialogOpen(true)}
            />
          </Row>
          {SLOTS.map((slot) => (
            <DocumentPane key={slot} pdf={documents[slot]} pageNumber={pageNumber} />
          ))}
        </View>
      </Overlay>
      {isDialogOpen && (
        <PageNumberDialog
          title={t('viewer.goToPage')}
          submitLabel={t('viewer.go')}
          pageCount={pageCount}
          onSubmit={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screen: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  pane: { flex: 1, gap: spacing.xs },
  frame: { flex: 1, borderWidth: 1, borderRadius: radius.sm, overflow: 'hidden' },
});
