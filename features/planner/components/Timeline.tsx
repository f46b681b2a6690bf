import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollContent } from '@/components/ScrollContent';
import { radius, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { getMinuteOfDay, MINUTES_PER_DAY, toCalendarDate, type CalendarDate } from '@/utils/calendarDate';
import type { Block } from '../block';
import { layOutOverlaps } from '../overlapLayout';
import { createTimeScale } from '../timeScale';
import { useTimelineScroll } from '../useTimelineScroll';
import { MIN_BLOCK_HEIGHT } from './BlockCard';
import { BlockGroup } from './BlockGroup';
import { HOUR_LABEL_WIDTH, HourGrid } from './HourGrid';

const EMPTY_DAY_INITIAL_MIN = 8 * 60;
const NOW_DOT_SIZE = 10;

interface TimelineProps {
  date: CalendarDate;
  blocks: Block[];
  onAddBlock(startMin: number): void;
  /** Follows the last hour. */
  footer: ReactNode;
}

export function Timeline({ date, blocks, onAddBlock, footer }: TimelineProps): ReactNode {
  const { colors } = useTheme();
  const now = useNow('minute');
  const nowMin = toCalendarDate(now) === date ? getMinuteOfDay(now) : undefined;
  // Measured, because a card's text wraps with its width, its script and the system text size.
  const [heightById, setHeightById] = useState<Partial<Record<string, number>>>({});
  const [isLaidOut, setIsLaidOut] = useState(false);
  const getOffset = createTimeScale(
    blocks.map((block) => ({ ...block, minHeight: heightById[block.id] ?? MIN_BLOCK_HEIGHT })),
  );
  const scrollProps = useTimelineScroll({
    blocks,
    getOffset,
    initialMin: nowMin ?? blocks[0]?.startMin ?? EMPTY_DAY_INITIAL_MIN,
    isMeasured: isLaidOut && blocks.every((block) => block.id in heightById),
  });
  const nowStyle = { backgroundColor: colors.highlight };

  return (
    <ScrollContent
      hasFloatingButton
      style={[styles.scroller, { borderColor: colors.border }]}
      {...scrollProps}
    >
      <View style={[styles.day, { height: getOffset(MINUTES_PER_DAY) }]} onLayout={() => setIsLaidOut(true)}>
        <HourGrid blocks={blocks} getOffset={getOffset} onAddBlock={onAddBlock} />
        <View style={styles.blocks}>
          {/* Below the cards, so that it never strikes through a title. A card shades its elapsed part. */}
          {nowMin !== undefined && (
            <View testID="nowLine" style={[styles.nowLine, nowStyle, { top: getOffset(nowMin) }]}>
              <View style={[styles.nowDot, nowStyle]} />
            </View>
          )}
          {layOutOverlaps(blocks).map((group) => (
            <BlockGroup
              key={group.startMin}
              group={group}
              getOffset={getOffset}
              nowMin={nowMin}
              onMeasure={(id, height) =>
                setHeightById((heights) => (heights[id] === height ? heights : { ...heights, [id]: height }))
              }
            />
          ))}
        </View>
      </View>
      {footer}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  scroller: { borderTopWidth: 1 },
  day: { marginLeft: -spacing.md },
  blocks: { flex: 1, marginLeft: HOUR_LABEL_WIDTH, pointerEvents: 'box-none' },
  nowLine: {
    position: 'absolute',
    left: -spacing.xs - 1,
    right: -spacing.lg,
    height: 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    marginLeft: -NOW_DOT_SIZE / 2,
    borderRadius: radius.full,
  },
});
