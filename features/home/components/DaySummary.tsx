import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useActiveStreakCount } from '@/features/goals/useGoals';
import type { Block } from '@/features/planner/block';
import { formatPercent, getCompletion } from '@/features/planner/completion';
import { useTranslation } from '@/hooks/useTranslation';

interface DaySummaryProps {
  blocks: readonly Block[];
  isLoading: boolean;
}

/** Today's completion and the streak count, on the header's gradient. */
export function DaySummary({ blocks, isLoading }: DaySummaryProps): ReactNode {
  const { t } = useTranslation();
  const { doneCount, blockCount, percent } = getCompletion(blocks);
  const streakCount = useActiveStreakCount();
  const summary =
    blockCount === 0 ? t('home.noBlocks') : t('home.blocksDone', { doneCount, count: blockCount });
  return (
    <Row gap="lg" style={styles.row}>
      <ProgressRing
        progress={(percent ?? 0) / 100}
        size={84}
        thickness={9}
        color="onAccent"
        trackColor="onAccentTint"
      >
        <Text size={percent === 100 ? 'heading' : 'title'} color="onAccent" maxFontSizeMultiplier={1.15}>
          {formatPercent(percent)}
        </Text>
      </ProgressRing>
      <View style={styles.texts}>
        <Text size="heading" color="onAccent">
          {isLoading ? t('common.loading') : summary}
        </Text>
        <Row gap="xs">
          <Icon name="fire" size={16} color="onAccent" />
          <Text size="caption" weight="semibold" color="onAccent">
            {t('home.streakCount', { count: streakCount })}
          </Text>
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.xs },
  texts: { flex: 1, gap: spacing.xs },
});
