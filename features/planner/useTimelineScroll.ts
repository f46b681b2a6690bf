import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import type { Block } from './block';
import { HOUR_HEIGHT, type TimeScale } from './timeScale';

interface TimelineScrollOptions {
  blocks: readonly Block[];
  getOffset: TimeScale;
  /** The minute at which the timeline opens. */
  initialMin: number;
  /** False until `getOffset` accounts for the height of every block. */
  isMeasured: boolean;
}

type TimelineScrollProps = ScrollViewProps & { ref: RefObject<ScrollView | null> };

/** Scrolls to `initialMin` once, and afterwards to added blocks when none of them is visible. */
export function useTimelineScroll({
  blocks,
  getOffset,
  initialMin,
  isMeasured,
}: TimelineScrollOptions): TimelineScrollProps {
  const ref = useRef<ScrollView>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const knownIdsRef = useRef<Set<string>>(null);

  const revealBlocks = useEffectEvent(() => {
    const knownIds = knownIdsRef.current;
    knownIdsRef.current = new Set(blocks.map((block) => block.id));
    if (!knownIds) {
      ref.current?.scrollTo({ y: Math.max(0, getOffset(initialMin) - HOUR_HEIGHT), animated: false });
      return;
    }
    const { top, height } = viewportRef.current;
    const offsets = blocks.filter(({ id }) => !knownIds.has(id)).map((block) => getOffset(block.startMin));
    // The floating button and the tab bar cover the bottom of the viewport.
    const isAnyVisible = offsets.some((offset) => offset >= top && offset <= top + height - 2 * HOUR_HEIGHT);
    if (offsets[0] !== undefined && !isAnyVisible)
      ref.current?.scrollTo({ y: Math.max(0, offsets[0] - HOUR_HEIGHT) });
  });

  useEffect(() => {
    if (isMeasured) revealBlocks();
  }, [blocks, isMeasured]);

  return {
    ref,
    scrollEventThrottle: 100,
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      viewportRef.current = { top: contentOffset.y, height: layoutMeasurement.height };
    },
  };
}
