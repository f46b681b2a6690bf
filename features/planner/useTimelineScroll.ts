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

/** Scrolls to `initialMin` on opening and after a template is applied, and to a block added out of view. */
export function useTimelineScroll({
  blocks,
  getOffset,
  initialMin,
  isMeasured,
}: TimelineScrollOptions): TimelineScrollProps {
  const ref = useRef<ScrollView>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const knownIdsRef = useRef<Set<string>>(null);

  /** Leaves an hour above `minuteOfDay`, and up to another so that the top edge does not cut a title. */
  function scrollToMinute(minuteOfDay: number, animated: boolean): void {
    const offset = getOffset(minuteOfDay) - HOUR_HEIGHT;
    const cutOffsets = blocks
      .map((block) => getOffset(block.startMin))
      .filter((blockOffset) => blockOffset > offset - HOUR_HEIGHT && blockOffset < offset);
    ref.current?.scrollTo({ y: Math.max(0, cutOffsets.at(-1) ?? offset), animated });
  }

  function isVisible({ startMin }: Block): boolean {
    const { top, height } = viewportRef.current;
    // The floating button and the tab bar cover the bottom of the viewport.
    return getOffset(startMin) >= top && getOffset(startMin) <= top + height - 2 * HOUR_HEIGHT;
  }

  const revealBlocks = useEffectEvent(() => {
    const knownIds = knownIdsRef.current;
    knownIdsRef.current = new Set(blocks.map((block) => block.id));
    const [addedBlock, ...otherAddedBlocks] = blocks.filter(({ id }) => !knownIds?.has(id));
    if (!knownIds || otherAddedBlocks.length > 0) scrollToMinute(initialMin, false);
    else if (addedBlock && !isVisible(addedBlock)) scrollToMinute(addedBlock.startMin, true);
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
