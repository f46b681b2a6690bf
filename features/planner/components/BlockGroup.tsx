import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import type { Block } from '../block';
import { isInProgress } from '../blockRules';
import type { OverlapGroup } from '../overlapLayout';
import type { TimeScale } from '../timeScale';
import { BlockCard } from './BlockCard';

const MAX_FITTED_COLUMN_COUNT = 2;
const SCROLLING_COLUMN_WIDTH = 132;

interface BlockGroupProps {
  group: OverlapGroup<Block>;
  getOffset: TimeScale;
  nowMin: number | undefined;
  onMeasure(blockId: string, minHeight: number): void;
}

/** Overlapping blocks side by side. More columns than a phone can show legibly scroll sideways. */
export function BlockGroup({ group, getOffset, nowMin, onMeasure }: BlockGroupProps): ReactNode {
  const { columnCount, placements } = group;
  const groupTop = getOffset(group.startMin);
  const frame = { top: groupTop, height: getOffset(group.endMin) - groupTop };
  const cards = placements.map(({ range: block, columnIndex, columnSpan }) => (
    <BlockCard
      key={block.id}
      block={block}
      isOverlapping={columnCount > 1}
      elapsedHeight={
        nowMin !== undefined && isInProgress(block, nowMin)
          ? getOffset(nowMin) - getOffset(block.startMin)
          : undefined
      }
      onMeasure={(minHeight) => onMeasure(block.id, minHeight)}
      frame={{
        top: getOffset(block.startMin) - groupTop,
        height: getOffset(block.endMin) - getOffset(block.startMin),
        left: `${(100 * columnIndex) / columnCount}%`,
        width: `${(100 * columnSpan) / columnCount}%`,
      }}
    />
  ));
  if (columnCount <= MAX_FITTED_COLUMN_COUNT)
    return <View style={[styles.group, styles.fitted, frame]}>{cards}</View>;
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      style={[styles.group, styles.scrolling, frame]}
      contentContainerStyle={{ minWidth: '100%', width: columnCount * SCROLLING_COLUMN_WIDTH }}
    >
      {cards}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { position: 'absolute', left: 0 },
  fitted: { right: -spacing.xs, pointerEvents: 'box-none' },
  // Reaches the screen's edge, where the cut-off column shows that there is more.
  scrolling: { right: -spacing.lg },
});
