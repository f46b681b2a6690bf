import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { Badge } from '@/components/Badge';
import { CheckButton } from '@/components/CheckButton';
import { IconSquare } from '@/components/IconSquare';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useAttachedEntries } from '@/features/attachments/useAttachments';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { withOpacity } from '@/utils/withOpacity';
import type { Block } from '../block';
import { canBeDone } from '../blockRules';
import { describeTimeRange, getBlockTitle } from '../blockText';
import { createPlannerStore } from '../plannerStore';
import { useBlockActions } from '../useBlockActions';
import { AttachmentButton } from './AttachmentButton';
import { ChecklistButton } from './ChecklistButton';

export const MIN_BLOCK_HEIGHT = 56;
const VERTICAL_GAP = 3;
const ICON_SIZE = 32;
// A pill's touch target starts below the text and reaches this far past the content.
const PILL_OVERHANG = 6;

interface BlockCardProps {
  block: Block;
  frame: ViewStyle;
  isOverlapping: boolean;
  /** The height from the card's top to the now line. Undefined unless the block is in progress. */
  elapsedHeight: number | undefined;
  /** Reports the height that the card's content needs. */
  onMeasure(minHeight: number): void;
}

export function BlockCard({
  block,
  frame,
  isOverlapping,
  elapsedHeight,
  onMeasure,
}: BlockCardProps): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const { colors, colorScheme } = useTheme();
  const navigation = useAppNavigation();
  const { setBlockDone } = useFeatureStore(createPlannerStore);
  const { deleteWithUndo } = useBlockActions();
  const [contentHeight, setContentHeight] = useState(MIN_BLOCK_HEIGHT);
  const title = getBlockTitle(block, t);
  const hasChecklist = block.mode === 'checklist';
  const hasFiles = useAttachedEntries(block.fileIds).length > 0;
  const hasPills = hasChecklist || hasFiles;
  const labelParts = [
    title,
    describeTimeRange(block, translation),
    isOverlapping && t('planner.block.overlaps'),
  ];
  const isDark = colorScheme === 'dark';
  const isCurrent = elapsedHeight !== undefined;
  const surfaceStyle = {
    backgroundColor: withOpacity(block.color, isDark ? 0.22 : 0.11),
    borderColor: withOpacity(block.color, isCurrent ? 1 : 0),
  };

  function measureContent({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen has no height.
    if (layout.height === 0) return;
    setContentHeight(layout.height);
    onMeasure(Math.max(MIN_BLOCK_HEIGHT, Math.ceil(layout.height) + 2 * VERTICAL_GAP));
  }

  return (
    <View style={[styles.frame, frame]}>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={t('planner.block.hint')}
        onPress={() => navigation.navigate('BlockEditor', { date: block.date, blockId: block.id })}
        onLongPress={() => deleteWithUndo(block)}
        style={[styles.card, { backgroundColor: colors.card }]}
      >
        {isCurrent && (
          <View
            style={{
              height: Math.max(0, elapsedHeight - VERTICAL_GAP),
              backgroundColor: withOpacity(block.color, isDark ? 0.2 : 0.07),
            }}
          />
        )}
        <View style={[styles.surface, surfaceStyle]} />
        <View onLayout={measureContent} style={[styles.content, hasPills && styles.contentAbovePills]}>
          {isOverlapping ? <NarrowContent block={block} /> : <WideContent block={block} />}
        </View>
      </Touchable>
      {canBeDone(block) && (
        <View style={styles.check}>
          <CheckButton
            label={t('planner.block.done', { title })}
            isChecked={block.done}
            // Palette colours are too dark on a dark tint.
            accent={isDark ? undefined : block.color}
            onChange={(done) => void setBlockDone(block, done)}
          />
        </View>
      )}
      {hasPills && (
        <View
          style={[styles.pills, { top: contentHeight - MIN_TOUCH_SIZE }, !isOverlapping && styles.belowTitle]}
        >
          {hasChecklist && <ChecklistButton block={block} />}
          {hasFiles && <AttachmentButton block={block} />}
        </View>
      )}
    </View>
  );
}

function BlockTitle({ block, size }: { block: Block; size: 'body' | 'caption' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text size={size} weight="semibold" numberOfLines={2} color={block.done ? 'textSecondary' : 'text'}>
      {getBlockTitle(block, t)}
    </Text>
  );
}

function WideContent({ block }: { block: Block }): ReactNode {
  const { formatTimeRange } = useTranslation();
  return (
    <View style={styles.wide}>
      <IconSquare icon={block.icon} accent={block.color} size={ICON_SIZE} />
      <View style={styles.texts}>
        <BlockTitle block={block} size="body" />
        <Text size="caption" color="textSecondary">
          {formatTimeRange(block.startMin, block.endMin)}
        </Text>
      </View>
    </View>
  );
}

function NarrowContent({ block }: { block: Block }): ReactNode {
  const { t, formatTimeRange } = useTranslation();
  return (
    <View style={styles.narrow}>
      <IconSquare icon={block.icon} accent={block.color} size={ICON_SIZE - spacing.xs} />
      <View>
        <BlockTitle block={block} size="caption" />
        <Text size="micro" color="textSecondary">
          {formatTimeRange(block.startMin, block.endMin)}
        </Text>
      </View>
      <Badge tone="warning" label={t('planner.block.overlaps')} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    paddingTop: VERTICAL_GAP,
    paddingBottom: VERTICAL_GAP - 1,
    paddingRight: spacing.xs,
  },
  card: { flex: 1, borderRadius: radius.md, overflow: 'hidden' },
  surface: { position: 'absolute', inset: 0, borderRadius: radius.md, borderWidth: 1.5 },
  // Absolute, so that its height is that of its text and not of the card.
  content: { position: 'absolute', top: 0, left: 0, right: 0, padding: spacing.sm, paddingBottom: 6 },
  contentAbovePills: { paddingBottom: MIN_TOUCH_SIZE - PILL_OVERHANG },
  wide: { flexDirection: 'row', gap: spacing.sm, paddingRight: MIN_TOUCH_SIZE - spacing.sm },
  texts: { flex: 1, marginTop: -2 },
  narrow: { alignItems: 'flex-start', gap: spacing.xs },
  check: { position: 'absolute', top: VERTICAL_GAP + 1, right: spacing.xs },
  pills: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.md,
    flexDirection: 'row',
    gap: spacing.xs,
    pointerEvents: 'box-none',
    marginTop: VERTICAL_GAP + PILL_OVERHANG,
  },
  belowTitle: { left: ICON_SIZE + 2 * spacing.sm },
});
