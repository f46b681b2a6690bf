import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function GoalDetailScreen(): ReactNode {
  return <Screen title="GoalDetail">{null}</Screen>;
}
