import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { useContentPadding } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import type { CalendarDate } from '@/utils/calendarDate';
import { taskCollection } from '../task';
import { TaskCard } from './TaskCard';

export interface TaskSection {
  title: string;
  /** The date that `title` states. */
  date?: CalendarDate;
}

interface TaskListProps {
  taskKeys: string[];
  /** Called for the rows on screen only. A heading is shown wherever the title changes. */
  getSection(index: number): TaskSection;
}

/** Each row reads its own record, so a long list reads only what is on screen. */
export function TaskList({ taskKeys, getSection }: TaskListProps): ReactNode {
  const padding = useContentPadding();
  return (
    <FlashList
      data={taskKeys}
      keyExtractor={(taskKey) => taskKey}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default keeps the first visible row in position, which hides a task that is added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...padding, paddingTop: 0 }}
      renderItem={({ item: taskKey, index }) => {
        const { title, date } = getSection(index);
        return (
          <View style={styles.item}>
            {(index === 0 || getSection(index - 1).title !== title) && (
              <Text role="heading" weight="bold" style={styles.heading}>
                {title}
              </Text>
            )}
            {/* The key keeps a recycled cell from carrying a swipe or an open menu over to another task. */}
            <StoredTask key={taskKey} taskKey={taskKey} impliedDate={date} />
          </View>
        );
      }}
    />
  );
}

function StoredTask({ taskKey, impliedDate }: { taskKey: string; impliedDate?: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { record: task, isUnreadable } = useRecord(taskCollection, taskKey);
  if (isUnreadable) return <Notice tone="warning" message={t('common.storage.unreadableRecord')} />;
  return task ? <TaskCard task={task} impliedDate={impliedDate} /> : <SkeletonRows rowCount={1} />;
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingBottom: spacing.sm },
  heading: { marginTop: spacing.sm },
});
