import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import type { PlannerSectionProps } from '@/constants/routes';

export function GoalsScreen({ sectionSwitcher }: PlannerSectionProps): ReactNode {
  return (
    <Screen title="Goals" toolbar={sectionSwitcher}>
      {null}
    </Screen>
  );
}
