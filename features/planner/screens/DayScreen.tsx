import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DatePrompt } from '@/components/DateTimePrompt';
import { FloatingButton } from '@/components/FloatingButton';
import type { HeaderAction } from '@/components/HeaderButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { PlannerSectionProps } from '@/constants/routes';
import { spacing } from '@/constants/theme';
import { useFilledWeek } from '@/features/routines/useRoutines';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useCollection } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { blockDayCollection } from '../block';
import { describeCompletion } from '../blockText';
import { formatPercent, getCompletion } from '../completion';
import { Timeline } from '../components/Timeline';
import { UnfinishedNotice } from '../components/UnfinishedNotice';
import { WeekStrip } from '../components/WeekStrip';
import { useBlocks } from '../useBlocks';
import { useUnfinishedBlocks } from '../useUnfinishedBlocks';

export function DayScreen({ sectionSwitcher, date, onDateChange }: PlannerSectionProps): ReactNode {
  const { t, formatRelativeDate } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const days = useCollection(blockDayCollection);
  const { blocks, isLoading, isUnreadable } = useBlocks(date);
  const unfinished = useUnfinishedBlocks(date, blocks);
  useFilledWeek(date);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const isReady = !isLoading && !isUnreadable;
  const openTemplates = (): void => navigation.navigate('Templates', { date });
  const addBlock = (startMin?: number): void => navigation.navigate('BlockEditor', { date, startMin });

  const actions: HeaderAction[] = [
    date === today
      ? {
          icon: 'timer-outline',
          label: t('planner.block.startFocus'),
          onPress: () => navigation.navigate('Focus'),
        }
      : { icon: 'calendar-today', label: t('planner.day.goToToday'), onPress: () => onDateChange(today) },
    {
      icon: 'calendar-month-outline',
      label: t('planner.day.pickDate'),
      onPress: () => setIsPickingDate(true),
    },
    { icon: 'view-grid-plus-outline', label: t('planner.day.applyTemplate'), onPress: openTemplates },
  ];

  const toolbar = (
    <>
      {sectionSwitcher}
      <View style={styles.week}>
        <WeekStrip date={date} onDateChange={onDateChange} />
        {isReady && blocks.length === 0 && (
          <Notice
            icon="calendar-plus"
            message={t('planner.day.empty')}
            action={{ label: t('planner.day.applyTemplate'), onPress: openTemplates }}
          />
        )}
        {unfinished?.isOverdue && <UnfinishedNotice {...unfinished} />}
      </View>
    </>
  );

  return (
    <Screen
      title={formatRelativeDate(date, today)}
      subtitle={isReady ? describeCompletion(getCompletion(blocks), t) : formatPercent(null)}
      actions={actions}
      toolbar={toolbar}
    >
      {isReady ? (
        <>
          <Timeline
            key={date}
            date={date}
            blocks={blocks}
            onAddBlock={addBlock}
            footer={unfinished && !unfinished.isOverdue && <UnfinishedNotice {...unfinished} />}
          />
          <FloatingButton label={t('planner.day.addBlock')} onPress={addBlock} />
        </>
      ) : (
        <ScrollContent>
          {isLoading ? (
            <SkeletonRows />
          ) : (
            <Notice
              tone="danger"
              message={t('planner.day.unreadable')}
              action={{ label: t('planner.day.startAgain'), onPress: () => void days.setAside(date) }}
            />
          )}
        </ScrollContent>
      )}
      {isPickingDate && (
        <DatePrompt
          title={t('planner.day.pickDate')}
          value={date}
          onPick={onDateChange}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.sm, paddingBottom: spacing.sm },
});
