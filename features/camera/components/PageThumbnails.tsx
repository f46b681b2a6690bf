import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, spacing } from '@/constants/theme';
import { FileThumbnail } from '@/features/library/components/FileThumbnail';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { CapturedPage } from '../CameraSession';

const THUMBNAIL_WIDTH = 44;

interface PageThumbnailsProps {
  pages: CapturedPage[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** One scrolling line of the captured pages. */
export function PageThumbnails({ pages, selectedIndex, onSelect }: PageThumbnailsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<CapturedPage>>(null);
  useEffect(() => {
    void listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: true });
  }, [selectedIndex]);

  function renderPage({ item, index }: { item: CapturedPage; index: number }): ReactElement {
    const isSelected = index === selectedIndex;
    return (
      <Touchable
        role="radio"
        label={t('camera.page', { pageNumber: index + 1 })}
        aria-checked={isSelected}
        onPress={() => onSelect(index)}
        style={styles.page}
      >
        <View style={[styles.frame, { borderColor: isSelected ? colors.primary : colors.background }]}>
          <FileThumbnail path={item.path} kind="image" width={THUMBNAIL_WIDTH} />
        </View>
        <Text
          size="micro"
          weight={isSelected ? 'bold' : 'regular'}
          color={isSelected ? 'primary' : 'textSecondary'}
        >
          {index + 1}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <FlashList
        ref={listRef}
        horizontal
        data={pages}
        keyExtractor={({ id }) => id}
        renderItem={renderPage}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', marginRight: spacing.xs },
  frame: { borderWidth: 3, borderRadius: radius.md - 1 },
});
