import { useState, type ReactNode } from 'react';
import { IconSquare } from '@/components/IconSquare';
import { OptionCard } from '@/components/OptionCard';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { getBuiltInTemplates } from '@/features/templates/builtInTemplates';
import { createTemplateStore } from '@/features/templates/templateStore';
import { useToday } from '@/hooks/useNow';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { StepContent } from './StepContent';

export function TemplateStep(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { updateSettings } = useFeatureStore(createSettingsStore);
  const { applyTemplate } = useFeatureStore(createTemplateStore);
  const [selectedId, setSelectedId] = useState<string>();
  const [isFinishing, setIsFinishing] = useState(false);
  const templates = getBuiltInTemplates(t);
  const selectedTemplate = templates.find(({ id }) => id === selectedId);

  async function finishOnboarding(template?: typeof selectedTemplate): Promise<void> {
    setIsFinishing(true);
    if (template) await applyTemplate(template, today, 'merge');
    await updateSettings({ onboarded: true });
  }

  return (
    <StepContent
      title={t('onboarding.templateTitle')}
      message={t('onboarding.templateMessage')}
      mainAction={{
        label: t('onboarding.useTemplate'),
        isDisabled: !selectedTemplate,
        isBusy: isFinishing,
        onPress: () => void finishOnboarding(selectedTemplate),
      }}
      onSkip={() => void finishOnboarding()}
    >
      {templates.map(({ id, name, icon, color, blocks }) => (
        <OptionCard
          key={id}
          title={name}
          subtitle={t('onboarding.blockCount', { count: blocks.length })}
          leading={<IconSquare icon={icon} accent={color} size={40} />}
          isSelected={id === selectedId}
          onPress={() => setSelectedId(id)}
        />
      ))}
    </StepContent>
  );
}
