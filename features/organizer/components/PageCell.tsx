import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PdfSource } from '@/features/library/pageImages/PageImageSource';
import { PageImageView } from '@/features/library/pageImages/PageImageView';
import { useTranslation } from '@/hooks/useTranslation';
import { playSelectionHaptic } from '@/utils/playSelectionHaptic';
import type { ArrangedPage } from '../arrangement';
import { CELL_PADDING, LABEL_HEIGHT, type GridLayout } from '../gridLayout';
import { DRAG_DELAY_MS } from '../usePageDrag';

const THUMBNAIL_DIMENSION_PX = 420;

interface PageThumbnailProps {
  source: PdfSource;
  page: ArrangedPage;
  layout: GridLayout;
  isSelected: boolean;
}

export function PageThumbnail({ source, page, layout, isSelected }: PageThumbnailProps): ReactNode {
  return (
    <PageImageView
      source={source}
      pageIndex={page.pageNumber - 1}
      maxDimensionPx={THUMBNAIL_DIMENSION_PX}
      size={layout.pageBox}
      rotationDegrees={page.rotationDegrees}
      isSelected={isSelected}
    />
  );
}

interface PageCellProps extends PageThumbnailProps {
  /** Marks where the dragged page would be dropped. */
  isPlaceholder: boolean;
  onToggle(pageNumber: number): void;
}

export function PageCell({ isPlaceholder, onToggle, ...props }: PageCellProps): ReactNode {
  const { page, layout, isSelected } = props;
  const { t } = useTranslation();
  const labelKey = page.rotationDegrees === 0 ? 'viewer.page' : 'viewer.organizer.rotatedPage';
  return (
    <Touchable
      role="checkbox"
      label={t(labelKey, { ...page })}
      aria-checked={isSelected}
      onPress={() => onToggle(page.pageNumber)}
      // Announces the drag just before it starts, and keeps the release from counting as a tap.
      onLongPress={playSelectionHaptic}
      delayLongPress={DRAG_DELAY_MS - 70}
      style={[styles.cell, { height: layout.cell.height }]}
    >
      <View style={isPlaceholder && styles.placeholder}>
        <PageThumbnail {...props} />
      </View>
      <Row gap="xs" style={styles.label}>
        {isSelected && <Icon name="check-circle" size={18} color="primary" />}
        <Text
          size="caption"
          weight={isSelected ? 'bold' : 'semibold'}
          color={isSelected ? 'primary' : 'textSecondary'}
        >
          {page.pageNumber}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingTop: CELL_PADDING },
  placeholder: { opacity: 0.25 },
  label: { height: LABEL_HEIGHT },
});
