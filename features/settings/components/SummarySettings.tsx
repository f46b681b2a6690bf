import type { ReactNode } from 'react';
import { RowGroup } from '@/components/RowGroup';
import { palette } from '@/constants/theme';
import { isInQuietHours } from '@/features/reminders/quietHours';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { parseClockTime, WEEKDAYS } from '@/utils/calendarDate';
import { createSettingsStore, useSettings } from '../settingsStore';
import { ChoiceRow, LinkRow, TimeRow, ToggleRow } from './SettingRows';

export function SummarySettings(): ReactNode {
  const { t, formatTime, formatWeekday } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { updateSettings } = useFeatureStore(createSettingsStore);
  const settings = useSettings();

  function describeHeldTime(clockTime: string): string | undefined {
    const minuteOfDay = parseClockTime(clockTime);
    if (!isInQuietHours(minuteOfDay, settings)) return undefined;
    const deliveryTime = formatTime(parseClockTime(settings.quietEnd));
    return t('settings.heldTime', { time: formatTime(minuteOfDay), deliveryTime });
  }

  return (
    <>
      <RowGroup>
        <ToggleRow
          title={t('reminders.messages.digestTitle')}
          subtitle={t('settings.digestHint')}
          icon="white-balance-sunny"
          accent={palette.blue}
          value={settings.isDigestEnabled}
          onChange={(isDigestEnabled) => void updateSettings({ isDigestEnabled })}
        />
        {settings.isDigestEnabled && (
          <TimeRow
            title={t('settings.digestTime')}
            subtitle={describeHeldTime(settings.digestTime)}
            icon="clock-outline"
            accent={palette.blue}
            value={settings.digestTime}
            onChange={(digestTime) => void updateSettings({ digestTime })}
          />
        )}
        <LinkRow
          title={t('settings.openDigest')}
          icon="eye-outline"
          accent={palette.blue}
          variant="tinted"
          onPress={() => navigation.push('Digest', { date: today })}
        />
      </RowGroup>
      <RowGroup>
        <ToggleRow
          title={t('reminders.messages.reviewTitle')}
          subtitle={t('settings.reviewHint')}
          icon="chart-box-outline"
          accent={palette.teal}
          value={settings.isReviewEnabled}
          onChange={(isReviewEnabled) => void updateSettings({ isReviewEnabled })}
        />
        {settings.isReviewEnabled && (
          <ChoiceRow<number>
            title={t('settings.reviewWeekday')}
            icon="calendar-outline"
            accent={palette.teal}
            variant="tinted"
            options={WEEKDAYS}
            getLabel={(weekday) => formatWeekday(weekday, 'weekday')}
            value={settings.reviewWeekday}
            onChange={(reviewWeekday) => void updateSettings({ reviewWeekday })}
          />
        )}
        {settings.isReviewEnabled && (
          <TimeRow
            title={t('settings.reviewTime')}
            subtitle={describeHeldTime(settings.reviewTime)}
            icon="clock-outline"
            accent={palette.teal}
            value={settings.reviewTime}
            onChange={(reviewTime) => void updateSettings({ reviewTime })}
          />
        )}
        <LinkRow
          title={t('settings.openReview')}
          icon="eye-outline"
          accent={palette.teal}
          variant="tinted"
          onPress={() => navigation.push('Review', { date: today })}
        />
      </RowGroup>
    </>
  );
}
