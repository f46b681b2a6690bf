import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { showToast } from '@/components/Toast';
import { palette } from '@/constants/theme';
import { sendTestNotification } from '@/features/reminders/sendTestNotification';
import { formatReminderLead } from '@/features/tasks/formatReminderLead';
import { REMINDER_LEADS_MIN } from '@/features/tasks/task';
import { useFeatureStore, useRuntime } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { createSettingsStore, useSettings } from '../settingsStore';
import { ChoiceRow, LinkRow, TimeRow, ToggleRow } from './SettingRows';

export function ReminderSettings(): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const runtime = useRuntime();
  const { updateSettings } = useFeatureStore(createSettingsStore);
  const { defaultLeadMin, isQuietHoursEnabled, quietStart, quietEnd } = useSettings();

  async function sendTest(): Promise<void> {
    const result = await sendTestNotification(runtime);
    if (result === 'scheduled') return showToast({ message: t('settings.testSent'), tone: 'success' });
    if (result === 'failed') return showToast({ message: t('settings.testFailed'), tone: 'danger' });
    const action = {
      label: t('reminders.permission.openSettings'),
      onPress: () => void runtime.services.notifier.openSystemSettings(),
    };
    showToast({ message: t('reminders.permission.off'), tone: 'warning', action });
  }

  return (
    <>
      <RowGroup>
        <ChoiceRow<number | null>
          title={t('settings.defaultLead')}
          icon="bell-outline"
          accent={palette.indigo}
          options={REMINDER_LEADS_MIN}
          getLabel={(leadMin) => formatReminderLead(translation, leadMin)}
          value={defaultLeadMin}
          onChange={(leadMin) => void updateSettings({ defaultLeadMin: leadMin })}
        />
        <ToggleRow
          title={t('settings.quietHours')}
          subtitle={t('settings.quietHoursHint')}
          icon="moon-waning-crescent"
          accent={palette.violet}
          value={isQuietHoursEnabled}
          onChange={(isOn) => void updateSettings({ isQuietHoursEnabled: isOn })}
        />
        {isQuietHoursEnabled && (
          <TimeRow
            title={t('settings.quietStart')}
            icon="weather-sunset-down"
            accent={palette.violet}
            value={quietStart}
            onChange={(time) => void updateSettings({ quietStart: time })}
          />
        )}
        {isQuietHoursEnabled && (
          <TimeRow
            title={t('settings.quietEnd')}
            icon="weather-sunset-up"
            accent={palette.violet}
            value={quietEnd}
            onChange={(time) => void updateSettings({ quietEnd: time })}
          />
        )}
        <LinkRow
          title={t('settings.sendTest')}
          icon="bell-ring-outline"
          accent={palette.pink}
          onPress={() => void sendTest()}
        />
      </RowGroup>
      {isQuietHoursEnabled && quietStart === quietEnd && (
        <Notice tone="warning" message={t('settings.emptyQuietHours')} />
      )}
    </>
  );
}
