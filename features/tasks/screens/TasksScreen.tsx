import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import type { PlannerSectionProps } from '@/constants/routes';

export function TasksScreen({ sectionSwitcher }: PlannerSectionProps): ReactNode {
  return (
    <Screen title="Tasks" toolbar={sectionSwitcher}>
      {null}
    </Screen>
  );
}
