import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { PdfSource } from '@/features/library/pageImages/PageImageSource';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { movePages, type ArrangedPage, type Arrangement, type PageSelection } from '../arrangement';
import { COLUMN_COUNT, getGridLayout, GRID_PADDING } from '../gridLayout';
import { usePageDrag } from '../usePageDrag';
import { PageCell, PageThumbnail } from './PageCell';

interface PageGridProps {
  source: PdfSource;
  pages: Arrangement;
  selection: PageSelection;
  onToggle(pageNumber: number): void;
  onChange(pages: Arrangement): void;
}

/** A virtualized grid of thumbnails. A tap selects a page, and a long press starts to drag it. */
export function PageGrid({ source, pages, selection, onToggle, onChange }: PageGridProps): ReactNode {
  const listRef = useRef<FlashListRef<ArrangedPage>>(null);
  const scrollOffset = useSharedValue(0);
  const [viewport, handleLayout] = useLayoutSize();
  const layout = getGridLayout(viewport.width);
  const contentHeight = Math.ceil(pages.length / COLUMN_COUNT) * layout.cell.height + 2 * GRID_PADDING;
  const movePage = ({ pageNumber }: ArrangedPage, targetIndex: number): Arrangement =>
    movePages(pages, new Set([pageNumber]), targetIndex);

  const { gesture, pointer, drag } = usePageDrag({
    pages,
    layout,
    viewportHeight: viewport.height,
    getScrollOffset: () => scrollOffset.get(),
    scrollToOffset(offset) {
      const limitedOffset = Math.max(0, Math.min(offset, contentHeight - viewport.height));
      listRef.current?.scrollToOffset({ offset: limitedOffset, animated: false, skipFirstItemOffset: true });
    },
    onDrop: (page, targetIndex) => onChange(movePage(page, targetIndex)),
  });
  const { width, height } = layout.pageBox;
  const draggedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - width / 2 },
      { translateY: pointer.get().y - height / 2 },
      { scale: 1.08 },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={handleLayout} style={styles.grid}>
        <FlashList
          ref={listRef}
          data={drag ? movePage(drag.page, drag.targetIndex) : pages}
          numColumns={COLUMN_COUNT}
          keyExtractor={({ pageNumber }) => String(pageNumber)}
          contentContainerStyle={styles.content}
          // The default follows a page that moves, which would scroll the grid under the finger.
          maintainVisibleContentPosition={{ disabled: true }}
          onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
          renderItem={({ item: page }) => (
            <PageCell
              source={source}
              page={page}
              layout={layout}
              isSelected={selection.has(page.pageNumber)}
              isPlaceholder={page === drag?.page}
              onToggle={onToggle}
            />
          )}
        />
        {drag && (
          <Animated.View testID="draggedPage" style={[styles.draggedPage, draggedStyle]}>
            <PageThumbnail source={source} page={drag.page} layout={layout} isSelected />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
  content: { padding: GRID_PADDING },
  draggedPage: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
