import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { useContentPadding } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { A4_ASPECT_RATIO, PageImageView } from '@/features/library/pageImages/PageImageView';
import { useRetainedPageImages } from '@/features/library/pageImages/usePageImage';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTranslation } from '@/hooks/useTranslation';
import { getPairCount, SLOTS, type DocumentPair } from '../ComparedDocument';
import { AbsentPage } from './AbsentPage';

const PAGE_DIMENSION_PX = 800;

function PageCountNote({ first, second }: DocumentPair): ReactNode {
  const { t } = useTranslation();
  const difference = first.pageCount - second.pageCount;
  if (difference === 0)
    return <Notice icon="equal" message={t('viewer.compare.sameCount', { count: first.pageCount })} />;
  const key = difference > 0 ? 'viewer.compare.firstIsLonger' : 'viewer.compare.secondIsLonger';
  return <Notice tone="warning" icon="not-equal-variant" message={t(key, { count: Math.abs(difference) })} />;
}

interface PagePairListProps {
  documents: DocumentPair;
  onOpenPair(pageNumber: number): void;
}

/** Each row holds the same page of both documents, so they share one scroll offset. */
export function PagePairList({ documents, onOpenPair }: PagePairListProps): ReactNode {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const [viewport, handleLayout] = useLayoutSize();
  // The shorter document has no page on screen at the end of the list, and must not be decrypted again.
  useRetainedPageImages(documents.first);
  useRetainedPageImages(documents.second);
  const width = (viewport.width - 2 * padding.paddingHorizontal - spacing.sm) / 2;
  const size = { width, height: Math.round(width / A4_ASPECT_RATIO) };

  const renderPair = (pageNumber: number): ReactElement => (
    <Touchable
      label={t('viewer.compare.openPair', { pageNumber })}
      onPress={() => onOpenPair(pageNumber)}
      style={styles.pair}
    >
      <Row>
        <Text size="caption" weight="semibold" color="textSecondary" style={styles.fill}>
          {t('viewer.page', { pageNumber })}
        </Text>
        <Icon name="magnify-plus-outline" size={18} color="primary" />
      </Row>
      <Row gap="sm">
        {SLOTS.map((slot) =>
          pageNumber > documents[slot].pageCount ? (
            <AbsentPage key={slot} pageNumber={pageNumber} style={size} />
          ) : (
            <PageImageView
              key={slot}
              source={documents[slot]}
              pageIndex={pageNumber - 1}
              maxDimensionPx={PAGE_DIMENSION_PX}
              size={size}
            />
          ),
        )}
      </Row>
    </Touchable>
  );

  return (
    <View onLayout={handleLayout} style={styles.list}>
      <FlashList
        data={Array.from({ length: getPairCount(documents) }, (_, index) => index + 1)}
        keyExtractor={String}
        renderItem={({ item }) => renderPair(item)}
        contentContainerStyle={{ ...padding, paddingTop: 0 }}
        ListHeaderComponent={<PageCountNote {...documents} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { flex: 1, marginTop: spacing.sm },
  pair: { gap: spacing.xs, paddingTop: spacing.md },
});
