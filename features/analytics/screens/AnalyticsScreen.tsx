import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import type { PlannerSectionProps } from '@/constants/routes';

export function AnalyticsScreen({ sectionSwitcher }: PlannerSectionProps): ReactNode {
  return (
    <Screen title="Analytics" toolbar={sectionSwitcher}>
      {null}
    </Screen>
  );
}
