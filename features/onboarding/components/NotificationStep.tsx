import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { palette } from '@/constants/theme';
import { createPermissionStore } from '@/features/reminders/permissionStore';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { StepContent } from './StepContent';

const BENEFITS = [
  { name: 'tasks', icon: 'bell-ring-outline', accent: palette.indigo },
  { name: 'streaks', icon: 'fire', accent: palette.orange },
  { name: 'focus', icon: 'timer-outline', accent: palette.violet },
] as const;

/** Explains the system prompt before showing it. */
export function NotificationStep({ onContinue }: { onContinue(): void }): ReactNode {
  const { t } = useTranslation();
  const { requestPermission } = useFeatureStore(createPermissionStore);
  return (
    <StepContent
      title={t('onboarding.notificationsTitle')}
      message={t('onboarding.notificationsMessage')}
      mainAction={{
        label: t('onboarding.allowNotifications'),
        onPress: () => void requestPermission().finally(onContinue),
      }}
      onSkip={onContinue}
    >
      <View>
        {BENEFITS.map(({ name, icon, accent }) => (
          <ListRow
            key={name}
            title={t(`onboarding.benefits.${name}`)}
            leading={<IconSquare icon={icon} accent={accent} size={36} />}
          />
        ))}
      </View>
    </StepContent>
  );
}
