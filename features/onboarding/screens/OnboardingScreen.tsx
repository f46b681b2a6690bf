import { useState, type ReactNode } from 'react';
import { useBackButton } from '@/hooks/useBackButton';
import { LanguageStep } from '../components/LanguageStep';
import { NotificationStep } from '../components/NotificationStep';
import { OnboardingFrame } from '../components/OnboardingFrame';
import { TemplateStep } from '../components/TemplateStep';

const STEP_COUNT = 3;

export function OnboardingScreen(): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const goBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useBackButton(goBack);
  return (
    <OnboardingFrame stepIndex={stepIndex} stepCount={STEP_COUNT} onBack={goBack}>
      {stepIndex === 0 && <LanguageStep onContinue={() => setStepIndex(1)} />}
      {stepIndex === 1 && <NotificationStep onContinue={() => setStepIndex(2)} />}
      {stepIndex === 2 && <TemplateStep />}
    </OnboardingFrame>
  );
}
