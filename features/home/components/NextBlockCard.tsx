import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { CheckButton } from '@/components/CheckButton';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, spacing } from '@/constants/theme';
import type { Block } from '@/features/planner/block';
import { findCurrentOrNextBlock, isInProgress } from '@/features/planner/blockRules';
import { getBlockTitle } from '@/features/planner/blockText';
import { createPlannerStore } from '@/features/planner/plannerStore';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';
import { PromptCard } from './PromptCard';

interface NextBlockCardProps {
  today: CalendarDate;
  minuteOfDay: number;
  blocks: readonly Block[];
  isLoading: boolean;
}

export function NextBlockCard({ today, minuteOfDay, blocks, isLoading }: NextBlockCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { t, formatDuration, formatTimeRange } = useTranslation();
  const { setBlockDone } = useFeatureStore(createPlannerStore);
  const block = findCurrentOrNextBlock(blocks, minuteOfDay);
  const openPlanner = (date?: CalendarDate): void =>
    navigation.navigate('Tabs', { screen: 'Planner', params: { section: 'day', date } });

  if (isLoading) return <SkeletonRows rowCount={1} />;
  if (blocks.length === 0) {
    return (
      <PromptCard
        icon="calendar-plus"
        accent={palette.indigo}
        title={t('home.planDay')}
        subtitle={t('home.planDayHint')}
        onPress={() => openPlanner()}
      />
    );
  }
  if (!block) {
    return (
      <PromptCard
        icon="weather-night"
        accent={palette.indigo}
        title={t('home.dayOver')}
        subtitle={t('home.planTomorrow')}
        onPress={() => openPlanner(addCalendarDays(today, 1))}
      />
    );
  }

  const isCurrent = isInProgress(block, minuteOfDay);
  const status = isCurrent
    ? t('home.now', { duration: formatDuration(block.endMin - minuteOfDay) })
    : t('home.next', { duration: formatDuration(block.startMin - minuteOfDay) });
  const title = getBlockTitle(block, t);
  const timeRange = formatTimeRange(block.startMin, block.endMin);
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${status}, ${title}, ${timeRange}`}
        onPress={() => openPlanner()}
        style={styles.main}
      >
        <IconSquare icon={block.icon} accent={block.color} />
        <View style={styles.texts}>
          <Text size="caption" color={isCurrent ? 'highlight' : 'textSecondary'} weight="semibold">
            {status}
          </Text>
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text size="caption" color="textSecondary">
            {timeRange}
          </Text>
        </View>
        {!isCurrent && <Icon name="chevron-right" color="textSecondary" />}
      </Touchable>
      {isCurrent && (
        <CheckButton
          label={t('home.markDone', { title })}
          isChecked={block.done}
          onChange={(isDone) => void setBlockDone(block, isDone)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
