import type { ReactNode } from 'react';
import { OptionCard } from '@/components/OptionCard';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales/translate';
import { StepContent } from './StepContent';

export function LanguageStep({ onContinue }: { onContinue(): void }): ReactNode {
  const { t, language: currentLanguage } = useTranslation();
  const { updateSettings } = useFeatureStore(createSettingsStore);
  return (
    <StepContent
      title={t('onboarding.languageTitle')}
      message={t('onboarding.languageMessage')}
      mainAction={{ label: t('common.continue'), onPress: onContinue }}
    >
      {LANGUAGES.map((language) => (
        <OptionCard
          key={language}
          title={LANGUAGE_NAMES[language]}
          isSelected={language === currentLanguage}
          onPress={() => void updateSettings({ language })}
        />
      ))}
    </StepContent>
  );
}
