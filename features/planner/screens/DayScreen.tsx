import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import type { PlannerSectionProps } from '@/constants/routes';

export function DayScreen({ sectionSwitcher }: PlannerSectionProps): ReactNode {
  return (
    <Screen title="Day" toolbar={sectionSwitcher}>
      {null}
    </Screen>
  );
}
