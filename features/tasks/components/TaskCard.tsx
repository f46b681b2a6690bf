import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { palette, radius, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';
import { playSuccessHaptic } from '@/utils/playSuccessHaptic';
import type { Task } from '../task';
import { getDueDate } from '../taskRules';
import { useTaskActions } from '../useTaskActions';
import { TaskRow } from './TaskRow';

const SWIPE_THRESHOLD = 110;

interface TaskCardProps {
  task: Task;
  impliedDate?: CalendarDate;
}

/** A swipe to the right completes or reopens the task, and one to the left deletes it. Its menu does the same. */
export function TaskCard({ task, impliedDate }: TaskCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { toggleDone, deleteTask, moveTask, skipOccurrence } = useTaskActions(task);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function toggleDoneWithHaptic(): void {
    if (!task.done) playSuccessHaptic();
    toggleDone();
  }

  function runSwipeAction(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    if (direction === SwipeDirection.RIGHT) toggleDoneWithHaptic();
    else deleteTask();
  }

  const toggleAction: SheetAction = {
    label: t(task.done ? 'tasks.reopen' : 'tasks.markDone'),
    icon: task.done ? 'undo' : 'check',
    onPress: toggleDoneWithHaptic,
  };
  const deleteAction: SheetAction = {
    label: t(task.recurrence ? 'tasks.repeat.delete' : 'common.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: deleteTask,
  };
  const moveOptions = [
    { date: today, label: t('tasks.moveToToday'), icon: 'calendar-today' },
    { date: addCalendarDays(today, 1), label: t('tasks.moveToTomorrow'), icon: 'calendar-arrow-right' },
  ] as const;
  const moveActions = moveOptions
    .filter(({ date }) => !task.done && date !== getDueDate(task))
    .map(({ date, ...action }) => ({ ...action, onPress: () => moveTask(date) }));
  const skipActions: SheetAction[] = task.recurrence
    ? [{ label: t('tasks.repeat.skip'), icon: 'skip-next-outline', onPress: skipOccurrence }]
    : [];

  return (
    <>
      <Swipeable
        ref={swipeableRef}
        leftThreshold={SWIPE_THRESHOLD}
        rightThreshold={SWIPE_THRESHOLD}
        renderLeftActions={() => (
          <SwipeHint icon={toggleAction.icon} label={toggleAction.label} side="left" />
        )}
        renderRightActions={() => (
          <SwipeHint icon={deleteAction.icon} label={t('common.delete')} side="right" />
        )}
        onSwipeableWillOpen={runSwipeAction}
      >
        <Card style={styles.card}>
          <TaskRow
            task={task}
            impliedDate={impliedDate}
            control={
              <IconButton
                icon="dots-vertical"
                label={t('tasks.moreOptions', { title: task.title })}
                onPress={() => setIsMenuOpen(true)}
              />
            }
          />
        </Card>
      </Swipeable>
      {isMenuOpen && (
        <ActionSheet
          title={task.title}
          actions={[toggleAction, ...moveActions, ...skipActions, deleteAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

interface SwipeHintProps {
  icon: IconName;
  label: string;
  side: 'left' | 'right';
}

function SwipeHint({ icon, label, side }: SwipeHintProps): ReactNode {
  return (
    <View aria-hidden style={[styles.hint, styles[side]]}>
      <Icon name={icon} color="onAccent" />
      <Text size="caption" weight="bold" color="onAccent">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingRight: 0 },
  hint: { flex: 1, alignItems: 'center', gap: 6, borderRadius: radius.card, paddingHorizontal: spacing.lg },
  left: { flexDirection: 'row', backgroundColor: palette.green },
  right: { flexDirection: 'row-reverse', backgroundColor: palette.red },
});
