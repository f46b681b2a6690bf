import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { CheckButton } from '@/components/CheckButton';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { palette, spacing } from '@/constants/theme';
import type { Block } from '@/features/planner/block';
import { canBeDone, findCurrentOrNextBlock, isInProgress } from '@/features/planner/blockRules';
import { describeTimeRange, getBlockTitle } from '@/features/planner/blockText';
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
  const translation = useTranslation();
  const { t, formatDuration } = translation;
  const { setBlockDone, saveBlock } = useFeatureStore(createPlannerStore);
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
  const timeRange = describeTimeRange(block, translation);
  const isCheckable = isCurrent && canBeDone(block);

  // A done block leaves this card, so it cannot be unchecked here.
  const finishBlock = (): void => {
    void setBlockDone(block, true);
    showToast({
      tone: 'success',
      message: t('focus.markedDone', { title }),
      action: { label: t('common.undo'), onPress: () => void saveBlock(block) },
    });
  };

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
        {!isCheckable && <Icon name="chevron-right" color="textSecondary" />}
      </Touchable>
      {isCheckable && (
        <CheckButton label={t('home.markDone', { title })} isChecked={block.done} onChange={finishBlock} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
