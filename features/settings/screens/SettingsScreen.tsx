import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import appConfig from '@/app.json';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { palette } from '@/constants/theme';
import { StorageRows } from '@/features/backup/components/StorageRows';
import { PermissionNotice } from '@/features/reminders/components/PermissionNotice';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales/translate';
import { ReminderSettings } from '../components/ReminderSettings';
import { ChoiceRow, SETTING_ICON_SIZE } from '../components/SettingRows';
import { SummarySettings } from '../components/SummarySettings';
import { THEME_PREFERENCES } from '../settings';
import { createSettingsStore, useSettings } from '../settingsStore';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useFeatureStore(createSettingsStore);
  const settings = useSettings();
  const privacyNotes = [
    t('settings.privacyNote'),
    ...(Platform.OS === 'ios' ? [t('settings.iosBackupNote')] : []),
  ];
  return (
    <Screen title={t('settings.title')} subtitle={t('settings.subtitle')}>
      <ScrollContent>
        <SectionTitle title={t('settings.general')} />
        <RowGroup>
          <ChoiceRow
            title={t('settings.language')}
            icon="translate"
            accent={palette.green}
            options={LANGUAGES}
            getLabel={(language) => LANGUAGE_NAMES[language]}
            value={settings.language}
            onChange={(language) => void updateSettings({ language })}
          />
          <ChoiceRow
            title={t('settings.theme')}
            icon="theme-light-dark"
            accent={palette.slate}
            options={THEME_PREFERENCES}
            getLabel={(theme) => t(`settings.themes.${theme}`)}
            value={settings.theme}
            onChange={(theme) => void updateSettings({ theme })}
          />
        </RowGroup>
        <SectionTitle title={t('settings.reminders')} />
        <PermissionNotice />
        <ReminderSettings />
        <SectionTitle title={t('settings.summaries')} />
        <SummarySettings />
        <SectionTitle title={t('settings.data')} />
        <StorageRows />
        <RowGroup>
          <ListRow
            title={t('settings.privacy')}
            subtitle={privacyNotes.join(' ')}
            leading={
              <IconSquare icon="shield-lock-outline" accent={palette.indigo} size={SETTING_ICON_SIZE} />
            }
          />
        </RowGroup>
        <Text size="caption" color="textSecondary" align="center">
          {t('settings.version', { version: appConfig.expo.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
