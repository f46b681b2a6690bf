import { showToast } from '@/components/Toast';
import type { Translation } from '@/hooks/useTranslation';
import { toCalendarDate } from '@/utils/calendarDate';
import { formatInstant } from './formatTaskTime';
import type { Completion } from './taskStore';

/** Offers Undo, and says when a repeating task is due next. */
export function showCompletionToast(
  translation: Translation,
  { nextDueAt, undoCompletion }: Completion,
  now: Date,
): void {
  const { t } = translation;
  const time = nextDueAt && formatInstant(translation, new Date(nextDueAt), toCalendarDate(now));
  showToast({
    tone: 'success',
    message: time ? t('tasks.toasts.completedWithNext', { time }) : t('tasks.toasts.completed'),
    action: { label: t('common.undo'), onPress: undoCompletion },
  });
}
