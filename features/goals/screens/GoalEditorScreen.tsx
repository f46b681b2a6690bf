import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function GoalEditorScreen(): ReactNode {
  return <Screen title="GoalEditor">{null}</Screen>;
}
