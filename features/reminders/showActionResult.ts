import { showToast } from '@/components/Toast';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { formatInstant } from '@/features/tasks/formatTaskTime';
import { showCompletionToast } from '@/features/tasks/showCompletionToast';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { toCalendarDate } from '@/utils/calendarDate';
import { getDeliveryTime } from './quietHours';
import type { TaskActionResult } from './taskActionHandler';

/** Confirms a notification's button in a toast, over whichever screen is open. */
export function showActionResult(runtime: AppRuntime, result: TaskActionResult): void {
  const { getSettings, getTranslation } = runtime.getStore(createSettingsStore);
  const translation = getTranslation();
  const { t } = translation;
  const now = runtime.services.clock.getNow();
  switch (result.type) {
    case 'completed':
      return showCompletionToast(translation, result.completion, now);
    case 'snoozed': {
      const time = formatInstant(
        translation,
        getDeliveryTime(result.remindAt, getSettings()),
        toCalendarDate(now),
      );
      return showToast({ icon: 'bell-sleep-outline', message: t('reminders.actions.snoozed', { time }) });
    }
    case 'outdated':
      return showToast({ message: t('reminders.actions.outdated') });
    case 'deleted':
      return showToast({ message: t('reminders.gone.task') });
    case 'duplicate':
      return;
  }
}
