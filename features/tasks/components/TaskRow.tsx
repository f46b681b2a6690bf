import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { CheckButton } from '@/components/CheckButton';
import { Icon } from '@/components/Icon';
import { IconCaption } from '@/components/IconCaption';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { ChecklistSummary } from '@/features/applications/components/ChecklistSummary';
import { useChecklistSummary } from '@/features/applications/useChecklist';
import { AttachmentSummary } from '@/features/attachments/components/AttachmentSummary';
import { useAttachmentSummary } from '@/features/attachments/useAttachments';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { toCalendarDate, type CalendarDate } from '@/utils/calendarDate';
import { formatRecurrence } from '../formatRecurrence';
import { formatTaskTime } from '../formatTaskTime';
import type { Task } from '../task';
import { getNextReminderTime, isTaskOverdue } from '../taskRules';
import { useTaskActions } from '../useTaskActions';

interface TaskRowProps {
  task: Task;
  /** The date that the heading above the row states. Defaults to today. */
  impliedDate?: CalendarDate;
  /** A separate touch target at the end of the row. */
  control?: ReactNode;
}

/** A checkbox beside the task's text, which opens the editor. */
export function TaskRow({ task, impliedDate, control }: TaskRowProps): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const navigation = useAppNavigation();
  const { toggleDone } = useTaskActions(task);
  const now = useNow('minute');
  const today = toCalendarDate(now);
  const timeText = formatTaskTime(translation, task, today, impliedDate ?? today);
  const isOverdue = isTaskOverdue(task, now);
  const isSnoozed = task.snooze !== null && task.snooze.remindAt > now.toISOString();
  const recurrenceText = task.recurrence && formatRecurrence(translation, task.recurrence);
  const attachmentText = useAttachmentSummary(task.fileIds);
  const checklistText = useChecklistSummary(task.id);
  const details = [timeText, isOverdue && t('tasks.overdue'), recurrenceText, attachmentText].filter(Boolean);
  return (
    <Row gap="xs" style={styles.row}>
      <CheckButton
        label={t('tasks.toggleDone', { title: task.title })}
        isChecked={task.done}
        onChange={toggleDone}
      />
      <Touchable
        label={[task.title, ...details, checklistText].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
        style={styles.main}
      >
        <Text
          weight="semibold"
          color={task.done ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={task.done && styles.doneTitle}
        >
          {task.title}
        </Text>
        {task.note !== '' && !task.done && (
          <Text size="caption" color="textSecondary" numberOfLines={1}>
            {task.note}
          </Text>
        )}
        {details.length > 0 && (
          <Row gap="xs" style={styles.details}>
            {timeText !== undefined && (
              <Text size="caption" color={isOverdue ? 'danger' : 'textSecondary'}>
                {timeText}
              </Text>
            )}
            {(isSnoozed || getNextReminderTime(task, now) !== null) && (
              <Icon name={isSnoozed ? 'bell-sleep-outline' : 'bell-outline'} size={14} color="primary" />
            )}
            {isOverdue && <Badge tone="danger" label={t('tasks.overdue')} />}
            {recurrenceText !== null && <IconCaption icon="repeat" text={recurrenceText} />}
            <AttachmentSummary fileIds={task.fileIds} />
          </Row>
        )}
        <ChecklistSummary taskId={task.id} />
      </Touchable>
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the checkbox's icon, which is smaller than its touch target, with the padding of a card.
  row: { marginLeft: -spacing.sm },
  main: { flex: 1, minHeight: 52, justifyContent: 'center', gap: 1, paddingVertical: spacing.sm },
  doneTitle: { textDecorationLine: 'line-through' },
  details: { flexWrap: 'wrap', columnGap: 6 },
});
