import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function StudyPlanScreen(): ReactNode {
  return <Screen title="StudyPlan">{null}</Screen>;
}
