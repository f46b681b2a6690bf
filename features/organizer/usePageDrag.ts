import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ArrangedPage, Arrangement } from './arrangement';
import { getAutoScrollStep, getCellIndex, type GridLayout } from './gridLayout';

export const DRAG_DELAY_MS = 350;

interface PageDragOptions {
  pages: Arrangement;
  layout: GridLayout;
  viewportHeight: number;
  getScrollOffset(): number;
  scrollToOffset(offset: number): void;
  onDrop(page: ArrangedPage, targetIndex: number): void;
}

interface PageDrag {
  /** For the view that holds the grid. One gesture serves every cell, because cells are recycled during a drag. */
  gesture: PanGesture;
  /** The finger's position in that view. */
  pointer: SharedValue<{ x: number; y: number }>;
  drag: { page: ArrangedPage; targetIndex: number } | undefined;
}

export function usePageDrag(options: PageDragOptions): PageDrag {
  const { pages, layout, viewportHeight, getScrollOffset, scrollToOffset, onDrop } = options;
  const pointer = useSharedValue({ x: 0, y: 0 });
  const [drag, setDrag] = useState<PageDrag['drag']>();
  const getIndexAt = (x: number, y: number): number => getCellIndex(layout, x, y + getScrollOffset());

  const startDrag = (x: number, y: number): void => {
    const targetIndex = getIndexAt(x, y);
    const page = pages[targetIndex];
    if (page) setDrag({ page, targetIndex });
  };
  const endDrag = (x: number, y: number, isDropped: boolean): void => {
    if (drag && isDropped) onDrop(drag.page, getIndexAt(x, y));
    setDrag(undefined);
  };

  const followPointer = useEffectEvent(() => {
    const { x, y } = pointer.get();
    const scrollStep = getAutoScrollStep(y, viewportHeight);
    if (scrollStep !== 0) scrollToOffset(getScrollOffset() + scrollStep);
    const targetIndex = getIndexAt(x, y);
    setDrag((current) =>
      current && current.targetIndex !== targetIndex ? { ...current, targetIndex } : current,
    );
  });
  const isDragging = drag !== undefined;
  useEffect(() => {
    if (!isDragging) return;
    // Every frame, because the grid also scrolls under a finger that is at rest.
    let frameId = requestAnimationFrame(function handleFrame() {
      followPointer();
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  const gesture = Gesture.Pan()
    .withTestId('pageDrag')
    .activateAfterLongPress(DRAG_DELAY_MS)
    .maxPointers(1)
    .onStart(({ x, y }) => {
      'worklet';
      pointer.set({ x, y });
      scheduleOnRN(startDrag, x, y);
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      pointer.set({ x, y });
    })
    .onEnd(({ x, y }, isDropped) => {
      'worklet';
      scheduleOnRN(endDrag, x, y, isDropped);
    });
  return { gesture, pointer, drag };
}
